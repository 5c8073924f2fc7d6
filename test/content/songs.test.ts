import { chordsOf } from '@salterio/core/chart/positions';
import { parseChordPro, readCharts } from '@salterio/core/chart/read-text';
import { transposeChart } from '@salterio/core/chart/transpose';
import { writeChordPro } from '@salterio/core/chart/write-chordpro';
import { keyName } from '@salterio/core/music/key';
import { SHELF_THEMES } from '@salterio/core/rules/songs';
import { foldText } from '@salterio/core/text/fold';
import { describe, expect, test } from 'vitest';

import { catalog, sungLines } from './catalog';
import { syllableRange } from './syllables';

const TWELVE = [...Array(12).keys()];
const charts = catalog.map(({ chart }) => chart);

describe('the catalog', () => {
  test.each([
    ['es', 'hymn', 35],
    ['pt', 'hymn', 15],
    ['es', 'current', 14],
    ['pt', 'current', 6],
  ])('has enough songs: %s %s', (language, category, least) => {
    const found = charts.filter(
      (chart) => chart.language === language && chart.category === category,
    );
    expect(found.length).toBeGreaterThanOrEqual(least);
  });

  test.each(Object.values(SHELF_THEMES))('fills the shelf "%s" in both languages', (theme) => {
    for (const language of ['es', 'pt']) {
      const shelf = charts.filter(
        (chart) => chart.language === language && chart.themes.includes(theme),
      );
      expect(shelf.length, language).toBeGreaterThanOrEqual(3);
    }
  });

  test('never repeats the language, title and artist from which an id derives', () => {
    const names = charts.map(({ language, title, artist }) =>
      foldText(`${language} ${title} ${artist}`),
    );
    expect(new Set(names).size).toBe(charts.length);
  });
});

describe.each(catalog)('$file', ({ file, language, text, chart }) => {
  test('parses as one song, with nothing left unread', () => {
    expect(readCharts(text)).toEqual({ ok: true, charts: [chart] });
    expect(file).toBe(`${chart.language}/${foldText(chart.title).replaceAll(' ', '-')}.cho`);
    expect(text).toContain(`{meta: language ${language}}`);
    expect(text).toContain(`{key: ${keyName(chart.key)}}`);
    expect(text).toContain(`{tempo: ${chart.tempo}}`);
    expect(text).toContain(`{time: ${chart.time}}`);
    expect(chart.themes).not.toEqual([]);
    expect(chart.directives).toEqual([]);

    const written = chart.sections.filter(({ recalled }) => !recalled);
    expect(chordsOf({ sections: written }).map((chord) => `[${chord.text}]`)).toEqual(
      text.match(/\[.*?\]/g),
    );
  });

  test('has its credits', () => {
    const ofHymns = chart.category === 'hymn' ? ['tune', 'metre', 'arranger'] : [];
    expect(Object.keys(chart.credits)).toEqual(
      expect.arrayContaining(['lyricist', 'composer', 'copyright', ...ofHymns]),
    );
    expect(chart.artist).toBe(chart.credits.lyricist);
    expect(chart.artist === 'Salterio').toBe(chart.category === 'current');
  });

  test('has the same chords on the same syllables in every stanza', () => {
    const stanzas = chart.sections.filter(({ kind }) => kind === 'verse').map(sungLines);
    expect(stanzas.length).toBeGreaterThan(1);
    const [first, ...others] = stanzas.map((lines) => lines.flat().filter(({ chord }) => chord));
    for (const other of others) {
      expect(other.map(({ chord }) => chord)).toEqual(first.map(({ chord }) => chord));
    }
    first.forEach((_, index) => {
      const words = [first, ...others].map((segments) => segments[index].lyric);
      const ranges = words.map(syllableRange);
      expect(
        Math.max(...ranges.map(({ fewest }) => fewest)),
        words.join(' | '),
      ).toBeLessThanOrEqual(Math.min(...ranges.map(({ most }) => most)));
    });
  });

  test('returns unchanged from transposing up and down', () => {
    for (const semitones of TWELVE) {
      // Through text, since a transposed chord in memory remembers where it came from.
      const raised = parseChordPro(writeChordPro(transposeChart(chart, semitones)));
      expect(writeChordPro(transposeChart(raised, -semitones))).toBe(writeChordPro(chart));
    }
  });
});
