import type { Phrase } from './phrases';
import { allKeys, type Key } from '../music/key';
import { mod12, type Note, pitchClass } from '../music/note';

export type Tonality = {
  key: Key;
  /** How far the singer's scale sits from A440, from -0.5 to 0.5. */
  tuningSemitones: number;
};

/** Roughly the share of a folk or hymn melody that lies on each semitone above the tonic. */
const MAJOR_SHARES = [0.2, 0.004, 0.16, 0.006, 0.2, 0.11, 0.006, 0.18, 0.004, 0.09, 0.006, 0.034];
const MINOR_SHARES = [0.21, 0.004, 0.09, 0.18, 0.004, 0.14, 0.004, 0.21, 0.05, 0.008, 0.08, 0.02];
/** Most congregational songs are in a major key, which settles a near tie. */
const MINOR_HANDICAP = 0.03;

const MAJOR_STEPS = [0, 2, 4, 5, 7, 9, 11];
const MINOR_STEPS = [0, 2, 3, 5, 7, 8, 10];

const BINS_PER_SEMITONE = 20;
const BINS = 12 * BINS_PER_SEMITONE;
/** How far an untrained singer strays from the note that they mean. */
const SPREAD_SEMITONES = 0.3;
/** Frames on either side by which to tell a held note from a slide. */
const SLOPE_FRAMES = 4;

export const ALL_KEYS = [false, true].flatMap(allKeys);

const wrap = (value: number, size: number) => ((value % size) + size) % size;

export function isInKey(midi: number, { tonic, minor }: Key): boolean {
  return (minor ? MINOR_STEPS : MAJOR_STEPS).includes(mod12(midi - pitchClass(tonic)));
}

/** A pitch as its key writes it: F# in G major, and Gb in Db major. */
export function spellInKey(midi: number, { tonic, minor }: Key): Note {
  const flattest = tonic - (minor ? 5 : 4);
  return flattest + mod12(midi * 7 - flattest);
}

/** The share of the singing at each fine step of the octave. Slides count for little. */
function pitchHistogram(phrases: Phrase[]): Float64Array {
  const histogram = new Float64Array(BINS);
  for (const { midi, clarity } of phrases) {
    midi.forEach((pitch, frame) => {
      const slope = (midi[frame + SLOPE_FRAMES] ?? pitch) - (midi[frame - SLOPE_FRAMES] ?? pitch);
      const bin = wrap(Math.round(pitch * BINS_PER_SEMITONE), BINS);
      histogram[bin] += clarity[frame] ** 2 / (1 + slope ** 2);
    });
  }
  const total = histogram.reduce((sum, weight) => sum + weight);
  return histogram.map((weight) => weight / total);
}

/** The log-likelihood of each fine step above the tonic. */
function expectedPitches(shares: number[]): number[] {
  return Array.from({ length: BINS }, (_, bin) => {
    const density = shares.reduce((sum, share, step) => {
      const distance = wrap(bin / BINS_PER_SEMITONE - step + 6, 12) - 6;
      return sum + share * Math.exp(-0.5 * (distance / SPREAD_SEMITONES) ** 2);
    }, 0);
    return Math.log(density);
  });
}

/**
 * Finds tuning and key together, since for a singer a quarter tone off, one decides the other.
 * With `chosenKey`, finds only the tuning.
 */
export function findTonality(phrases: Phrase[], chosenKey?: Key): Tonality {
  const histogram = pitchHistogram(phrases);
  const [major, minor] = [MAJOR_SHARES, MINOR_SHARES].map(expectedPitches);
  let best = { key: ALL_KEYS[0], tuningSemitones: 0 };
  let bestFit = -Infinity;

  for (const key of chosenKey ? [chosenKey] : ALL_KEYS) {
    const expected = key.minor ? minor : major;
    for (let offset = -BINS_PER_SEMITONE / 2; offset <= BINS_PER_SEMITONE / 2; offset++) {
      const tonicBin = pitchClass(key.tonic) * BINS_PER_SEMITONE + offset;
      const fit = histogram.reduce(
        (sum, weight, bin) => sum + weight * expected[wrap(bin - tonicBin, BINS)],
        key.minor ? -MINOR_HANDICAP : 0,
      );
      if (fit > bestFit) {
        bestFit = fit;
        best = { key, tuningSemitones: offset / BINS_PER_SEMITONE };
      }
    }
  }
  return best;
}
