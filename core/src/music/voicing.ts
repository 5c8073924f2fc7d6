import { type Chord, chordIntervals } from './chord';
import { mod12, pitchClass } from './note';
import type { Language } from '../contracts/common';

/** The tones that a hand gives up first: the fifth, the ninth, the eleventh, the root. */
const DISPENSABLE = [7, 2, 5, 0];

export const bassPitch = ({ root, bass }: Chord) => pitchClass(bass ?? root);

/** A chord's pitch classes, its bass first, thinned to at most `limit`. */
export function playedTones(chord: Chord, language: Language, limit: number): number[] {
  const root = pitchClass(chord.root);
  const bass = bassPitch(chord);
  const tones = new Set([
    bass,
    ...chordIntervals(chord, language).map((tone) => mod12(root + tone)),
  ]);
  for (const tone of DISPENSABLE.map((interval) => mod12(root + interval))) {
    if (tones.size > limit && tone !== bass) tones.delete(tone);
  }
  return [...tones].slice(0, limit);
}

/** MIDI notes, low to high; middle C is 60. */
export type KeyVoicing = { left: number[]; right: number[] };

export const C3 = 48;
export const C4 = 60;
const HAND_CENTRE = 68;
const FINGERS = 5;

const stackedOn = (lowest: number, tones: number[]) =>
  tones.map((tone) => lowest + mod12(tone - lowest)).sort((a, b) => a - b);

/** Two hands: the bass with its fifth or octave in the left, the chord from its root in the right. */
export function pianoVoicing(chord: Chord, language: Language): KeyVoicing {
  const right = stackedOn(
    C4 + pitchClass(chord.root),
    playedTones({ ...chord, bass: null }, language, FINGERS),
  );
  const bass = C3 + bassPitch(chord);
  const takesFifth = chord.bass === null && chord.quality.fifth === 7;
  if (takesFifth) return { left: [bass, bass + 7], right };
  return { left: bass + 12 < right[0] ? [bass, bass + 12] : [bass], right };
}

/**
 * One hand: the inversion nearest one fixed place, so that the hand barely moves between any two
 * chords. A slash chord keeps its bass lowest.
 */
export function keyboardVoicing(chord: Chord, language: Language): KeyVoicing {
  const tones = playedTones(chord, language, FINGERS);
  const offCentre = (notes: number[]) =>
    Math.abs((notes[0] + notes[notes.length - 1]) / 2 - HAND_CENTRE);
  const inversions = (chord.bass === null ? tones : [tones[0]]).map((tone) =>
    stackedOn(C4 + tone, tones),
  );
  return { left: [], right: inversions.sort((a, b) => offCentre(a) - offCentre(b))[0] };
}
