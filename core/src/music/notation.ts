import { type Chord, spellChord } from './chord';
import type { Key } from './key';
import { isSolfege, mod12, type Note, pitchClass } from './note';
import { raiseDigits } from './suffix';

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
  if (notation === 'solfege') {
    return isSolfege(chord.style) ? chord.text : spellChord(chord, 'solfege');
  }
  return isSolfege(chord.style) ? spellChord(chord, 'letter') : chord.text;
}
