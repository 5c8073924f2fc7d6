import type { BookId, Testament } from '@salterio/core/bible/books';
import type { ChapterPlace } from '@salterio/core/bible/passage';
import { type FoundVerses, indexWords, type WordSearch } from '@salterio/core/bible/word-index';
import type { BibleText, Chapter } from '@salterio/core/contracts/bible';
import { setImmediate as nextTurn } from 'node:timers/promises';

export type OpenVersion = {
  book: (book: BookId) => Chapter[];
  chapter: (place: ChapterPlace) => Chapter;
  search: (query: string, testament?: Testament) => Promise<FoundVerses>;
};

/** A version in memory. Its words are indexed when it is first searched. */
export function openVersion(text: BibleText): OpenVersion {
  let index: Promise<WordSearch> | undefined;
  return {
    book: (book) => text.books[book] ?? [],
    chapter: ({ book, chapter }) => text.books[book]?.[chapter - 1] ?? { verses: [] },
    search: async (query, testament) =>
      (await (index ??= indexWords(text, nextTurn)))(query, testament),
  };
}
