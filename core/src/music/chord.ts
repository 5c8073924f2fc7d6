import { memoize } from './memo';
import {
  accidentalOf,
  leadingNotes,
  type Note,
  noteName,
  type NoteStyle,
  parseNote,
  pitchClass,
} from './note';
import { parseSuffix, type Quality } from './suffix';
import type { Language } from '../contracts/common';

export type Chord = {
  /** As typed; after a transposition, in the same manner. */
  readonly text: string;
  readonly root: Note;
  readonly bass: Note | null;
  /** As typed: `m7(5-)`. */
  readonly suffix: string;
  readonly quality: Readonly<Quality>;
  readonly style: NoteStyle;
  /** From a chart in which `la` or `LAM` means `LAm`: what the text has in place of the suffix. */
  readonly typedSuffix?: string;
  /** The typed chord that this one was transposed from, so that going back restores it. */
  readonly origin?: Chord;
};

export type ChordParser = (text: string) => Chord | null;

export const MAX_CHORD_LENGTH = 28;

const readChord = memoize<Chord>((text) => {
  const slash = text.lastIndexOf('/');
  const bass = slash > 0 ? parseNote(text.slice(slash + 1)) : null;

  for (const { note, style, rest } of leadingNotes(bass === null ? text : text.slice(0, slash))) {
    // "Fam#" and "Fm#7" put the accidental after the m.
    const lateSign = /^m([#b♯♭])(?:7|$)/.exec(rest);
    const suffix = lateSign ? `m${rest.slice(2)}` : rest;
    // Only a capital letter takes `o` for diminished: "Solo" and "mio" are words.
    if (suffix.startsWith('o') && style !== 'letter') continue;
    const quality = parseSuffix(suffix);
    if (!quality) continue;
    return { text, root: note + accidentalOf(lateSign?.[1] ?? ''), bass, suffix, quality, style };
  }
  return null;
});

/** Reads `F#m7/C#`, `SOL`, `lam`, `C7M` or `D7(9)`; null for anything else. */
export function parseChord(text: string): Chord | null {
  return text.length > MAX_CHORD_LENGTH ? null : readChord(text);
}

/** A chord's name in one style, written so that it reads back as the same chord. */
export function spellChord(chord: Pick<Chord, 'root' | 'bass' | 'suffix'>, style: NoteStyle) {
  const root = noteName(chord.root, style);
  let { suffix } = chord;
  if (suffix[0] === 'o' && (root === 'D' || style !== 'letter')) {
    suffix = suffix.replace(/^omit/, 'no').replace(/^o/, 'dim');
  } else if (accidentalOf(suffix.charAt(0))) {
    suffix = suffix.replace(/^.\d+/, '($&)');
  }
  return chord.bass === null ? root + suffix : `${root}${suffix}/${noteName(chord.bass, style)}`;
}

/** Semitones above the root, the root first. The language settles what `C9` and `C7+9` mean. */
export function chordIntervals({ quality }: Chord, language: Language): number[] {
  const { third, fifth, seventh, added, implied } =
    (language === 'pt' && quality.inBrazil) || quality;
  const tones = [0, third, fifth, seventh, ...(language === 'pt' ? [] : implied), ...added];
  return [...new Set(tones.filter((tone) => tone !== null))];
}

/** Every pitch class that sounds, the bass included, in ascending order. */
export function chordPitchClasses(chord: Chord, language: Language): number[] {
  const root = pitchClass(chord.root);
  const notes = new Set(chordIntervals(chord, language).map((tone) => (root + tone) % 12));
  if (chord.bass !== null) notes.add(pitchClass(chord.bass));
  return [...notes].sort((a, b) => a - b);
}
