import { phraseScore } from './phrase-score';
import { foldedWords } from '../text/fold';

/** Takes a query as typed, and returns the indexes of the texts that hold it, best first. */
export type PhraseSearch = (query: string) => number[];

/** A piece of the query that a mistake elsewhere in it leaves whole. */
type Seed = { text: string; offset: number };
type Place = { start: number; votes: number };

const MAX_WORDS = 16;
const SEED_SLOTS = 32;
const MAX_PLACES_PER_SEED = 2_000;
/** How far a wrong or missing word may shift the rest of the phrase. */
const SHIFT_CHARS = 12;
/** Scoring a place costs the square of the phrase's words; this bounds the sum. */
const SCORING_BUDGET = 1_500;
const FEWEST_PLACES_SCORED = 20;
/** Once a place scores this well, those with a small share of its votes are not worth scoring. */
const CONVINCING_SCORE = 0.75;
const HOPELESS_SHARE = 0.6;
const LOWEST_SCORE = 0.6;
const LOWEST_SCORE_OF_TWO_WORDS = 0.75;

/** Words go without their leading space, at which `indexOf` would stop after every word. */
function seedsOf(words: string[]): Seed[] {
  const seeds: Seed[] = [];
  const isShort = words.length < 4;
  let offset = 1;
  words.forEach((word, index) => {
    if (index + 1 < words.length) seeds.push({ text: `${word} ${words[index + 1]} `, offset });
    if (isShort && word.length > 2) seeds.push({ text: `${word} `, offset });
    offset += word.length + 1;
  });
  // One slip can break every pair of a short phrase, but only one of its halves.
  const padded = ` ${words.join(' ')} `;
  const half = Math.floor((padded.length - 1) / 2);
  if (isShort && half >= 3) {
    seeds.push({ text: padded.slice(0, half), offset: 0 });
    seeds.push({ text: padded.slice(-half), offset: padded.length - half });
  }
  return seeds;
}

/** Each occurrence of a seed votes for where the phrase would start. Returns the likeliest first. */
function likelyPlaces(corpus: string, seeds: Seed[]): Place[] {
  const ballots: number[] = [];
  seeds.forEach(({ text, offset }, seed) => {
    let at = corpus.indexOf(text);
    for (let count = 0; at >= 0 && count < MAX_PLACES_PER_SEED; count++) {
      ballots.push(Math.max(0, at - offset) * SEED_SLOTS + seed);
      at = corpus.indexOf(text, at + 1);
    }
  });

  const places: Place[] = [];
  let place: Place = { start: -Infinity, votes: 0 };
  let voters = 0;
  for (const ballot of new Float64Array(ballots).sort()) {
    const seed = ballot % SEED_SLOTS;
    const start = (ballot - seed) / SEED_SLOTS;
    if (start - place.start > SHIFT_CHARS) {
      places.push((place = { start, votes: 0 }));
      voters = 0;
    }
    if (!(voters & (1 << seed))) place.votes += seeds[seed].text.length;
    voters |= 1 << seed;
  }
  return places.sort((a, b) => b.votes - a.votes);
}

/**
 * Searches folded texts for a phrase, and failing that for one with a typo or a wrong word.
 * The texts are one long string, because `indexOf` runs natively where nothing else does, and so
 * there is no index to build.
 */
export function createPhraseSearch(foldedTexts: readonly string[]): PhraseSearch {
  const corpus = foldedTexts.map((text) => ` ${text} `).join('');
  const starts = [0];
  for (const text of foldedTexts) starts.push(starts[starts.length - 1] + text.length + 2);

  function textAt(position: number): number {
    let low = 0;
    let high = foldedTexts.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (starts[middle] <= position) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** Texts that open with the phrase come first. */
  function findExactly(phrase: string): number[] {
    const opening: number[] = [];
    const others: number[] = [];
    for (let at = corpus.indexOf(phrase); at >= 0;) {
      const text = textAt(at);
      (at === starts[text] ? opening : others).push(text);
      at = corpus.indexOf(phrase, starts[text + 1]);
    }
    return [...opening, ...others];
  }

  function findNearly(words: string[], chars: number): number[] {
    const affordable = Math.max(FEWEST_PLACES_SCORED, SCORING_BUDGET / words.length ** 2);
    const lowest = words.length > 2 ? LOWEST_SCORE : LOWEST_SCORE_OF_TWO_WORDS;
    const scores = new Map<number, number>();
    let votesOfBest = 0;
    for (const { start, votes } of likelyPlaces(corpus, seedsOf(words)).slice(0, affordable)) {
      if (votes <= votesOfBest * HOPELESS_SHARE) break;
      const text = textAt(start + chars / 2);
      const from = corpus.lastIndexOf(' ', Math.max(starts[text], start - SHIFT_CHARS));
      const to = corpus.indexOf(' ', Math.min(starts[text + 1] - 1, start + chars + SHIFT_CHARS));
      const score = phraseScore(words, corpus.slice(from + 1, to).split(' '));
      if (score >= (scores.get(text) ?? lowest)) scores.set(text, score);
      if (score >= CONVINCING_SCORE) votesOfBest ||= votes;
    }
    return [...scores].sort((a, b) => b[1] - a[1]).map(([text]) => text);
  }

  return (query) => {
    const words = foldedWords(query).slice(0, MAX_WORDS);
    const phrase = ` ${words.join(' ')}`;
    const exact = findExactly(phrase);
    return exact.length > 0 || words.length === 0 ? exact : findNearly(words, phrase.length);
  };
}
