import { countUses } from './positions';
import type { Chord } from '../music/chord';
import { allKeys, type Key } from '../music/key';
import { pitchClass } from '../music/note';

type Triad = 'major' | 'minor' | 'diminished';
type Weights = Record<Triad, Partial<Record<number, number>>>;

/** How much at home each triad is, by its semitones above the tonic. */
const IN_MAJOR: Weights = {
  major: { 0: 1, 5: 0.9, 7: 0.9, 10: 0.35, 2: 0.3, 4: 0.3, 9: 0.25, 3: 0.1, 8: 0.1 },
  minor: { 9: 0.8, 2: 0.75, 4: 0.65, 5: 0.3, 7: 0.1 },
  diminished: { 11: 0.6, 6: 0.4, 1: 0.3, 8: 0.3, 3: 0.3, 0: 0.1, 2: 0.1, 4: 0.1 },
};
const IN_MINOR: Weights = {
  major: { 7: 0.95, 8: 0.8, 10: 0.8, 3: 0.75, 5: 0.3, 2: 0.2, 0: 0.1, 1: 0.1 },
  minor: { 0: 1, 5: 0.9, 7: 0.65, 2: 0.1 },
  diminished: { 2: 0.7, 11: 0.5, 6: 0.2, 9: 0.2 },
};
const FOREIGN = -0.5;
const OPENS_ON_TONIC = 0.12;
const ENDS_ON_TONIC = 0.15;
const HAS_DOMINANT_SEVENTH = 0.05;

function triadOf({ quality }: Chord): Triad {
  if (quality.third !== 3) return 'major';
  return quality.fifth === 6 ? 'diminished' : 'minor';
}

/** Gives a measure of how well the chords suit a key: about 1 for a good fit. */
export function keyFit(chords: Chord[]): (key: Key) => number {
  const uses = countUses(chords).map(([chord, count]) => ({
    pitch: pitchClass(chord.root),
    triad: triadOf(chord),
    share: count / chords.length,
    dominant: chord.quality.third !== 3 && chord.quality.seventh === 10,
    asTonic:
      (chord === chords[0] ? OPENS_ON_TONIC : 0) + (chord === chords.at(-1) ? ENDS_ON_TONIC : 0),
  }));

  return (key) => {
    const weights = key.minor ? IN_MINOR : IN_MAJOR;
    const tonic = pitchClass(key.tonic);
    return uses.reduce((fit, use) => {
      const degree = (use.pitch - tonic + 12) % 12;
      const weight = weights[use.triad][degree] ?? FOREIGN;
      const cadence = degree === 7 && use.dominant ? HAS_DOMINANT_SEVENTH : 0;
      return fit + weight * use.share + (weight === 1 ? use.asTonic : 0) + cadence;
    }, 0);
  };
}

/** The likeliest key of a progression, spelled as its own tonic chord is. C when it is empty. */
export function inferKey(chords: Chord[]): Key {
  const keys = [...allKeys(false), ...allKeys(true)];
  const fits = keys.map(keyFit(chords));
  const key = keys[fits.indexOf(Math.max(...fits))];
  const typed = chords.find(({ root }) => pitchClass(root) === pitchClass(key.tonic))?.root;
  const hasSignature = typed !== undefined && Math.abs(typed - (key.minor ? 3 : 0)) <= 7;
  return hasSignature ? { tonic: typed, minor: key.minor } : key;
}
