import { topOf } from './position';
import type { Chart } from '../chart/model';
import { type ChartPosition, chordPositions } from '../chart/positions';
import type { StagePosition } from '../contracts/stage';
import type { Chord } from '../music/chord';

/** Somewhere the band can be: on a chord, or at the start of a section that has none. */
export type Stop = ChartPosition & { lineIndex: number; segmentIndex: number; chord: Chord | null };

export function stopsOf({ sections }: Pick<Chart, 'sections'>): Stop[] {
  return sections.flatMap((section, sectionIndex): Stop[] => {
    const chords = chordPositions({ sections: [section] });
    return chords.length > 0
      ? chords.map((placed) => ({ ...placed, sectionIndex }))
      : [{ sectionIndex, chordIndex: 0, lineIndex: 0, segmentIndex: 0, chord: null }];
  });
}

/** The last stop at or before a position, which an edit of the song may have left past its end. */
export function stopIndexAt(stops: readonly Stop[], { sectionIndex, chordIndex }: ChartPosition) {
  const after = stops.findIndex(
    (stop) =>
      stop.sectionIndex > sectionIndex ||
      (stop.sectionIndex === sectionIndex && stop.chordIndex > chordIndex),
  );
  return Math.max(0, (after < 0 ? stops.length : after) - 1);
}

export type Step = { by: 'chord' | 'section' | 'song'; way: 1 | -1 };

type Scene = { items: readonly { id: string }[]; stops: readonly Stop[]; position: StagePosition };

/** Where a step leads, or null at either end of the list. Past a song's edge is the next one's top. */
export function stepFrom({ items, stops, position }: Scene, { by, way }: Step) {
  const index = stopIndexAt(stops, position);
  const target =
    by === 'chord'
      ? stops[index + way]
      : by === 'section' &&
        stops.find(({ sectionIndex }) => sectionIndex === stops[index].sectionIndex + way);
  if (target) {
    return { ...position, sectionIndex: target.sectionIndex, chordIndex: target.chordIndex };
  }
  const itemIndex = position.itemIndex + way;
  return items[itemIndex] ? topOf(items, itemIndex) : null;
}
