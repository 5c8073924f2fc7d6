import { type BookId, isBookId } from '@salterio/core/bible/books';
import type { BibleText, Chapter } from '@salterio/core/contracts/bible';
import { execFileSync } from 'node:child_process';

/** The modules drop the space beside notes and added words; this marks where one may belong. */
const SEAM = '\0';

function plainText(markup: string): string {
  return markup
    .replace(/<div [^>]*type="glossary"[^]*/, '')
    .replace(/<(title|speaker)\b[^]*?<\/\1>/g, ' ')
    .replace(/<note\b[^]*?<\/note>|<\/?(?:transChange|q)\b[^>]*>/g, SEAM)
    .replace(/<\/?(?:l|lg|lb|div|item|list)\b[^>]*>/g, ' ')
    .replace(/<[^>]*>/g, '')
    .replace(/(?<=[\p{L}\d,;:.?!)”’])\0+(?=[\p{L}\d¿¡([“‘])/gu, ' ')
    .replaceAll(SEAM, '')
    .replace(/[ \n]+/g, ' ')
    .trim();
}

/** Reads the 66 books of an installed SWORD module, through `mod2imp`. */
export function readSwordModule(name: string): BibleText {
  const dump = execFileSync('mod2imp', [name], { encoding: 'utf8', maxBuffer: 2 ** 27 });
  const books: Partial<Record<BookId, Chapter[]>> = {};
  let current: Chapter = { verses: [] };

  for (const entry of dump.split('$$$')) {
    const [, verse, markup] = /^.* [1-9]\d*:(\d+)\n([^]*)/.exec(entry) ?? [];
    if (verse === '0') {
      const book = /<chapter [^>]*osisID="(\w+)/.exec(markup)?.[1] ?? '';
      current = { verses: [] };
      if (isBookId(book)) (books[book] ??= []).push(current);
    } else if (verse) {
      const title = plainText(/<title [^>]*type="psalm">(.*?)<\/title>/.exec(markup)?.[1] ?? '');
      // A title in capitals is a letter of Psalm 119's acrostic.
      if (verse === '1' && title !== title.toUpperCase()) current.title = title;
      current.verses.push(plainText(markup));
    }
  }
  return { format: 1, books };
}
