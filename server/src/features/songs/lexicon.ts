import { isOneSlipApart } from '@salterio/core/library/near-words';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { songWords } from './tables';
import type { Db } from '../../db/connect';

const LONGEST_WORD = 24;
const MOST_COMPLETIONS = 60;

/** Two words that are one slip apart share one of these spellings. */
const spellingsOf = (word: string) =>
  word.length > LONGEST_WORD
    ? []
    : [word, ...Array.from(word, (_, place) => word.slice(0, place) + word.slice(place + 1))];

const spelledAs = (spellings: string[]) =>
  sql`${songWords.spelling} = any(${sql.param(spellings)})`;
const isWholeWord = eq(songWords.spelling, songWords.word);

export async function learnWords(db: Db, words: ReadonlySet<string>): Promise<void> {
  const unknown = new Set(words);
  const known = await db
    .select()
    .from(songWords)
    .where(and(spelledAs([...words]), isWholeWord));
  for (const { word } of known) unknown.delete(word);
  const rows = [...unknown].flatMap((word) =>
    spellingsOf(word).map((spelling) => [spelling, word]),
  );
  const column = (place: number) => sql`${sql.param(rows.map((row) => row[place]))}::text[]`;
  await db.execute(
    sql`insert into ${songWords} select * from unnest(${column(0)}, ${column(1)}) on conflict do nothing`,
  );
}

export type TypedWord = { word: string; known: boolean; near: string[] };

/** For each word, whether the catalog has it, and which of its words are one slip away. */
export async function lookUpWords(db: Db, words: string[]): Promise<TypedWord[]> {
  const rows = await db
    .selectDistinct({ word: songWords.word })
    .from(songWords)
    .where(spelledAs(words.flatMap(spellingsOf)));
  const found = rows.map((row) => row.word);
  return words.map((word) => ({
    word,
    known: found.includes(word),
    near: found.filter((other) => other !== word && isOneSlipApart(word, other)),
  }));
}

export async function completeWord(db: Db, beginning: string): Promise<string[]> {
  const { spelling } = songWords;
  const rows = await db
    .select()
    .from(songWords)
    .where(and(gt(spelling, beginning), lt(spelling, `${beginning}\uffff`), isWholeWord))
    .orderBy(sql`length(${spelling})`, spelling)
    .limit(MOST_COMPLETIONS);
  return rows.map((row) => row.word);
}
