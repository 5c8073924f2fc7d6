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

export function chordTemplate(chord: Chord, language: Language): ChordTemplate {
  const root = pitchClass(chord.root);
  const bass = pitchClass(chord.bass ?? chord.root);
  const played = new Float64Array(12);
  chordIntervals(chord, language).forEach((interval, place) => {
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

/** About 0.9 for the chord played cleanly, and 0 for an unrelated sound. */
export function chordFit({ notes, bass }: ChordTemplate, heard: Chroma): number {
  let fit = BASS_WEIGHT * heard.bass[bass];
  for (let i = 0; i < 12; i++) fit += notes[i] * heard.notes[i];
  return fit;
}
