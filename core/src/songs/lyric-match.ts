import { lyricLines } from '../chart/lyrics';
import { parseChordPro } from '../chart/read-text';
import type { Song } from '../contracts/songs';
import { phraseScore } from '../library/phrase-score';
import { foldedWords } from '../text/fold';

/** The line, or two in a row, that comes closest to some folded words. */
export function bestLyricLine(song: Pick<Song, 'chordPro' | 'language'>, phrase: string[]) {
  const lines = lyricLines(parseChordPro(song.chordPro, song.language));
  const words = lines.map(foldedWords);
  let best: { matchedLine?: string; score: number } = { score: 0 };
  for (const span of [1, 2]) {
    for (let first = 0; first + span <= lines.length && best.score < 1; first++) {
      const score = phraseScore(phrase, words.slice(first, first + span).flat());
      if (score > best.score)
        best = { matchedLine: lines.slice(first, first + span).join(' '), score };
    }
  }
  return best;
}
