import { and, like, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const ACCENTS = sql.raw(String.raw`'[\u0300-\u036f]'`);
const NO_WORD = sql.raw(String.raw`'[^a-z0-9\u00df-\u00f6\u00f8-\u024f\u0370-\u1fff]+'`);

/** Core's `foldText` in SQL, with a space before every word. */
export const folded = (text: SQLWrapper): SQL =>
  sql`' ' || regexp_replace(lower(regexp_replace(normalize(${text}, nfkd), ${ACCENTS}, '', 'g')), ${NO_WORD}, ' ', 'g')`;

/** Each of the folded words, which can hold no wildcard, begins a word of the folded text. */
export const hasWords = (foldedText: SQLWrapper, words: string[]): SQL | undefined =>
  and(...words.map((word) => like(foldedText.getSQL(), `% ${word}%`)));
