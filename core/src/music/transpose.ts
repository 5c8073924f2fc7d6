import { type Chord, spellChord } from './chord';
import type { Key } from './key';
import { mod12, type Note, pitchClass, simplifyNote } from './note';

// For each count of semitones above a note, the interval's size in fifths.
//                   1  b2  2  b3  3   4 #4  5  b6  6  b7  7
const USUAL_FIFTHS = [0, -5, 2, -3, 4, -1, 6, 1, -4, 3, -2, 5];
// Diminished and minor chords between the degrees of a major key lead upward: C#º, D#º, G#º in C.
const RISING_FIFTHS = [0, 7, 2, 9, 4, -1, 6, 1, 8, 3, -2, 5];

const above = (base: Note, pitch: number, fifths: number[]) =>
  simplifyNote(base + fifths[mod12(pitch - pitchClass(base))]);

/** A pitch class as `key` spells it, borrowed notes included: Bb in C, never A#. */
const spellInKey = (pitch: number, key: Key): Note => above(key.tonic, pitch, USUAL_FIFTHS);

/** One of a chord's tones, spelled from its root: G# in E, and Gb in Cº. */
export function spellChordTone(chord: Pick<Chord, 'root' | 'quality'>, pitch: number): Note {
  const interval = mod12(pitch - pitchClass(chord.root));
  if (interval === chord.quality.fifth && interval !== 7) {
    return simplifyNote(chord.root + (interval === 6 ? -6 : 8));
  }
  return above(chord.root, pitch, USUAL_FIFTHS);
}

/** Moves root and bass, spells them for the key that the chord lands in, and keeps the suffix. */
export function transposeChord(chord: Chord, semitones: number, target: Key): Chord {
  const origin = chord.origin ?? chord;
  const rootPitch = mod12(pitchClass(chord.root) + semitones);
  if (rootPitch === pitchClass(origin.root)) return origin;

  const { quality, style } = chord;
  const rises = quality.third === 3 && (quality.fifth === 6 || !target.minor);
  const scale = rises && target.minor ? target.tonic - 3 : target.tonic;
  const root = above(scale, rootPitch, rises ? RISING_FIFTHS : USUAL_FIFTHS);

  let bass: Note | null = null;
  if (chord.bass !== null) {
    const pitch = pitchClass(chord.bass) + semitones;
    const interval = mod12(pitch - rootPitch);
    const inverts = interval === 0 || interval === quality.third || interval === quality.fifth;
    bass = inverts ? spellChordTone({ root, quality }, pitch) : spellInKey(pitch, target);
  }

  const suffix = chord.typedSuffix ?? chord.suffix;
  return { ...chord, root, bass, origin, text: spellChord({ root, bass, suffix }, style) };
}
