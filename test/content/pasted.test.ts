import { lyricLines } from '@salterio/core/chart/lyrics';
import { parseChordPro } from '@salterio/core/chart/read-text';
import { expect, test } from 'vitest';

import { catalog } from './catalog';

// Each line opens a paragraph and has no chords, where the reader doubts it most.
test.each(catalog)('$file loses no line to a label, field or remark when pasted', ({ chart }) => {
  const { title, artist, language } = chart;
  const lines = lyricLines(chart);
  const pasted = parseChordPro(`${title}\n${artist}\n\nG   D7\n${lines.join('\n\n')}`);
  expect(pasted).toMatchObject({ title, artist, language });
  expect(lyricLines(pasted)).toEqual(lines);
});
