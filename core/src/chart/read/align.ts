import type { Token } from './chord-line';
import type { Segment } from '../model';

const segmentOf = ({ chord, text }: Token, lyric: string): Segment =>
  chord ? { chord, lyric } : { chord, mark: text.replace(/\[/g, '(').replace(/\]/g, ')'), lyric };

/** Chords that are played with no words. */
export const instrumentalSegments = (tokens: Token[]) =>
  tokens.map((token, index) => segmentOf(token, index === tokens.length - 1 ? '' : ' '));

/** Over words, these would only push the syllables apart. */
const LAYOUT_SIGN = /^[|‖/()]$/;

/** Puts each chord on the letter under it. */
export function alignSegments(line: Token[], words: string): Segment[] {
  const tokens = line.filter(({ chord, text }) => chord || !LAYOUT_SIGN.test(text));
  const indent = words.length - words.trimStart().length;
  // A chord that overhangs the first word of an indented line belongs to that word.
  const columns = tokens.map(({ column, text }) =>
    column + text.length >= indent ? Math.max(column, indent) : column,
  );

  const segments: Segment[] = [];
  const slice = (from: number, to: number | undefined) =>
    to !== undefined && to > words.length ? `${words.slice(from)} ` : words.slice(from, to);
  if (columns[0] > indent) segments.push({ chord: null, lyric: slice(indent, columns[0]) });

  tokens.forEach((token, index) => {
    let lyric = slice(columns[index], columns[index + 1]);
    // Padding that only makes room for this chord's name is no part of the words.
    const isPadded = index < tokens.length - 1 && lyric.length === token.text.length + 1;
    if (isPadded) lyric = lyric.replace(/_+$/, '');
    if (isPadded || lyric.trim() === '') lyric = lyric.replace(/ +$/, ' ');
    if (columns[index] < indent) lyric = ` ${lyric.trimStart()}`;
    segments.push(segmentOf(token, lyric));
  });
  return segments;
}
