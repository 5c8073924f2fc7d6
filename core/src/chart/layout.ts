import type { Section, Segment } from './model';

/** A segment, or a part of one. */
export type Cell = Segment & {
  /** Counts the line's chords; -1 without one. */
  chordIndex: number;
  /** It ends inside a word, and its chord may be wide enough to pull that word apart. */
  splitsWord: boolean;
};

/** Room for a name that grows in another key or notation. */
const SPARE_LETTERS = 2;

const nameOf = ({ chord, mark = '' }: Segment) => chord?.text ?? mark;

/**
 * Cuts a line into the runs between which it may wrap. A chord stays with its syllable, a word
 * stays whole, and a chord keeps enough words under it not to push the next ones away. The cut
 * does not depend on the key, so transposing lays nothing out again.
 */
export function unbreakableRuns(segments: Segment[]): Cell[][] {
  const runs: Cell[][] = [];
  let chords = 0;
  let open: Cell | null = null;

  function add(cell: Cell) {
    if (open && cell.lyric !== '' && cell.lyric[0] !== ' ') {
      open.splitsWord = open.lyric.length < nameOf(open).length + 2 * SPARE_LETTERS;
      runs[runs.length - 1].push(cell);
    } else runs.push([cell]);
    open = cell.lyric === '' || cell.lyric.endsWith(' ') ? null : cell;
  }

  for (const segment of segments) {
    const words = segment.lyric.match(/[^ ]+ *| +/g) ?? [];
    const name = nameOf(segment);
    let next = 0;
    if (name) {
      let lyric = '';
      while (next < words.length && lyric.length < name.length + SPARE_LETTERS)
        lyric += words[next++];
      add({ ...segment, lyric, chordIndex: segment.chord ? chords++ : -1, splitsWord: false });
    }
    for (const lyric of words.slice(next))
      add({ chord: null, lyric, chordIndex: -1, splitsWord: false });
  }
  return runs;
}

const TITLE_LINES = 1.5;

/** How many sections go in the first of two columns, to make them as even as they can be. */
export function firstColumnLength(sections: Section[]): number {
  const heights = sections.map(({ lines }) => lines.length + TITLE_LINES);
  const half = heights.reduce((sum, height) => sum + height, 0) / 2;
  let count = 0;
  for (let filled = 0; count < heights.length && filled + heights[count] / 2 <= half; count++) {
    filled += heights[count];
  }
  return count;
}
