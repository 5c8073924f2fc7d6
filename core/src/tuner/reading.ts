import type { Tuning } from './instruments';
import { type Pitch, pitchOfMidi } from './pitch';
import { type Intonation, temperedHertz } from './temperament';
import { centsBetween, midiOfHertz } from '../audio/frequency';
import { IN_TUNE_CENTS } from '../rules/tuner';

export type Verdict = 'flat' | 'inTune' | 'sharp';

export type TunerReading = {
  hertz: number;
  /** The nearest of all notes, whatever the instrument. */
  heard: Pitch;
  /** What the cents count from: the locked string, or else `heard`. */
  target: Pitch;
  /** Only a locked string can be much more than 50 away. */
  cents: number;
  verdict: Verdict;
  /** An index into the tuning's strings, or -1 when it has none. */
  nearestString: number;
  /** What a transposing instrument's player reads. */
  written: Pitch | null;
  isInRange: boolean;
};

export function readTuning(
  hertz: number,
  tuning: Tuning,
  intonation: Intonation,
  locked?: Pitch | null,
): TunerReading {
  const centsFrom = (midi: number) => centsBetween(hertz, temperedHertz(midi, intonation));
  function nearestOf(notes: number[]): number {
    const distances = notes.map((note) => Math.abs(centsFrom(note)));
    return distances.indexOf(Math.min(...distances));
  }

  // A temperament can move a note nearer than the one that equal steps would name.
  const below = Math.round(midiOfHertz(hertz, intonation.a4Hertz)) - 1;
  const midi = below + nearestOf([below, below + 1, below + 2]);
  const heard = tuning.strings.find((string) => string.midi === midi) ?? pitchOfMidi(midi);
  const target = locked ?? heard;
  const cents = centsFrom(target.midi);
  return {
    hertz,
    heard,
    target,
    cents,
    verdict: Math.abs(Math.round(cents)) <= IN_TUNE_CENTS ? 'inTune' : cents < 0 ? 'flat' : 'sharp',
    nearestString: nearestOf(tuning.strings.map((string) => string.midi)),
    written: tuning.transposition ? pitchOfMidi(midi + tuning.transposition) : null,
    isInRange: tuning.lowest.midi <= midi && midi <= tuning.highest.midi,
  };
}
