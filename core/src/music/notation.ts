import { type Chord, type ChordParser, parseChord, spellChord } from './chord';
import type { Key } from './key';
import { accidentalOf, isSolfege, mod12, type Note, pitchClass, simplifyNote } from './note';
import { lowerDigits, parseSuffix, raiseDigits } from './suffix';

export const NOTATIONS = ['letters', 'solfege', 'nashville'] as const;
export type Notation = (typeof NOTATIONS)[number];

const DEGREES = ['1', 'b2', '2', 'b3', '3', '4', '#4', '5', 'b6', '6', 'b7', '7'];
const RAISED_DEGREES: Record<number, string> = { 7: '#1', 9: '#2', 8: '#5' };

function degree(note: Note, { tonic }: Key): string {
  return RAISED_DEGREES[note - tonic] ?? DEGREES[mod12(pitchClass(note) - pitchClass(tonic))];
}

/** A chord as a player reads it: `Am7`, `Lam7` or `6m7`. `key` is the key that it stands in. */
export function chordName(chord: Chord, notation: Notation, key: Key): string {
  if (notation === 'nashville') {
    // Raised, or the seventh on the fifth degree would read as fifty-seven.
    const name = degree(chord.root, key) + chord.suffix.replace(/^\d+/, raiseDigits);
    return chord.bass === null ? name : `${name}/${degree(chord.bass, key)}`;
  }
  const wanted = notation === 'solfege' ? 'solfege' : 'letter';
  const style = notation === 'solfege' && isSolfege(chord.style) ? chord.style : wanted;
  const asTyped = style === chord.style && chord.typedSuffix === undefined;
  return asTyped ? chord.text : spellChord(chord, style);
}

const NUMBER_CHORD = /^([#b]?[1-7])(?!\d)(.*?)(?:\/([#b]?[1-7]))?$/;
const DEGREE_FIFTHS = [0, 2, 4, -1, 1, 3, 5];

/** Reads Nashville numbers as the chords that they stand for in `key`. */
export function numberChordParser({ tonic }: Key): ChordParser {
  const noteOf = (number: string) =>
    simplifyNote(tonic + DEGREE_FIFTHS[Number(number.at(-1)) - 1] + accidentalOf(number[0]));
  return (text) => {
    const match = NUMBER_CHORD.exec(text);
    if (!match) return null;
    const bass = match[3] ? noteOf(match[3]) : null;
    const suffix = lowerDigits(match[2]);
    if (!parseSuffix(suffix)) return null;
    return parseChord(spellChord({ root: noteOf(match[1]), bass, suffix }, 'letter'));
  };
}
