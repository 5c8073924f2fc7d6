import { instrumentalSegments } from './align';
import { hasPlainChord, scanChordLine } from './chord-line';
import type { ChordParser } from '../../music/chord';
import type { Segment } from '../model';

const BRACKETS_OR_ESCAPE = /\[([^[\]]*)\]|\\([[\\{#])/g;
const MAX_RUN_LENGTH = 120;

/** What one pair of brackets holds: a chord, a run such as `G - D`, or a mark. */
function bracketSegments(name: string, parse: ChordParser): Segment[] {
  const chord = parse(name);
  if (chord) return [{ chord, lyric: '' }];
  const run = name[0] !== '*' && name.length <= MAX_RUN_LENGTH && scanChordLine(name, parse);
  if (run) return instrumentalSegments(run);
  const mark = name.replace(/^\*/, '');
  return mark ? [{ chord: null, mark, lyric: '' }] : [];
}

/** Splits "Mi [D]brújula" at its chords. A backslash makes the next sign plain text. */
export function inlineSegments(line: string, parse: ChordParser): Segment[] {
  let last: Segment = { chord: null, lyric: '' };
  const segments = [last];
  let from = 0;
  for (let match; (match = BRACKETS_OR_ESCAPE.exec(line)); from = BRACKETS_OR_ESCAPE.lastIndex) {
    last.lyric += line.slice(from, match.index) + (match[2] ?? '');
    if (match[1] === undefined) continue;
    for (last of bracketSegments(match[1].trim(), parse)) segments.push(last);
  }
  last.lyric += line.slice(from);
  // Empty brackets at either end may have left spaces there.
  last.lyric = last.lyric.trimEnd();
  segments[0].lyric = segments[0].lyric.trimStart();
  return segments[0].lyric === '' ? segments.slice(1) : segments;
}

/** In a chat, "*G* Santo es el Se*D*ñor" sets its chords in bold. Rewrites them with brackets. */
export function unboldChords(line: string, parse: ChordParser): string {
  const bold = /\*([^*\s]{1,12})\* ?/g;
  const tokens = [...line.matchAll(bold)].map(({ 1: text }) => ({
    column: 0,
    text,
    chord: parse(text),
  }));
  const words = line.replace(bold, '');
  const areChords = tokens.every(({ chord }) => chord) && hasPlainChord(tokens);
  return areChords && /[a-zà-ÿ]{2}/i.test(words) && !words.includes(':')
    ? line.replace(bold, '[$1]')
    : line;
}

const OTHER_BRACKETS = /\(((?:[^()\s]|\([^()\s]{1,8}\)){1,16})\)|[<{]([^<>{}\s]{1,16})[>}]/g;
const SUNG_ECHO = /^(?:[a-z]|Sim$|SIM$)/;

/** Rewrites "(G)Santo" and "<G>Santo" with square brackets. */
export function squareBrackets(line: string, parse: ChordParser): string {
  return line.replace(OTHER_BRACKETS, (whole, round?: string, other?: string, at: number = 0) => {
    const name = round ?? other ?? '';
    const touchesWord = /[A-Za-zÀ-ÿ]/.test(line.charAt(at + whole.length));
    // Alone at the end, it is a title's key.
    const isAside = SUNG_ECHO.test(name) || (line.indexOf('(') === at && line.endsWith(whole));
    return parse(name) && (touchesWord || !isAside) ? `[${name}]` : whole;
  });
}
