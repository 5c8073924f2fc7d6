import { readChartFile } from '@salterio/core/chart/read-file';
import { parseChordPro, readCharts } from '@salterio/core/chart/read-text';
import { transposeChart } from '@salterio/core/chart/transpose';
import { writeChordPro } from '@salterio/core/chart/write-chordpro';
import { writeChartText, writeEditableText } from '@salterio/core/chart/write-text';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { read, summary } from './chart-support';
import expected from '../fixtures/charts/expected.json';
import { seedOr } from '../support/seed';

const joined = (part: fc.Arbitrary<string>, glue: string, maxLength: number) =>
  fc.array(part, { minLength: 1, maxLength, size: 'max' }).map((parts) => parts.join(glue));

const chord = fc.constantFrom('G', 'A', 'Em', 'D/F#', 'Bb7M', 'F#m7(5-)', 'C9', 'Asus4');
const syllable = fc.constantFrom(
  'a',
  'la',
  'mi',
  'sol',
  'Em',
  'ción',
  'Señor',
  'coro',
  'paz,',
  '¡oh',
);
const sungSyllable = fc
  .tuple(fc.option(chord, { freq: 2 }), syllable)
  .map(([name, text]) => (name ? `[${name}]${text}` : text));
const sungLine = joined(joined(sungSyllable, '', 3), ' ', 5);
const playedLine = joined(
  chord.map((name) => `[${name}]`),
  ' ',
  4,
);
const section = fc
  .tuple(
    fc.constantFrom('verse', 'verse: Verso 2', 'chorus: Coro', 'bridge: Ponte'),
    joined(fc.oneof({ weight: 4, arbitrary: sungLine }, playedLine), '\n', 4),
  )
  .map(([name, lines]) => `{start_of_${name}}\n${lines}\n{end_of_${name.split(':')[0]}}`);
const song = joined(section, '\n\n', 4).map((body) =>
  read(`{title: Luz}\n{artist: Ana}\n{key: G}\n${body}`),
);

test('a song reads back the same from ChordPro and from chords over lyrics, in any key', () => {
  fc.assert(
    fc.property(song, fc.integer({ min: -11, max: 11 }), (original, semitones) => {
      const chart = transposeChart(original, semitones);
      const { title, key, chords, sung } = summary(chart);
      for (const write of [writeChordPro, writeChartText, writeEditableText]) {
        expect(summary(read(write(chart))), write(chart)).toMatchObject({
          title,
          key,
          chords,
          sung,
        });
      }
      expect(summary(chart).lyrics).toEqual(summary(original).lyrics);
      expect(transposeChart(chart, -semitones)).toEqual(original);
    }),
    { seed: seedOr(2), numRuns: 500 },
  );
});

const scrap = fc.oneof(
  chord,
  syllable,
  fc.constantFrom(...'\n\n\n\n\n   \t[]{}()|\\/#*_:-.<>\0\ud800'),
  fc.constantFrom(
    '\n{soc}\n',
    '\n{eoc}\n',
    '\n{sot}\n',
    '\n{chorus}\n',
    '\n{c: x2}\n',
    '\nCapo 3\n',
    '\nTom: D\n',
    'Intro: ',
    '[G]',
    'x2',
    '1',
  ),
);

test('any text is read or refused, and what is read keeps its music when stored', () => {
  fc.assert(
    fc.property(joined(scrap, '', 40), (text) => {
      const reading = readCharts(text);
      for (const chart of reading.ok ? reading.charts : []) {
        const stored = writeChordPro(chart);
        const { title, key, chords, lyrics } = summary({ ...chart, capo: 0 });
        expect(stored).not.toMatch(/[\0\ud800-\udfff]/u);
        expect(summary({ ...parseChordPro(stored), capo: 0 })).toMatchObject({
          title,
          key,
          chords,
          lyrics,
        });
      }
    }),
    { seed: seedOr(3), numRuns: 5000 },
  );
});

test('a damaged file is read or refused, never thrown', () => {
  const files = Object.keys(expected).map((name) =>
    readFileSync(`${import.meta.dirname}/../fixtures/charts/${name}`),
  );
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 });
  fc.assert(
    fc.property(
      fc.constantFrom<Uint8Array>(...files, zipSync({ 'a.txt': files[0] })),
      damage,
      (file, changes) => {
        const bytes = Uint8Array.from(file);
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        for (const reading of readChartFile('canto', bytes)) {
          expect(reading.ok ? reading.charts : reading.message).not.toHaveLength(0);
        }
      },
    ),
    { seed: seedOr(4), numRuns: 1000 },
  );
});
