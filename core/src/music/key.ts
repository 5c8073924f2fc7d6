import { leadingNotes, mod12, type Note, noteName, pitchClass, SHARP } from './note';

export type Key = { readonly tonic: Note; readonly minor: boolean };

// By pitch class, the spelling with the shorter signature: Db major, but C# minor.
const MAJOR_TONICS = [0, -5, 2, -3, 4, -1, 6, 1, -4, 3, -2, 5];
const MINOR_TONICS = [0, 7, 2, -3, 4, -1, 6, 1, 8, 3, -2, 5];

const MAJOR_KEYS: readonly Key[] = MAJOR_TONICS.map((tonic) => ({ tonic, minor: false }));
const MINOR_KEYS: readonly Key[] = MINOR_TONICS.map((tonic) => ({ tonic, minor: true }));

const AFTER_TONIC = /^ ?(?:(s[ou]stenido)|(bemol))? ?(m|-|min|minor|menor|maj|major|ma[iy]or)?$/i;
const MINOR = /^(?:m|-|[Mm][IiEe].+)$/;

/** Reads `Bb`, `F#m`, `Sol`, `LA-`, `Mi menor` or `Si bemol maior`. */
export function parseKey(text: string): Key | null {
  for (const { note, rest } of leadingNotes(text.trim())) {
    const match = AFTER_TONIC.exec(rest);
    if (!match) continue;
    const shift = (match[1] ? SHARP : 0) - (match[2] ? SHARP : 0);
    return { tonic: note + shift, minor: MINOR.test(match[3] ?? '') };
  }
  return null;
}

/** `F#m`, the form in which keys are stored, or `Fa#m` for the `solfege` notation. */
export function keyName(key: Key, notation?: string): string {
  const tonic = noteName(key.tonic, notation === 'solfege' ? 'solfege' : 'letter');
  return key.minor ? `${tonic}m` : tonic;
}

/** The twelve major or minor keys, from C. */
export const allKeys = (minor: boolean) => (minor ? MINOR_KEYS : MAJOR_KEYS);

export function transposeKey(key: Key, semitones: number): Key {
  if (mod12(semitones) === 0) return key;
  return allKeys(key.minor)[mod12(pitchClass(key.tonic) + semitones)];
}

/** The shorter way from one tonic to another: -5 to 6. */
export function semitonesBetween(from: Key, to: Key): number {
  return mod12(pitchClass(to.tonic) - pitchClass(from.tonic) + 5) - 5;
}
