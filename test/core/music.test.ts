import { type Chord, chordPitchClasses, parseChord } from '@salterio/core/music/chord';
import { guitarShape } from '@salterio/core/music/guitar';
import { allKeys, keyName, parseKey, transposeKey } from '@salterio/core/music/key';
import { chordName, numberChordParser } from '@salterio/core/music/notation';
import { mod12, pitchClass } from '@salterio/core/music/note';
import { transposeChord } from '@salterio/core/music/transpose';
import { keyboardVoicing } from '@salterio/core/music/voicing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import spellings from '../fixtures/charts/chords.json';
import { expectPlayable } from '../support/playable';

const chordOf = (text: string) => parseChord(text)!;
const keyOf = (text: string) => parseKey(text)!;
const sound = (chord: Chord, language = 'es') => ({
  root: pitchClass(chord.root),
  bass: chord.bass === null ? null : pitchClass(chord.bass),
  notes: chordPitchClasses(chord, language as 'es' | 'pt'),
});

const RARE = [
  'Co',
  'Co7',
  'C#b5',
  'Fadd9',
  'Faug',
  'C13',
  'Cm11',
  'Cø',
  'C7(#9/b13)',
  'F/G',
  'C/F#',
  'Cmaj9/D',
];
const TYPED = [...spellings.map(({ input }) => input), ...RARE];

describe('the chord grammar', () => {
  test.each(spellings)('reads and moves $input', (spelling) => {
    const chord = chordOf(spelling.input);
    const { root, bass, notes } = sound(chord, spelling.lang);
    expect([root, bass]).toEqual([spelling.rootPc, spelling.bassPc]);
    expect([spelling.pitchClasses, ...spelling.alsoAccepted]).toContainEqual(notes);

    const moved = chordOf(transposeChord(chord, 2, keyOf('D')).text);
    expect(sound(moved)).toEqual(sound(chordOf(spelling.plus2)));
    expect(moved.suffix).toBe(chordOf(spelling.plus2).suffix);
  });

  test.each([
    ['C9', [0, 2, 4, 7, 10]],
    ['C69', [0, 2, 4, 7, 9]],
    ['C7#5', [0, 4, 8, 10]],
    ['C7+5', [0, 4, 8, 10]],
    ['C5+', [0, 4, 8]],
    ['C7+/9', [0, 2, 4, 7, 11]],
    ['Cm7/5-', [0, 3, 6, 10]],
    ['Cm5-/7', [0, 3, 6, 10]],
    ['Cm7b5', [0, 3, 6, 10]],
    ['Cdim7', [0, 3, 6, 9]],
    ['Cm7M', [0, 3, 7, 11]],
    ['CΔ', [0, 4, 7, 11]],
    ['C4/7', [0, 5, 7, 10]],
    ['C2(no3)', [0, 2, 7]],
    ['C⁷', [0, 4, 7, 10]],
    ['Fadd9', [0, 5, 7, 9]],
    ['Fadim', [5, 8, 11]],
  ])('%s in a Spanish chart is %j', (text, notes) => {
    expect(sound(chordOf(text)).notes).toEqual(notes);
  });

  test.each([
    ['C7+9', 'C7M(9)', 'C7(#9)'],
    ['C7+9/E', 'C7M(9)/E', 'C7(#9)/E'],
    ['C7+11', 'C7M(11)', 'C7(#11)'],
    ['C7/9-13', 'C7(b9/13)', 'C7(9/b13)'],
    ['C7+11+', 'C7M(#11)'],
    ['C7+9+', 'C7M(#9)'],
    ['C7+5+', 'C7M(#5)'],
    ['Cm7+9', 'Cm7M(9)'],
    ['C5+9', 'C(#5/9)'],
    ['C7(5+9)', 'C7(#5/9)'],
    ['C75+9-', 'C7(#5/b9)'],
    ['C7+5+9', 'C7(#5/#9)'],
    ['C7(+9)', 'C7(#9)'],
    ['C7-9', 'C7(b9)'],
    ['Cm7(5–)', 'Cm7(b5)'],
    ['C7º', 'Cdim7'],
  ])('%s in a Portuguese chart is %s', (text, inPortuguese, inSpanish = inPortuguese) => {
    expect(sound(chordOf(text), 'pt')).toEqual(sound(chordOf(inPortuguese), 'pt'));
    expect(sound(chordOf(text), 'es')).toEqual(sound(chordOf(inSpanish), 'es'));
  });

  test.each([
    '',
    'H',
    'Solo',
    'Dios',
    'dos',
    'es',
    'mio',
    'Amo',
    'Dame',
    'Fama',
    'Casa',
    'CADA',
    'Ammm',
    'G8',
    'C(',
    'G/',
    'G/H',
  ])('%j is no chord', (text) => expect(parseChord(text)).toBeNull());
});

describe('transposition', () => {
  test.each([
    ['E', 'E D C G Am E/G# Fº B/D#', 'C', 'C Bb Ab Eb Fm C/E C#º G/B'],
    ['C', 'C E/G# Am D/F# G7', 'F', 'F A/C# Dm G/B C7'],
    ['C', 'C Em F G/B C/Bb', 'F#', 'F# A#m B C#/F F#/E'],
    ['Am', 'Am G F E7/G# G#º', 'Dm', 'Dm C Bb A7/C# C#º'],
  ])('from %s, %s is spelled in %s as %s', (from, chords, to, expected) => {
    const semitones = pitchClass(keyOf(to).tonic) - pitchClass(keyOf(from).tonic);
    const moved = chords
      .split(' ')
      .map((text) => transposeChord(chordOf(text), semitones, keyOf(to)).text);
    expect(moved.join(' ')).toBe(expected);
  });

  test('moves every note alike, reads back in every notation and can be undone', () => {
    const keys = fc.constantFrom(...allKeys(false), ...allKeys(true));
    const steps = fc.integer({ min: -24, max: 24 });
    fc.assert(
      fc.property(fc.constantFrom(...TYPED), keys, steps, (text, from, semitones) => {
        const to = transposeKey(from, semitones);
        const moved = transposeChord(chordOf(text), semitones, to);
        const notes = sound(chordOf(text)).notes.map((note) => mod12(note + semitones));
        expect(new Set(sound(moved).notes)).toEqual(new Set(notes));
        expect(moved.text).not.toMatch(/(^|\/)(E#|B#|Cb|Fb|Mi#|Si#|.##|.bb)/);
        for (const name of [
          moved.text,
          chordName(moved, 'letters', to),
          chordName(moved, 'solfege', to),
        ]) {
          expect(sound(chordOf(name))).toEqual(sound(moved));
        }
        expect(sound(numberChordParser(to)(chordName(moved, 'nashville', to))!)).toEqual(
          sound(moved),
        );
        expect(transposeChord(moved, -semitones, from).text).toBe(text);
        expect(parseKey(keyName(to, 'solfege'))).toEqual(to);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('diagrams', () => {
  const inEveryKey = (text: string) =>
    allKeys(false).map((key, up) => transposeChord(chordOf(text), up, key));

  test.each(
    Object.entries({
      C: 'x32010',
      D: 'xx0232',
      F: '133211',
      G: '320003',
      Am: 'x02210',
      Bm: 'x24432',
      Gm: '355333',
      B7: 'x21202',
      'D/F#': '200232',
      'G/B': 'x20003',
      C9: 'x32030',
      A4: 'x02230',
    }),
  )('%s is the usual %s on a guitar', (text, frets) => {
    expect(guitarShape(chordOf(text), 'pt').frets.join('').replaceAll('-1', 'x')).toBe(frets);
  });

  test.each(TYPED)('%s has the right notes in all twelve keys, within reach', (text) => {
    for (const language of ['es', 'pt'] as const) {
      for (const chord of inEveryKey(text)) {
        expectPlayable(chord, language);
      }
    }
  });

  test('on a keyboard the hand stays in place through C, F and G', () => {
    const lowest = ['C', 'F', 'G'].map((text) => keyboardVoicing(chordOf(text), 'es').right[0]);
    expect(Math.max(...lowest) - Math.min(...lowest)).toBeLessThanOrEqual(3);
  });
});
