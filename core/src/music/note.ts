/**
 * A spelled note, as its place on the line of fifths: F is -1, C 0, G 1, F# 6 and Gb -6.
 * An interval is then a number too, and adding one keeps the spelling right.
 */
export type Note = number;

/** How a note's name is written: `G`, `g`, `Sol`, `SOL` or `sol`. */
export type NoteStyle = 'letter' | 'lowerLetter' | 'solfege' | 'upperSolfege' | 'lowerSolfege';

const NAMES: Record<NoteStyle, readonly string[]> = {
  letter: ['F', 'C', 'G', 'D', 'A', 'E', 'B'],
  lowerLetter: ['f', 'c', 'g', 'd', 'a', 'e', 'b'],
  solfege: ['Fa', 'Do', 'Sol', 'Re', 'La', 'Mi', 'Si'],
  upperSolfege: ['FA', 'DO', 'SOL', 'RE', 'LA', 'MI', 'SI'],
  lowerSolfege: ['fa', 'do', 'sol', 're', 'la', 'mi', 'si'],
};

const ACCENTED: Partial<typeof NAMES> = {
  solfege: ['Fá', 'Dó', 'Sol', 'Ré', 'Lá'],
  upperSolfege: ['FÁ', 'DÓ', 'SOL', 'RÉ', 'LÁ'],
  lowerSolfege: ['fá', 'dó', 'sol', 'ré', 'lá'],
};

const NATURALS = new Map(
  [...Object.entries(NAMES), ...Object.entries(ACCENTED)].flatMap(([style, names]) =>
    names.map((name, index) => [name, { note: index - 1, style: style as NoteStyle }] as const),
  ),
);

export const SHARP = 7;

const ACCIDENTALS = new Map([
  ['#', SHARP],
  ['♯', SHARP],
  ['b', -SHARP],
  ['♭', -SHARP],
]);

export const mod12 = (value: number) => ((value % 12) + 12) % 12;

/** 0–11 from C. */
export const pitchClass = (note: Note) => mod12(note * 7);

export const isSolfege = (style: NoteStyle) => style !== 'letter' && style !== 'lowerLetter';

/** What a `#` or `b` adds to a note; 0 for any other character. */
export const accidentalOf = (sign: string) => ACCIDENTALS.get(sign) ?? 0;

/** A name from `names` (in the order F C G D A E B) and the note's sharps or flats. */
export function nameParts(note: Note, names: readonly string[]): [name: string, signs: string] {
  const sharps = Math.floor((note + 1) / SHARP);
  return [names[note + 1 - sharps * SHARP], sharps < 0 ? 'b'.repeat(-sharps) : '#'.repeat(sharps)];
}

export function noteName(note: Note, style: NoteStyle = 'letter'): string {
  const parts = nameParts(note, NAMES[style]);
  return parts[0] + parts[1];
}

/** The name that players expect: F for E#, B for Cb, and never a double accidental. */
export function simplifyNote(note: Note): Note {
  if (note > 10) return simplifyNote(note - 12);
  return note < -6 ? simplifyNote(note + 12) : note;
}

export type NoteReading = { note: Note; style: NoteStyle; rest: string };

/** Each way that `text` can begin with a note, longest first: "Fadd9" starts with Fa and with F. */
export function leadingNotes(text: string): NoteReading[] {
  const readings: NoteReading[] = [];
  for (let length = Math.min(3, text.length); length > 0; length--) {
    const natural = NATURALS.get(text.slice(0, length));
    if (!natural) continue;
    const sign = text.charAt(length);
    const shift = accidentalOf(natural.style === 'upperSolfege' ? sign.toLowerCase() : sign);
    const rest = text.slice(shift ? length + 1 : length);
    readings.push({ note: natural.note + shift, style: natural.style, rest });
  }
  return readings;
}

export function parseNote(text: string): Note | null {
  return leadingNotes(text).find(({ rest }) => rest === '')?.note ?? null;
}
