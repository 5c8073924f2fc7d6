import { mod12, type Note, parseNote, pitchClass } from '../music/note';

/** A note in one octave, with its spelling. */
export type Pitch = { readonly midi: number; readonly note: Note };

const E_FLAT: Note = -3;

/** Spelled as bands most often meet it: C#, Eb, F#, G# and Bb. */
export const pitchOfMidi = (midi: number): Pitch => ({
  midi,
  note: E_FLAT + mod12(7 * midi - E_FLAT),
});

/** Middle C begins octave 4. */
export const octaveOf = (midi: number) => Math.floor(midi / 12) - 1;

export const midiOf = (semitonesFromC: number, octave: number) =>
  12 * (octave + 1) + semitonesFromC;

/** Reads a table's "E2 A2 D3", and throws on a misprint. */
export function parsePitches(text: string): Pitch[] {
  return text.split(' ').map((name) => {
    const note = parseNote(name.slice(0, -1));
    if (note === null) throw new Error(`${name} is no pitch`);
    return { note, midi: midiOf(pitchClass(note), Number(name.at(-1))) };
  });
}

/** From C. */
export const TWELVE_NOTES = Array.from({ length: 12 }, (_, midi) => pitchOfMidi(midi).note);
