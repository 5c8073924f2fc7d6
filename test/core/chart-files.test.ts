import { readChartFile, readingSteps } from '@salterio/core/chart/read-file';
import { parseChordPro, readCharts } from '@salterio/core/chart/read-text';
import { writeChordPro } from '@salterio/core/chart/write-chordpro';
import { writeChartText, writeEditableText } from '@salterio/core/chart/write-text';
import { NOTATIONS } from '@salterio/core/music/notation';
import * as limits from '@salterio/core/rules/chart';
import { strToU8, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { chordNames, read, summary } from './chart-support';
import expected from '../fixtures/charts/expected.json';
import layouts from '../fixtures/charts/layouts/expected.json';

const sample = (name: string) => readFileSync(`${import.meta.dirname}/../fixtures/charts/${name}`);
const chartsIn = (name: string, bytes: Uint8Array = sample(name)) =>
  readChartFile(name, bytes).flatMap((reading) => (reading.ok ? reading.charts : []));
const outcomes = (name: string, bytes: Uint8Array) =>
  readChartFile(name, bytes).map((reading) => (reading.ok ? 'ok' : reading.cause));

describe.each(Object.entries(expected))('%s', (name, songs) => {
  test('reads as its author meant it', () => {
    expect(
      chartsIn(name)
        .map(summary)
        .map(({ title, artist, key, capo, labels, chords, sung }) => ({
          title,
          artist,
          soundingKey: key,
          capo,
          sections: labels,
          chords: chords.split(' '),
          firstSungLine: sung[0],
        })),
    ).toEqual(songs);
  });

  test('has the language of its words', () => {
    expect(chartsIn(name).map(({ language }) => language)).toEqual(name.match(/\b(es|pt)\b/g));
  });

  test('survives being stored, shared and edited', () => {
    for (const chart of chartsIn(name)) {
      const stored = writeChordPro(chart);
      const { labels, ...music } = summary(chart);
      expect(writeChordPro(parseChordPro(stored))).toBe(stored);
      expect(writeChordPro(read(writeChordPro(chart, { capo: chart.capo })))).toBe(stored);
      expect(summary(read(writeChartText(chart, { capo: chart.capo })))).toMatchObject(music);
      expect(summary(read(writeEditableText(chart)))).toMatchObject(music);
    }
  });

  test.each(NOTATIONS)('sounds the same after an export in %s', (notation) => {
    for (const chart of chartsIn(name)) {
      for (const write of [writeChordPro, writeChartText]) {
        const again = read(write(chart, { notation, capo: 3 }));
        expect(chordNames(again, { notation: 'letters' })).toBe(
          chordNames(chart, { notation: 'letters' }),
        );
      }
    }
  });
});

test.each(Object.entries(layouts))('%s is read to its last line', (name, song) => {
  const [chart] = chartsIn(name, sample(`layouts/${name}`));
  expect(summary(chart)).toMatchObject(song);
  expect(summary(parseChordPro(writeChordPro(chart)))).toMatchObject(song);
  const { labels, ...music } = song;
  expect(summary(read(writeEditableText(chart)))).toMatchObject(music);
});

test('the editor keeps a recalled chorus as one line', () => {
  const text = writeEditableText(read('{soc: Coro}\n[G]uno\n{eoc}\n[C]dos\n{chorus}'));
  expect(summary(read(text.replace('uno', 'tres'))).lyrics).toEqual(['tres', 'dos', 'tres']);
});

test('a song without a title takes the name of its file', () => {
  expect(chartsIn('cantos/Luz_del_alba.txt', strToU8('G   D\nLuz del alba'))[0].title).toBe(
    'Luz del alba',
  );
});

describe('a zip', () => {
  test('gives each song, names each bad file and skips what systems leave behind', () => {
    const zip = zipSync({
      'coros/uno.txt': sample('05-es-solfege-title.txt'),
      'coros/.DS_Store': new Uint8Array(9),
      '__MACOSX/coros/._uno.txt': new Uint8Array(9),
      'foto.png': Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10, 0, 0, 0, 13),
      'largo.txt': new Uint8Array(limits.MAX_CHART_BYTES + 1).fill(97),
      'otro.zip': zipSync({ 'a.txt': strToU8('a') }),
    });
    expect(
      readChartFile('a.zip', zip).map((entry) => [entry.file, entry.ok || entry.cause]),
    ).toEqual([
      ['a.zip/coros/uno.txt', true],
      ['a.zip/foto.png', 'binary'],
      ['a.zip/largo.txt', 'tooLarge'],
      ['a.zip/otro.zip', 'nestedZip'],
    ]);
  });

  test('is refused by the sizes that it lists, before anything is unpacked', () => {
    const zip = Buffer.from(zipSync({ 'a.txt': randomBytes(100_000) }));
    zip.writeUInt32LE(limits.MAX_ZIP_UNPACKED_BYTES + 1, zip.indexOf('PK\x01\x02') + 24);
    expect(outcomes('a.zip', zip)).toEqual(['zipTooLarge']);
  });

  test('is refused with too many files', () => {
    const files = Array.from({ length: limits.MAX_ZIP_ENTRIES + 1 }, (_, n) => [
      `${n}.txt`,
      new Uint8Array(),
    ]);
    expect(outcomes('a.zip', zipSync(Object.fromEntries(files), { level: 0 }))).toEqual([
      'zipTooManyFiles',
    ]);
  });

  test('is unpacked only as far as it is read, so damage spares the songs before it', () => {
    const song = strToU8(`[G]uno\n${'# nota\n'.repeat(limits.MAX_CHART_BYTES / 10)}`);
    const zip = Buffer.from(
      zipSync({ '1.cho': song, '2.cho': song, '3.cho': song, '4.cho': song }),
    );
    const steps = readingSteps('a.zip', zip);
    expect(steps.next().value).toMatchObject({ reading: { ok: true }, share: 0.25 });

    const third = zip.indexOf('3.cho') + '3.cho'.length;
    zip.fill(0xff, third, third + 8);
    expect([...steps]).toMatchObject([
      { reading: { file: 'a.zip/2.cho', ok: true }, share: 0.5 },
      { reading: { file: 'a.zip', cause: 'badZip' }, share: 1 },
    ]);
  });

  test('is refused when cut short', () => {
    expect(outcomes('a.zip', zipSync({ 'a.txt': strToU8('[G]uno') }).slice(0, 40))).toEqual([
      'badZip',
    ]);
  });
});

test.each([
  ['empty', strToU8(' \n\n')],
  ['empty', new Uint8Array()],
  ['tooLarge', new Uint8Array(limits.MAX_CHART_BYTES + 1).fill(97)],
  ['zipTooLarge', Buffer.concat([zipSync({}), Buffer.alloc(limits.MAX_ZIP_BYTES)])],
  ['binary', strToU8('%PDF-1.7\n1 0 obj')],
  ['binary', Uint8Array.from({ length: 4000 }, (_, index) => (index * 7919) % 256)],
  ['binary', zipSync({ '[Content_Types].xml': strToU8('<Types/>') })],
  ['badXml', strToU8('<?xml version="1.0"?><song><title>Luz</song>')],
  ['badXml', strToU8('<?xml version="1.0"?><!DOCTYPE s [<!ENTITY a "b">]><song>&a;</song>')],
  ['badXml', strToU8(`<song>${'<a>'.repeat(20_000)}${'</a>'.repeat(20_000)}</song>`)],
  ['unknownFormat', strToU8('<?xml version="1.0"?><score-partwise/>')],
  ['unknownFormat', strToU8('{\\rtf1\\ansi Luz}')],
  ['unknownFormat', strToU8('<!DOCTYPE html><html></html>')],
])('refuses a file as %s (%#)', (cause, bytes) => {
  expect(outcomes('canto', bytes)).toEqual([cause]);
});

test('refuses too many songs in one text', () => {
  const text = '{t: a}\n{ns}\n'.repeat(limits.MAX_SONGS_PER_FILE + 1);
  expect(readCharts(text)).toMatchObject({ cause: 'tooManySongs' });
});
