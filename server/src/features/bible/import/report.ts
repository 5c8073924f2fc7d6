import { BOOKS } from '@salterio/core/bible/books';

import type { BibleFile } from './read-xml';

/** [1, 2, 3, 7] gives "1-3, 7". */
function spans(numbers: number[]): string {
  const starts = numbers.filter((number) => !numbers.includes(number - 1));
  const ends = numbers.filter((number) => !numbers.includes(number + 1));
  return starts
    .map((start, at) => (start === ends[at] ? start : `${start}-${ends[at]}`))
    .join(', ');
}

/** What a file held and what it lacked, in lines for the operator. */
export function describeBibleFile({ format, text, skippedBooks }: BibleFile): string[] {
  const books = Object.values(text.books);
  const chapters = books.flat().filter(({ verses }) => verses.some(Boolean));
  const verses = books.flat().flatMap((chapter) => chapter.verses);
  const empty = verses.filter((verse) => typeof verse !== 'string' || !verse).length;

  const missingBooks = BOOKS.filter(({ id }) => !text.books[id]).map(({ id }) => id);
  const missingChapters = BOOKS.flatMap(({ id, chapters: count }) => {
    const numbers = Array.from({ length: count }, (_, index) => index + 1);
    const missing = numbers.filter((number) => !text.books[id]?.[number - 1]?.verses.some(Boolean));
    return text.books[id] && missing.length ? [`${id} ${spans(missing)}`] : [];
  });
  const listed = (what: string, items: string[]) =>
    items.length ? [`${what}: ${items.join('; ')}`] : [];

  return [
    `${format}: ${books.length} books, ${chapters.length} chapters, ${verses.length} verses, ${empty} empty`,
    ...listed('Missing books', missingBooks),
    ...listed('Missing chapters', missingChapters),
    ...listed('Left out, as not among the 66 books', skippedBooks),
  ];
}
