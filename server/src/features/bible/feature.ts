import { bookOf } from '@salterio/core/bible/books';
import { bibleCalls } from '@salterio/core/contracts/bible';
import { VERSES_PER_PAGE } from '@salterio/core/rules/bible';

import { addBibleCommands } from './admin';
import type { Feature } from '../../context';
import { notFound } from '../../refusal';

export const bibleFeature: Feature = {
  admin: addBibleCommands,
  routes({ handle }, { bible, db }) {
    handle(bibleCalls.versions, async () => ({ versions: await bible.versions(db) }));

    handle(bibleCalls.book, async ({ params }) => ({
      chapters: (await bible.open(db, params.version)).book(params.book),
    }));

    handle(bibleCalls.chapter, async ({ params }) => {
      const chapter = (await bible.open(db, params.version)).chapter(params);
      if (!chapter.verses.length && params.chapter > bookOf(params.book).chapters) throw notFound();
      return chapter;
    });

    handle(bibleCalls.search, async ({ params, query }) => {
      const version = await bible.open(db, params.version);
      const { hits, approximate } = await version.search(query.q, query.testament);
      const start = Number(query.cursor ?? 0);
      const end = start + VERSES_PER_PAGE;
      return {
        items: hits.slice(start, end),
        next: end < hits.length ? String(end) : null,
        total: hits.length,
        approximate,
      };
    });
  },
};
