import type { Language } from '@salterio/core/contracts/common';
import { type Chord, chordPitchClasses } from '@salterio/core/music/chord';
import { barresOf, MUTED, soundedNotes } from '@salterio/core/music/fretboard';
import { guitarShape } from '@salterio/core/music/guitar';
import { mod12, pitchClass } from '@salterio/core/music/note';
import { C4, keyboardVoicing, pianoVoicing } from '@salterio/core/music/voicing';
import { expect } from 'vitest';

/** On each instrument the chord has its own notes, within a hand's reach and inside its diagram. */
export function expectPlayable(chord: Chord, language: Language) {
  const root = pitchClass(chord.root);
  const bass = pitchClass(chord.bass ?? chord.root);
  const notes = chordPitchClasses(chord, language);
  const expectNotes = (played: number[]) => {
    expect(notes, chord.text).toEqual(expect.arrayContaining(played.map(mod12)));
    const missing = notes.filter((note) => !played.map(mod12).includes(note));
    // Only the fifth may be left out, and never from a triad.
    expect([[], notes.length > 3 && [mod12(root + 7)]], chord.text).toContainEqual(missing);
  };

  const shape = guitarShape(chord, language);
  expectNotes(soundedNotes(shape.frets));
  expect(Math.min(...soundedNotes(shape.frets)) % 12).toBe(bass);
  const held = shape.frets.filter((fret) => fret > 0);
  expect(Math.max(...held) - Math.min(...held)).toBeLessThan(4);
  for (const { fret, from, to } of barresOf(shape)) {
    const under = shape.frets.slice(from, to).filter((other) => other !== MUTED);
    expect(Math.min(...under), chord.text).toBe(fret);
  }

  const piano = pianoVoicing(chord, language);
  expectNotes([...piano.left, ...piano.right]);
  expect(piano.left[0] % 12).toBe(bass);
  expect(Math.max(...piano.left)).toBeLessThan(piano.right[0]);

  const { right } = keyboardVoicing(chord, language);
  expectNotes(right);
  expect(right.at(-1)! - right[0]).toBeLessThan(12);
  expect(Math.max(...right, ...piano.right)).toBeLessThan(C4 + 24);
}
