import { isOneSlipApart } from './near-words';

const SLIP_CREDIT = 0.8;
const GAP_COST = 0.3;

/** "de" says less about a song than "misericordia". */
const weightOf = (word: string) => (word.length <= 2 ? 0.6 : 1);

/**
 * How much of a phrase stands in a run of words, in order, from 0 to 1: the best local alignment
 * (Smith-Waterman) of whole words. The phrase's last word may be unfinished.
 */
export function phraseScore(phrase: readonly string[], words: readonly string[]): number {
  let above: number[] = new Array(words.length + 1).fill(0);
  let best = 0;
  let total = 0;
  for (let row = 0; row < phrase.length; row++) {
    const typed = phrase[row];
    const weight = weightOf(typed);
    const mayBeUnfinished = row === phrase.length - 1;
    const scores = [0];
    for (let column = 0; column < words.length; column++) {
      const word = words[column];
      let credit = 0;
      if (word === typed) credit = weight;
      else if ((mayBeUnfinished && word.startsWith(typed)) || isOneSlipApart(typed, word)) {
        credit = weight * SLIP_CREDIT;
      }
      const score = Math.max(
        above[column] + credit,
        above[column + 1] - GAP_COST,
        scores[column] - GAP_COST,
      );
      scores.push(score);
      if (score > best) best = score;
    }
    above = scores;
    total += weight;
  }
  return best / total;
}
