import type { SearchMode } from '@salterio/core/contracts/songs';
import { and, or, sql, type SQL } from 'drizzle-orm';

import { completeWord, lookUpWords } from './lexicon';
import { songs } from './tables';
import { termOf } from './terms';
import type { Db } from '../../db/connect';

export const FOLDED = {
  title: songs.foldedTitle,
  artist: songs.foldedArtist,
  lyrics: songs.foldedLyrics,
};

/** The words that one typed word may stand for. Folded words hold nothing special to a pattern. */
type Slot = string[];
type Reading = SQL | undefined;

const hasAnyTerm = (field: SearchMode, texts: string[]) =>
  sql`${songs.terms} && ${sql.param(texts.map((text) => termOf(field, text)))}::int[]`;

const matches = (field: SearchMode, pattern: string) =>
  sql`(' ' || ${FOLDED[field]} || ' ') ~ ${` ${pattern}`}`;

const either = (slot: Slot) => `(?:${slot.join('|')})`;
const inARow = (slots: Slot[]) => slots.map((slot) => `${either(slot)} `).join('');

function hasPairs(slots: Slot[]): SQL[] {
  if (slots.length === 1) return [hasAnyTerm('lyrics', slots[0])];
  return slots.slice(1).map((slot, before) => {
    const pairs = slots[before].flatMap((first) => slot.map((second) => `${first} ${second}`));
    return hasAnyTerm('lyrics', pairs);
  });
}

const hasPhrase = (slots: Slot[]) => and(...hasPairs(slots), matches('lyrics', inARow(slots)));

/** The phrase, but for `width` words in a row that are wrong, added or short of one. */
function hasPhraseBut(width: number, slots: Slot[]): Reading {
  const ways = Array.from({ length: slots.length - width + 1 }, (_, start) => {
    const [before, after] = [slots.slice(0, start), slots.slice(start + width)];
    const gap = before.length && after.length ? `(?:[^ ]+ ){0,${width + 1}}` : '';
    const pattern = inARow(before) + gap + inARow(after);
    return and(...hasPairs(before), ...hasPairs(after), matches('lyrics', pattern));
  });
  return or(...ways);
}

/** Every word in any order; in a title or artist, as the beginning of a word. */
const hasWords = (field: SearchMode, slots: Slot[]) =>
  and(...slots.flatMap((slot) => [hasAnyTerm(field, slot), matches(field, either(slot))]));

async function* lyricReadings(db: Db, words: string[]): AsyncIterable<Reading> {
  yield hasPhrase(words.map((word) => [word]));

  const last = words.length - 1;
  const [typed, endings] = await Promise.all([
    lookUpWords(db, words),
    completeWord(db, words[last]),
  ]);
  const slots = typed.map(({ word, known, near }) => (known ? [word] : [word, ...near]));
  const unfinished = slots.with(last, [...slots[last], ...endings]);
  if (unfinished.some((slot) => slot.length > 1)) yield hasPhrase(unfinished);
  if (words.length >= 4) yield hasPhraseBut(1, slots);
  if (words.length >= 6) yield hasPhraseBut(2, slots);
  if (words.length >= 2) yield hasWords('lyrics', slots);
  if (words.length === 3) yield hasPhraseBut(1, slots);
}

async function* nameReadings(db: Db, field: SearchMode, words: string[]): AsyncIterable<Reading> {
  yield hasWords(
    field,
    words.map((word) => [word]),
  );

  const slots = (await lookUpWords(db, words)).map(({ word, near }) => [word, ...near]);
  if (slots.some((slot) => slot.length > 1)) yield hasWords(field, slots);

  // One word may be wrong, as long as more than "de la" is left.
  const telling = words
    .map((_, wrong) => slots.toSpliced(wrong, 1))
    .filter((rest) => rest.some(([word]) => word.length >= 4));
  if (telling.length > 0) yield or(...telling.map((rest) => hasWords(field, rest)));
}

/** What typed words may mean, as conditions on songs, from the strictest to the loosest. */
export const readingsOf = (db: Db, field: SearchMode, words: string[]) =>
  field === 'lyrics' ? lyricReadings(db, words) : nameReadings(db, field, words);
