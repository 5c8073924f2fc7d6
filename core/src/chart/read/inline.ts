import { parseChord } from '../../music/chord';
import type { Segment } from '../model';

const BRACKETS_OR_ESCAPE = /\[([^[\]]*)\]|\\([[\\{#])/g;

/** Splits "Mi [D]brújula" at its chords. A backslash makes the next sign plain text. */
export function inlineSegments(line: string): Segment[] {
  let last: Segment = { chord: null, lyric: '' };
  const segments = [last];
  let from = 0;
  for (let match; (match = BRACKETS_OR_ESCAPE.exec(line)); from = BRACKETS_OR_ESCAPE.lastIndex) {
    last.lyric += line.slice(from, match.index) + (match[2] ?? '');
    const name = match[1]?.trim();
    if (!name || name === '*') continue;
    const chord = parseChord(name);
    last = chord ? { chord, lyric: '' } : { chord, mark: name.replace(/^\*/, ''), lyric: '' };
    segments.push(last);
  }
  last.lyric += line.slice(from);
  return segments[0].lyric === '' ? segments.slice(1) : segments;
}
