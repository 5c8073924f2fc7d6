export const STANDARD_A4_HERTZ = 440;
export const A4_MIDI = 69;

export function hertzOfMidi(midi: number, a4Hertz = STANDARD_A4_HERTZ): number {
  return a4Hertz * 2 ** ((midi - A4_MIDI) / 12);
}

/** Fractional: 69.5 lies a quarter tone above A4. */
export function midiOfHertz(hertz: number, a4Hertz = STANDARD_A4_HERTZ): number {
  return A4_MIDI + 12 * Math.log2(hertz / a4Hertz);
}

export function centsBetween(hertz: number, referenceHertz: number): number {
  return 1200 * Math.log2(hertz / referenceHertz);
}
