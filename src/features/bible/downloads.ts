import { BOOK_IDS, type BookId } from '@salterio/core/bible/books';
import { indexWords, type WordSearch } from '@salterio/core/bible/word-index';
import {
  bibleCalls,
  type BibleText,
  type BibleVersion,
  type Chapter,
} from '@salterio/core/contracts/bible';
import { create } from 'zustand';

import { callApi } from '@/lib/http';
import { services } from '@/lib/services';

import { bibleActions } from './store';

const BOOK_TIMEOUT_MS = 60_000;

const useShares = create<Partial<Record<string, number>>>(() => ({}));

/** From 0 to 1 while a version downloads. */
export const useDownloadShare = (id: string) => useShares((shares) => shares[id]);

const folderOf = (id: string, revision: string) => `bible/${id}/${revision}`;

/** A downloaded version's book, which is one file. Null when the server has to be asked. */
export async function readStoredBook(id: string, book: BookId): Promise<Chapter[] | null> {
  const revision = bibleActions.downloadedRevision(id);
  if (!revision) return null;
  const json = await services().files.read(`${folderOf(id, revision)}/${book}`);
  if (json) return (JSON.parse(json) as BibleText).books[book] ?? [];
  // The system has cleared the files, so the version is offered for download again.
  await bibleActions.markDownloaded(id, undefined);
  return null;
}

async function indexStored(id: string): Promise<WordSearch | null> {
  const text: BibleText = { format: 1, books: {} };
  for (const book of BOOK_IDS) {
    const chapters = await readStoredBook(id, book);
    if (!chapters) return null;
    text.books[book] = chapters;
  }
  return indexWords(text, () => new Promise((resolve) => setTimeout(resolve)));
}

let indexed: { id: string; search: Promise<WordSearch | null> } | undefined;

/** Word search in a downloaded version, whose index is built when first needed. */
export function storedSearch(id: string): Promise<WordSearch | null> {
  if (indexed?.id !== id) indexed = { id, search: indexStored(id) };
  return indexed.search;
}

export const bibleDownloads = {
  /** Goes on from where an earlier try stopped. An older revision serves until this one is whole. */
  async start({ id, revision }: BibleVersion) {
    const { files } = services();
    const folder = folderOf(id, revision);
    const older = bibleActions.downloadedRevision(id);
    useShares.setState({ [id]: 0 });
    try {
      const present = await files.list(folder);
      for (const [done, book] of BOOK_IDS.entries()) {
        if (present.includes(book)) continue;
        useShares.setState({ [id]: done / BOOK_IDS.length });
        const { chapters } = await callApi(
          bibleCalls.book,
          { params: { version: id, book } },
          { timeout: BOOK_TIMEOUT_MS },
        );
        const text: BibleText = { format: 1, books: { [book]: chapters } };
        await files.write(`${folder}/${book}`, JSON.stringify(text));
      }
      await bibleActions.markDownloaded(id, revision);
      indexed = undefined;
      if (older && older !== revision) await files.removeFolder(folderOf(id, older));
    } finally {
      useShares.setState({ [id]: undefined });
    }
  },

  async remove(id: string) {
    await bibleActions.markDownloaded(id, undefined);
    indexed = undefined;
    await services().files.removeFolder(`bible/${id}`);
  },
};
