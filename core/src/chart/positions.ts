import type { Section } from './model';
import type { Chord } from '../music/chord';

/** A chord's place: its section, and its count within that section. Both start at 0. */
export type ChartPosition = { sectionIndex: number; chordIndex: number };

export type PlacedChord = ChartPosition & { lineIndex: number; segmentIndex: number; chord: Chord };

/** Every chord in playing order. Marks such as `x2` are no chords and have no position. */
export function chordPositions({ sections }: { sections: Section[] }): PlacedChord[] {
  const placed: PlacedChord[] = [];
  sections.forEach(({ lines }, sectionIndex) => {
    let chordIndex = 0;
    lines.forEach((line, lineIndex) => {
      if (line.kind !== 'lyrics') return;
      line.segments.forEach(({ chord }, segmentIndex) => {
        if (!chord) return;
        placed.push({ sectionIndex, chordIndex: chordIndex++, lineIndex, segmentIndex, chord });
      });
    });
  });
  return placed;
}

/** The same chords without their places, which would cost an object each on every read. */
export function chordsOf({ sections }: { sections: Section[] }): Chord[] {
  const chords: Chord[] = [];
  for (const line of sections.flatMap(({ lines }) => lines)) {
    if (line.kind === 'lyrics')
      for (const { chord } of line.segments) if (chord) chords.push(chord);
  }
  return chords;
}

export const hasChords = ({ sections }: { sections: Section[] }): boolean =>
  sections.some(({ lines }) =>
    lines.some((line) => line.kind === 'lyrics' && line.segments.some(({ chord }) => chord)),
  );

/** Each chord once, in the order in which it first appears. */
export function distinctChords(chart: { sections: Section[] }): Chord[] {
  return [...new Map(chordsOf(chart).map((chord) => [chord.text, chord])).values()];
}

export function countUses(chords: Chord[]): [chord: Chord, count: number][] {
  const counts = new Map<Chord, number>();
  for (const chord of chords) counts.set(chord, (counts.get(chord) ?? 0) + 1);
  return [...counts];
}
