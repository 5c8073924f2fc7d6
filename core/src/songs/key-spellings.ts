import { keyName, parseKey } from '../music/key';

/** Twelve fifths lead to the same pitch under another name. */
const ENHARMONIC_STEPS = [-12, 0, 12];

/** The letter names of a key as typed: `Fa#m` gives `F#m` and `Gbm`, among others. */
export function keySpellings(text: string): string[] {
  const key = parseKey(text);
  return key ? ENHARMONIC_STEPS.map((step) => keyName({ ...key, tonic: key.tonic + step })) : [];
}
