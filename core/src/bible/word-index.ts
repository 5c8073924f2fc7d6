import { BOOK_IDS, type Testament, testamentOf } from './books';
import type { BibleText, VerseHit } from '../contracts/bible';
import { VERSES_PER_PAGE } from '../rules/bible';
import { foldedWords } from '../text/fold';

export type FoundVerses = { hits: VerseHit[]; approximate: boolean };
export type WordSearch = (query: string, testament?: Testament) => FoundVerses;

type Entry = { hit: VerseHit; testament: Testament; folded: string };

const MIN_PREFIX_LENGTH = 3;
const VERSES_BETWEEN_PAUSES = 400;

/** The share of a query's weight that a verse needs, to count as close to it. */
const CLOSE_ENOUGH = 0.5;

/** The numbers in both of two ascending lists. */
function common(few: number[], many: number[]): number[] {
  let at = 0;
  return few.filter((number) => {
    while (many[at] < number) at++;
    return many[at] === number;
  });
}

function searchOf(entries: Entry[], versesByWord: Map<string, number[]>): WordSearch {
  const vocabulary = [...versesByWord.keys()];
  const versesWith = (word: string) => versesByWord.get(word) ?? [];
  const inAll = (lists: number[][]) => lists.sort((a, b) => a.length - b.length).reduce(common);

  function versesWithPrefix(prefix: string): number[] {
    if (prefix.length < MIN_PREFIX_LENGTH) return [];
    const verses = vocabulary.filter((word) => word.startsWith(prefix)).flatMap(versesWith);
    return [...new Set(verses)].sort((a, b) => a - b);
  }

  /** People quote the version that they grew up with, so the rarer words count for more. */
  function closest(words: string[]): number[] {
    const scores = new Float64Array(entries.length);
    let fullScore = 0;
    for (const word of words) {
      const weight = Math.log(1 + entries.length / (10 + versesWith(word).length));
      fullScore += weight;
      for (const verse of versesWith(word)) scores[verse] += weight;
    }
    const pairs = words.slice(1).map((word, at) => ` ${words[at]} ${word} `);
    const close: number[] = [];
    scores.forEach((score, verse) => {
      if (score <= fullScore * CLOSE_ENOUGH) return;
      scores[verse] += pairs.filter((pair) => entries[verse].folded.includes(pair)).length;
      close.push(verse);
    });
    return close.sort((a, b) => scores[b] - scores[a]);
  }

  return (query, testament) => {
    const words = foldedWords(query);
    if (!words.length) return { hits: [], approximate: false };
    const within = (verses: number[]) =>
      testament ? verses.filter((verse) => entries[verse].testament === testament) : verses;
    const hitsOf = (verses: number[]) => verses.map((verse) => entries[verse].hit);

    const leading = [...new Set(words.slice(0, -1))].map(versesWith);
    const last = words[words.length - 1];
    let phrase = ` ${words.join(' ')} `;
    let found = within(inAll([...leading, versesWith(last)]));
    if (!found.length) {
      // The last word may be half typed.
      phrase = phrase.trimEnd();
      found = within(inAll([...leading, versesWithPrefix(last)]));
    }
    if (!found.length) {
      const hits = hitsOf(within(closest([...new Set(words)])).slice(0, VERSES_PER_PAGE));
      return { hits, approximate: hits.length > 0 };
    }
    if (words.length === 1) return { hits: hitsOf(found), approximate: false };

    const [together, apart]: number[][] = [[], []];
    for (const verse of found)
      (entries[verse].folded.includes(phrase) ? together : apart).push(verse);
    return { hits: hitsOf(together.concat(apart)), approximate: false };
  };
}

/** Indexes a version's words. It awaits `pause` often, so that nothing else is held up. */
export async function indexWords(
  text: BibleText,
  pause: () => Promise<unknown>,
): Promise<WordSearch> {
  const entries: Entry[] = [];
  const versesByWord = new Map<string, number[]>();

  function add(hit: VerseHit) {
    const words = foldedWords(hit.text);
    for (const word of words) {
      const verses = versesByWord.get(word);
      if (!verses) versesByWord.set(word, [entries.length]);
      else if (verses.at(-1) !== entries.length) verses.push(entries.length);
    }
    entries.push({ hit, testament: testamentOf(hit.book), folded: ['', ...words, ''].join(' ') });
  }

  for (const book of BOOK_IDS) {
    for (const [chapterIndex, { verses }] of (text.books[book] ?? []).entries()) {
      for (const [verseIndex, verse] of verses.entries()) {
        if (typeof verse !== 'string') continue;
        add({ book, chapter: chapterIndex + 1, verse: verseIndex + 1, text: verse });
        if (entries.length % VERSES_BETWEEN_PAUSES === 0) await pause();
      }
    }
  }
  return searchOf(entries, versesByWord);
}

/** The page of hits that starts at `cursor`. */
export function pageOfHits({ hits, approximate }: FoundVerses, cursor = '0') {
  const end = Number(cursor) + VERSES_PER_PAGE;
  return {
    items: hits.slice(Number(cursor), end),
    next: end < hits.length ? String(end) : null,
    total: hits.length,
    approximate,
  };
}
