import { bookOf } from '@salterio/core/bible/books';
import { pageOfHits } from '@salterio/core/bible/word-index';
import { bibleCalls } from '@salterio/core/contracts/bible';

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
      return pageOfHits(await version.search(query.q, query.testament), query.cursor);
    });
  },
};
