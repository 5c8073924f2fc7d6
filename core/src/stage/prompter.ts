import type { Stop } from './stops';
import { lineLyrics } from '../chart/lyrics';
import type { Chart, Segment } from '../chart/model';

/** The line being sung, cut around the current chord's words, and the lines that come next. */
export type Prompt = { sung: string; singing: string; ahead: string; nextLines: string[] };

const wordsOf = (segments: Segment[]) =>
  segments
    .map(({ lyric }) => lyric)
    .join('')
    .replace(/_+/g, '')
    .replace(/\s+/g, ' ');

/** No stop ever lands on a line without chords, so those all show ahead, with one line more. */
function linesAfter({ sections }: Chart, stop: Stop): string[] {
  const texts: string[] = [];
  for (const line of sections[stop.sectionIndex].lines.slice(stop.lineIndex + 1)) {
    const text = lineLyrics(line);
    if (line.kind !== 'lyrics' || !text) continue;
    texts.push(text);
    if (line.segments.some(({ chord }) => chord)) return texts;
  }
  const opening = sections[stop.sectionIndex + 1]?.lines.find(lineLyrics);
  return opening ? [...texts, lineLyrics(opening)] : texts;
}

export function promptAt(chart: Chart, stop: Stop): Prompt {
  const line = chart.sections[stop.sectionIndex].lines[stop.lineIndex];
  const segments = line?.kind === 'lyrics' ? line.segments : [];
  const end = stop.chord ? stop.segmentIndex + 1 : 0;
  return {
    sung: wordsOf(segments.slice(0, stop.segmentIndex)),
    singing: wordsOf(segments.slice(stop.segmentIndex, end)),
    ahead: wordsOf(segments.slice(end)),
    nextLines: linesAfter(chart, stop),
  };
}
