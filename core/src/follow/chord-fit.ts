import type { Chroma } from './chroma';
import type { Language } from '../contracts/common';
import { type Chord, chordIntervals } from '../music/chord';
import { pitchClass } from '../music/note';

/** The chroma that a chord is expected to give. */
export type ChordTemplate = { notes: Float64Array; bass: number };

const ROOT_LEVEL = 1.15;
/** Players often leave out a seventh or a ninth. */
const COLOUR_LEVEL = 0.7;
const BASS_LEVEL = 0.2;
/** Each note's third and fifth partials fall a fifth and a major third above it. */
const THIRD_PARTIAL = 0.18;
const FIFTH_PARTIAL = 0.05;
const BASS_WEIGHT = 0.15;

function templateOf(root: number, intervals: number[], bass = root): ChordTemplate {
  const played = new Float64Array(12);
  intervals.forEach((interval, place) => {
    played[(root + interval) % 12] = place === 0 ? ROOT_LEVEL : place < 3 ? 1 : COLOUR_LEVEL;
  });
  played[bass] = Math.max(1, played[bass]) + BASS_LEVEL;

  const notes = played.map(
    (level, i) =>
      level + THIRD_PARTIAL * played[(i + 5) % 12] + FIFTH_PARTIAL * played[(i + 8) % 12],
  );
  // With its mean removed, a template gains nothing from noise, however many notes it has.
  const mean = notes.reduce((sum, level) => sum + level) / 12;
  const centred = notes.map((level) => level - mean);
  const length = Math.hypot(...centred);
  return { notes: centred.map((level) => level / length), bass };
}

export const chordTemplate = (chord: Chord, language: Language) =>
  templateOf(
    pitchClass(chord.root),
    chordIntervals(chord, language),
    pitchClass(chord.bass ?? chord.root),
  );

/** About 0.9 for the chord played cleanly, and 0 for an unrelated sound. */
export function chordFit({ notes, bass }: ChordTemplate, heard: Chroma): number {
  let fit = BASS_WEIGHT * heard.bass[bass];
  for (let i = 0; i < 12; i++) fit += notes[i] * heard.notes[i];
  return fit;
}

const TRIADS = Array.from({ length: 24 }, (_, i) => templateOf(i % 12, [0, i < 12 ? 4 : 3, 7]));

/** How well the best of all major and minor chords fits, whether the chart has it or not. */
export function bestTriadFit(heard: Chroma): number {
  let best = 0;
  for (let i = 0; i < TRIADS.length; i++) best = Math.max(best, chordFit(TRIADS[i], heard));
  return best;
}
