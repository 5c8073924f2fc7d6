import { BOOK_IDS, BOOKS, type BookId, bookOf } from './books';
import type { Chapter, Verse } from '../contracts/bible';
import type { Language } from '../contracts/common';

export type ChapterPlace = { book: BookId; chapter: number };
export type VersePlace = { chapter: number; verse: number };

/** Consecutive verses of one book. `wholeChapters` tells "Salmo 23" from "Salmo 23:1-6". */
export type VerseRange = {
  book: BookId;
  start: VersePlace;
  end: VersePlace;
  wholeChapters?: boolean;
};

export type PassageVerse = ChapterPlace & { verse: number; text: Verse };

export function osisOf(ranges: VerseRange[]): string {
  return ranges
    .map(({ book, start, end, wholeChapters }) => {
      const [from, to] = [start, end].map(({ chapter, verse }) =>
        wholeChapters ? `${book}.${chapter}` : `${book}.${chapter}.${verse}`,
      );
      return from === to ? from : `${from}-${to}`;
    })
    .join();
}

export const formatChapter = ({ book, chapter }: ChapterPlace, language: Language) =>
  `${bookOf(book)[language]} ${chapter}`;

export const formatVerse = (place: ChapterPlace & VersePlace, language: Language) =>
  `${formatChapter(place, language)}:${place.verse}`;

function formatEnd({ start, end, wholeChapters }: VerseRange): string {
  if (end.chapter !== start.chapter)
    return `-${end.chapter}${wholeChapters ? '' : `:${end.verse}`}`;
  return wholeChapters || end.verse === start.verse ? '' : `-${end.verse}`;
}

/** "Romanos 8:28, 31-32; 12:1; Salmos 23". */
export function formatPassage(ranges: VerseRange[], language: Language): string {
  return ranges
    .map((range, index) => {
      const { book, start, wholeChapters } = range;
      const before = ranges[index - 1];
      const end = formatEnd(range);
      if (before?.book === book && !before.wholeChapters && !wholeChapters) {
        return before.end.chapter === start.chapter
          ? `, ${start.verse}${end}`
          : `; ${start.chapter}:${start.verse}${end}`;
      }
      const format = wholeChapters ? formatChapter : formatVerse;
      return `${before ? '; ' : ''}${format({ book, ...start }, language)}${end}`;
    })
    .join('');
}

/** Joins verses that follow each other within a chapter into ranges. */
export function rangesOf(verses: (ChapterPlace & VersePlace)[]): VerseRange[] {
  const ranges: VerseRange[] = [];
  for (const { book, chapter, verse } of verses) {
    const last = ranges.at(-1);
    if (last?.book === book && last.end.chapter === chapter && last.end.verse === verse - 1) {
      last.end = { chapter, verse };
    } else {
      ranges.push({ book, start: { chapter, verse }, end: { chapter, verse } });
    }
  }
  return ranges;
}

/** The chapter before or after, across books; null at either end of the Bible. */
export function chapterBeside({ book, chapter }: ChapterPlace, step: 1 | -1): ChapterPlace | null {
  if (chapter + step >= 1 && chapter + step <= bookOf(book).chapters) {
    return { book, chapter: chapter + step };
  }
  const other = BOOKS[BOOK_IDS.indexOf(book) + step];
  return other ? { book: other.id, chapter: step === 1 ? 1 : other.chapters } : null;
}

/** Reads the first `limit` verses of a passage, asking only for the chapters that hold them. */
export async function readPassage(
  ranges: VerseRange[],
  readChapter: (place: ChapterPlace) => Promise<Chapter> | Chapter,
  limit: number,
): Promise<{ verses: PassageVerse[]; cut: boolean }> {
  const verses: PassageVerse[] = [];
  for (const { book, start, end, wholeChapters } of ranges) {
    for (let chapter = start.chapter; chapter <= end.chapter; chapter++) {
      const texts = (await readChapter({ book, chapter })).verses;
      const first = chapter === start.chapter ? start.verse : 1;
      const last = chapter === end.chapter && !wholeChapters ? end.verse : texts.length;
      for (let verse = first; verse <= Math.min(last, texts.length); verse++) {
        if (verses.length === limit) return { verses, cut: true };
        verses.push({ book, chapter, verse, text: texts[verse - 1] });
      }
    }
  }
  return { verses, cut: false };
}

export type WordedVerse = PassageVerse & { text: string };

export const versesWithWords = (verses: PassageVerse[]) =>
  verses.filter((verse): verse is WordedVerse => typeof verse.text === 'string' && !!verse.text);

/** The words alone for one verse; with their numbers for several. */
const joinVerses = (verses: WordedVerse[]) =>
  verses.map(({ verse, text }) => (verses.length > 1 ? `${verse} ${text}` : text)).join(' ');

/** Verses as they are copied and shared: their words, then their reference and version. */
export function quoteVerses(verses: WordedVerse[], label: string, language: Language): string {
  return `«${joinVerses(verses)}»\n${formatPassage(rangesOf(verses), language)} (${label})`;
}
