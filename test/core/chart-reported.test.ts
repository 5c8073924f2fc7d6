import { chordsOf } from '@salterio/core/chart/positions';
import { readChartFile } from '@salterio/core/chart/read-file';
import { parseChordPro } from '@salterio/core/chart/read-text';
import { sectionTitles } from '@salterio/core/chart/section-names';
import { suggestCapo } from '@salterio/core/chart/suggest-capo';
import { chartInKey, transposeChart } from '@salterio/core/chart/transpose';
import { writeChordPro } from '@salterio/core/chart/write-chordpro';
import { guitarShape } from '@salterio/core/music/guitar';
import { parseKey } from '@salterio/core/music/key';
import { describe, expect, test } from 'vitest';

import { chordNames, read, summary } from './chart-support';

const moved = (text: string, semitones: number) => transposeChart(read(text), semitones);

test("a terminal's colours move no chord", () => {
  const stored = (words: string) => writeChordPro(read(`G        D\n${words}`));
  expect(stored('\x1b[1;32mLuz de la mañana\x1b[0m')).toBe(stored('Luz de la mañana'));
});

describe('faults that users have reported in other apps', () => {
  test('the flat seventh in C is Bb', () => {
    expect(chordNames(moved('{key: D}\n[D]uno [C]dos [G]tres', -2))).toBe('C Bb F');
  });

  test('a flat key shows flat names', () => {
    expect(summary(moved('{key: G}\n[G]um [C]dois [D]três', 3))).toMatchObject({
      key: 'Bb',
      chords: 'Bb Eb F',
    });
  });

  test('the bass moves too, and saving does no damage', () => {
    const text = '{key: A}\n[A/C#]um [E/G#]dois';
    const saved = writeChordPro(moved(text, 3));
    expect(chordNames(parseChordPro(saved))).toBe('C/E G/B');
    expect(writeChordPro(moved(saved, -3))).toBe(writeChordPro(read(text)));
  });

  test('Brazilian suffixes are chords and stay as typed', () => {
    expect(
      summary(moved('D7M  Em7(9)  A7(5+)  B4\numa linha apenas para testar', 2)),
    ).toMatchObject({
      key: 'E',
      chords: 'E7M F#m7(9) B7(5+) C#4',
    });
  });

  test('Do-Re-Mi never shows Mi# or Si#', () => {
    expect(chordNames(moved('{key: Mi}\n[Mi]uno [Si]dos', 1))).toBe('Fa Do');
  });

  test('a song in Do-Re-Mi keeps its diagrams when moved', () => {
    const chords = chordsOf(moved('{key: Sol}\n[Sol]uno [Mim]dos', 2));
    expect(chords.map((chord) => [chord.text, guitarShape(chord, 'es').frets])).toEqual([
      ['La', [-1, 0, 2, 2, 2, 0]],
      ['Fa#m', [2, 4, 4, 2, 2, 2]],
    ]);
  });

  test('Do is not a diminished D', () => {
    expect(chordNames(read('[Do]uno [Do7]dos [Fa]tres'), { notation: 'letters' })).toBe('C C7 F');
  });

  test('lyrics may start with a chord name or a digit', () => {
    const lyrics = ['Em cada passo', 'E a casa', '2. A porta azul'];
    expect(summary(read(lyrics.join('\n')))).toMatchObject({ lyrics, chords: '' });
  });

  test('a lone chord at the margin is a chord', () => {
    expect(summary(read('Em\numa frase de teste')).sung).toEqual(['[Em]uma frase de teste']);
  });

  test.each([
    ['', 'latin1'],
    ['\ufeff', 'utf8'],
    ['\ufeff', 'utf16le'],
  ] as const)('accents survive (%#) %s%s', (mark, encoding) => {
    expect(
      readChartFile('a.cho', Buffer.from(`${mark}{title: Niño e coração}`, encoding)),
    ).toMatchObject([{ charts: [{ title: 'Niño e coração' }] }]);
  });

  test('{chorus} shows the chorus again, with words and chords', () => {
    const chart = read('{soc: Coro}\n[G]línea uno\n{eoc}\n[C]línea dos\n{chorus}');
    expect(sectionTitles(chart.sections, 'es')).toEqual(['Coro', 'Estrofa 1', 'Coro']);
    expect(summary(chart).sung).toEqual(['[G]línea uno', '[C]línea dos', '[G]línea uno']);
  });

  test('a capo keeps the sounding key and changes the shapes', () => {
    const chart = read('{key: Bb}\n[Bb]uno [Eb]dos');
    expect(summary(chartInKey(chart, chart.key, 3))).toMatchObject({ key: 'G', chords: 'G C' });
    expect(summary(read(writeChordPro(chart, { capo: 3 })))).toMatchObject({ key: 'Bb', capo: 3 });
  });
});

test.each(Object.entries({ C: 0, D: 0, G: 0, A: 2, Bb: 3, B: 4, Db: 1, Ab: 1 }))(
  'a four-chord song in %s is easiest with capo %i',
  (key, capo) => expect(suggestCapo(read('G D Em C G'), parseKey(key)!)).toBe(capo),
);
