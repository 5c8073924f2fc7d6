import { BOOKS, type BookId } from '@salterio/core/bible/books';
import type { BibleText, Chapter } from '@salterio/core/contracts/bible';
import {
  MAX_BIBLE_TEXT_LENGTH,
  MAX_CHAPTER,
  MAX_VERSE,
  MAX_VERSE_LENGTH,
} from '@salterio/core/rules/bible';

import { SetupError } from '../../../setup-error';

/** A file that cannot be imported; the message tells the operator why. */
export class BibleFileError extends SetupError {}

/** Stands where a note was left out, since some files put no space beside their notes. */
export const SEAM = '\0';

const MAX_SKIPPED_BOOKS_NAMED = 50;

const tidy = (text: string) =>
  text
    .replace(/(?:(?<=[\p{L},;:.?!])\0+|(?<=\p{Ll}[,;:]))(?=\p{L})/gu, ' ')
    .replace(/ ?\0 ?(?=[,;:.?!])| (?=,)/g, '')
    .replace(/[\0¶]/g, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize();

function numberUpTo(max: number, what: string, written: string | undefined): number {
  const value = Number(/^\s*(\d+)[a-z]?\s*$/.exec(written ?? '')?.[1]);
  if (value <= max) return value;
  throw new BibleFileError(`"${written ?? ''}" is not a ${what} number up to ${max}`);
}

/** Gathers a version from what a format's reader meets, in the file's order. */
export class BibleCollector {
  readonly skippedBooks = new Set<string>();
  private books: BibleText['books'] = {};
  private chapters: Chapter[] | null = null;
  private chapter: Chapter | null = null;
  private chapterNumber = 0;
  /** 0 outside a verse. */
  private verse = 0;
  private length = 0;

  /** `book` is undefined for one outside the 66, whose text is left out. */
  openBook(book: BookId | undefined, written = '?') {
    if (!book && this.skippedBooks.size < MAX_SKIPPED_BOOKS_NAMED) this.skippedBooks.add(written);
    this.chapters = book ? (this.books[book] ??= []) : null;
    this.closeChapter();
  }

  /** A chapter 0, like a verse 0, is an introduction and is left out. */
  openChapter(written: string | undefined) {
    this.closeChapter();
    if (!this.chapters) return;
    this.chapterNumber = numberUpTo(MAX_CHAPTER, 'chapter', written);
    while (this.chapters.length < this.chapterNumber) this.chapters.push({ verses: [] });
    this.chapter = this.chapters[this.chapterNumber - 1] ?? null;
  }

  /** Where a translation joins verses, those up to `through` point to the first. */
  openVerse(written: string | undefined, through = written) {
    if (!this.chapter) return;
    const { verses } = this.chapter;
    this.verse = numberUpTo(MAX_VERSE, 'verse', written);
    if (!this.verse) return;
    const last = Math.max(this.verse, numberUpTo(MAX_VERSE, 'verse', through));
    while (verses.length < last) verses.push('');
    for (let joined = this.verse; joined < last; joined++) {
      verses[joined] ||= { chapter: this.chapterNumber, verse: this.verse };
    }
    this.addText(' ');
  }

  closeVerse() {
    this.verse = 0;
  }

  closeChapter() {
    this.chapter = null;
    this.closeVerse();
  }

  addText(text: string) {
    if (!this.chapter || !this.verse) return;
    const before = this.chapter.verses[this.verse - 1];
    this.chapter.verses[this.verse - 1] = this.join(typeof before === 'string' ? before : '', text);
  }

  /** A psalm's title: the chapter's own before verse 1, and part of a verse that it stands in. */
  addTitle(text: string) {
    if (this.chapter?.verses.length !== 0) return this.addText(text);
    this.chapter.title = this.join(this.chapter.title ?? '', text);
  }

  private join(before: string, text: string): string {
    // Only the addition is scanned, as a verse may arrive in any number of pieces.
    const spaced = text.replace(/\s+/g, ' ');
    const added = spaced.startsWith(' ') && before.endsWith(' ') ? spaced.slice(1) : spaced;
    const joined = before + added;
    this.length += added.length;
    if (joined.length > MAX_VERSE_LENGTH) {
      throw new BibleFileError(`A verse is longer than ${MAX_VERSE_LENGTH} characters`);
    }
    if (this.length > MAX_BIBLE_TEXT_LENGTH) {
      throw new BibleFileError(`The text is longer than ${MAX_BIBLE_TEXT_LENGTH} characters`);
    }
    return joined;
  }

  finish(): BibleText {
    const books: BibleText['books'] = {};
    for (const { id } of BOOKS) {
      const chapters = this.books[id]?.map(({ title = '', verses }) => ({
        ...(tidy(title) && { title: tidy(title) }),
        verses: verses.map((verse) => (typeof verse === 'string' ? tidy(verse) : verse)),
      }));
      if (chapters?.some(({ verses }) => verses.some(Boolean))) books[id] = chapters;
    }
    if (!Object.keys(books).length) throw new BibleFileError('The file holds no verses');
    return { format: 1, books };
  }
}
