import { A4_MIDI, centsBetween, hertzOfMidi } from '../audio/frequency';
import { mod12, pitchClass } from '../music/note';

const PURE_FIFTH = centsBetween(3, 2);
const SYNTONIC_COMMA = centsBetween(81, 80);
const PYTHAGOREAN_COMMA = 12 * (PURE_FIFTH - 700);

/** Tunes eleven fifths upward from `first`, a place on the line of fifths, each this much narrow. */
function chainOfFifths(first: number, narrowing: (from: number) => number): number[] {
  const offsets = Array<number>(12).fill(0);
  for (let from = first; from < first + 11; from++) {
    offsets[pitchClass(from + 1)] = offsets[pitchClass(from)] + PURE_FIFTH - 700 - narrowing(from);
  }
  return offsets;
}

const JUST_RATIOS = [
  1,
  16 / 15,
  9 / 8,
  6 / 5,
  5 / 4,
  4 / 3,
  45 / 32,
  3 / 2,
  8 / 5,
  5 / 3,
  9 / 5,
  15 / 8,
];
/** On C, the fifths above C, G, D and B. */
const WERCKMEISTER_FIFTHS = [0, 1, 2, 5];

/** Cents away from equal temperament, for each semitone above the tonic. */
const OFFSETS = {
  equal: Array<number>(12).fill(0),
  pythagorean: chainOfFifths(-3, () => 0),
  meantone: chainOfFifths(-3, () => SYNTONIC_COMMA / 4),
  werckmeister: chainOfFifths(0, (from) =>
    WERCKMEISTER_FIFTHS.includes(from) ? PYTHAGOREAN_COMMA / 4 : 0,
  ),
  just: JUST_RATIOS.map((ratio, semitones) => centsBetween(ratio, 1) - 100 * semitones),
};

export type Temperament = keyof typeof OFFSETS;
export const TEMPERAMENTS = Object.keys(OFFSETS) as Temperament[];

/** What "in tune" means. `tonic` is a pitch class from C. */
export type Intonation = { a4Hertz: number; temperament: Temperament; tonic: number };

/** A keeps its reference in every temperament, so that a band can still tune to one A. */
export function temperedHertz(midi: number, { a4Hertz, temperament, tonic }: Intonation): number {
  const offsets = OFFSETS[temperament];
  const cents = offsets[mod12(midi - tonic)] - offsets[mod12(A4_MIDI - tonic)];
  return hertzOfMidi(midi + cents / 100, a4Hertz);
}
