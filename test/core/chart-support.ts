import { hasWords, lyricLines } from '@salterio/core/chart/lyrics';
import type { Chart } from '@salterio/core/chart/model';
import { chordsOf } from '@salterio/core/chart/positions';
import { readCharts } from '@salterio/core/chart/read-text';
import { applyView, type ChartView } from '@salterio/core/chart/view';
import { writeInline } from '@salterio/core/chart/write-chordpro';
import { keyName } from '@salterio/core/music/key';

export function read(text: string) {
  const reading = readCharts(text);
  if (!reading.ok) throw new Error(reading.message);
  return reading.charts[0];
}

export function chordNames(chart: Chart, view: ChartView = {}) {
  const { shown, nameOf } = applyView(chart, view);
  return chordsOf(shown).map(nameOf).join(' ');
}

/** A chart as its file has it: the shapes under its own capo. */
export function summary(chart: Chart) {
  const { shown, nameOf } = applyView(chart, { capo: chart.capo });
  return {
    title: chart.title,
    artist: chart.artist,
    key: keyName(chart.key),
    capo: chart.capo,
    tempo: chart.tempo,
    time: chart.time,
    language: chart.language,
    credits: chart.credits,
    labels: chart.sections.map(({ label }) => label).filter(Boolean),
    kinds: chart.sections.map(({ kind }) => kind).join(' '),
    chords: chordNames(chart, { capo: chart.capo }),
    lyrics: lyricLines(chart),
    sung: shown.sections
      .flatMap(({ lines }) => lines)
      .flatMap((line) =>
        line.kind === 'lyrics' && hasWords(line.segments) ? writeInline(line.segments, nameOf) : [],
      ),
  };
}
