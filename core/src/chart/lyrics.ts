import type { Line, Section, Segment } from './model';

export const hasWords = (segments: Segment[]) => segments.some(({ lyric }) => lyric.trim() !== '');

/** A line's words alone, without the padding that makes room for chords: "pa___rar" is "parar". */
export function lineLyrics(line: Line): string {
  if (line.kind !== 'lyrics') return '';
  let text = '';
  for (const { lyric } of line.segments) text += lyric;
  return text.replace(/_+/g, '').replace(/\s+/g, ' ').trim();
}

/** Every sung line, in order. */
export function lyricLines({ sections }: { sections: Section[] }): string[] {
  return sections.flatMap(({ lines }) => lines.map(lineLyrics).filter(Boolean));
}
