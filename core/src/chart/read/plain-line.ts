import { instrumentalSegments } from './align';
import { hasPlainChord, isSpread, scanChordLine } from './chord-line';
import { expandTabs, stripMarkup } from './clean';
import { isTablature, readClutter } from './clutter';
import { readFieldLine } from './field-line';
import { inlineSegments, squareBrackets, unboldChords } from './inline';
import { isRepeatSign, readLabelLine } from './label-line';
import { BLANK, type ChordRow, type Row } from './rows';
import type { ChordParser } from '../../music/chord';
import { parseKey } from '../../music/key';
import { hasWords } from '../lyrics';
import { sectionKind } from '../section-names';

/** A longer line is prose. Not guessing at it keeps the time linear in a file's size. */
export const MAX_LAID_OUT_LINE = 240;

export function chordRow(text: string, parse: ChordParser): ChordRow | null {
  const tokens = text.length <= MAX_LAID_OUT_LINE && scanChordLine(text, parse);
  if (!tokens) return null;
  // Cifra Club puts a passage between two sung lines in parentheses.
  const isPassage =
    tokens.length > 3 &&
    tokens[0].text === '(' &&
    tokens.findIndex((token) => token.text === ')') > tokens.findLastIndex(({ chord }) => chord);
  const isGrid = text.includes('|') && !/\S {3,}\S/.test(text);
  return { kind: 'chords', text, tokens, alone: isPassage || isGrid };
}

/** "Santo es el Señor    G  D" or "Santo (G - D)": the chords typed after the words. */
function chordsAfterWords(line: string, parse: ChordParser): Row | null {
  const run = line.endsWith(')') ? / \(([^()]+[ ,-][^()]+)\)$/.exec(line) : null;
  const gap = run?.index ?? line.indexOf('  ');
  const tokens = gap > 0 && scanChordLine(run?.[1] ?? line.slice(gap), parse);
  if (!tokens || !hasPlainChord(tokens) || !(tokens[0].chord || tokens[0].text === '('))
    return null;
  const words = { chord: null, lyric: line.slice(0, gap + 1) };
  return { kind: 'inline', segments: [words, ...instrumentalSegments(tokens)] };
}

/** A line of the song itself: chords, words or both. */
function musicRow(text: string, parse: ChordParser): Row {
  const line = text.trim();
  if (isRepeatSign(line)) return { kind: 'comment', text: line };
  const chords = line.includes('[') ? null : chordRow(text, parse);
  if (chords) return chords;
  // Planning Center's notes for the band.
  if (/^\{[A-Za-z]+ [^{}[]+\}$/.test(line)) return { kind: 'comment', text: line.slice(1, -1) };

  const squared = /[(<{]/.test(line) && !line.includes('[') ? squareBrackets(line, parse) : line;
  if (!/\[.*\]|\\[[\\{#]/.test(squared))
    return chordsAfterWords(line, parse) ?? { kind: 'text', text };

  const segments = inlineSegments(squared, parse);
  const isSigns = segments.every(({ lyric }) => !/[A-WYZa-wyzÀ-ÿ]/.test(lyric));
  // "[G]     [D]" stands over the next line, and "| [G] | [D] | x2" has no words either.
  if (isSigns && !line.includes('[*') && (isSpread(line) || hasWords(segments))) {
    const unbracketed = chordRow(text.replace(/\[([^[\]]*)\]/g, '$1  '), parse);
    if (unbracketed) return { ...unbracketed, alone: hasWords(segments) };
  }
  return { kind: 'inline', segments };
}

/** "Intro: RE, SOL y luego LA" */
const AND_THEN = / (?:(?:y|e|luego|despu[eé]s|depois) )+/g;

export function labelRows(text: string, parse: ChordParser): Row[] | null {
  const read = readLabelLine(text.trim(), parse);
  if (!read) return null;
  const { label, section, remark, rest } = read;
  const rows: Row[] = [{ kind: 'label', label, section, text }];
  if (remark) rows.push({ kind: 'comment', text: remark });
  if (!rest) return rows;

  // The rest keeps its columns, for a chord line that may stand above it.
  const row = musicRow(rest.padStart(text.length), parse);
  const isRemark = section === 'intro' || section === 'interlude' || /^\(.*\)$/.test(rest);
  if (row.kind === 'text' && isRemark) {
    const listed = chordRow(rest.replace(AND_THEN, ' '), parse);
    return [...rows, listed ? { ...listed, alone: true } : { kind: 'comment', text: rest }];
  }
  return [...rows, row.kind === 'chords' ? { ...row, alone: true } : row];
}

export function fieldRows(line: string): Row[] | null {
  const read = readFieldLine(line.trimStart());
  if (!read) return null;
  // Beside a tempo, as in "Bm - 128 bpm", a key needs no name.
  const mayBeKey =
    read.fields.every(({ field }) => field === 'tempo' || field === 'time') && /bpm/i.test(line);
  const otherRows = (text: string): Row[] =>
    mayBeKey && parseKey(text)
      ? [{ kind: 'field', field: 'key', value: text }]
      : (readClutter(text) ?? [{ kind: 'text', text }]);
  return [
    ...read.others.flatMap(otherRows),
    ...read.fields.map((field): Row => ({
      kind: 'field',
      text: read.others.length ? undefined : line,
      ...field,
    })),
  ];
}

/** Judges a line that no ChordPro directive explains. */
export function plainRows(raw: string, parse: ChordParser): Row[] {
  if (raw.length > MAX_LAID_OUT_LINE) {
    return [{ kind: 'inline', segments: inlineSegments(raw.trim(), parse) }];
  }
  const text = expandTabs(
    stripMarkup(raw.includes('*') ? unboldChords(raw, parse) : raw),
  ).trimEnd();
  const line = text.trimStart();
  if (line === '') return [BLANK];
  if (isTablature(line)) return [{ kind: 'tab', text: line }];
  // "[Refrão - Tom D]" names a section, whatever else it says.
  const isLabel = /^\[[^[\]]{4,}\]$/.test(line) && sectionKind(line) !== null;
  const fields = isLabel ? null : fieldRows(text);
  return fields ?? readClutter(line) ?? labelRows(text, parse) ?? [musicRow(text, parse)];
}
