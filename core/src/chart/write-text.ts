import { hasWords } from './lyrics';
import type { Chart, Line, Section, Segment } from './model';
import { alignSegments, instrumentalSegments } from './read/align';
import { isTablature } from './read/clutter';
import { plainRows } from './read/plain-line';
import { DEFAULT_LABELS } from './section-names';
import { applyView, type ChartView, type NameOf } from './view';
import { directive, headerLines, writeInline } from './write-chordpro';
import { type ChordParser, parseChord } from '../music/chord';
import { keyName, transposeKey } from '../music/key';
import { numberChordParser } from '../music/notation';

const HEADINGS = {
  es: {
    title: 'Título',
    artist: 'Artista',
    key: 'Tono',
    shapes: 'formas de',
    capo: 'Capo',
    time: 'Compás',
    lyricist: 'Letra',
    translator: 'Traducción',
    composer: 'Compositor',
    copyright: 'Derechos',
  },
  pt: {
    title: 'Título',
    artist: 'Artista',
    key: 'Tom',
    shapes: 'forma dos acordes no tom de',
    capo: 'Capotraste',
    time: 'Compasso',
    lyricist: 'Letra',
    translator: 'Tradução',
    composer: 'Compositor',
    copyright: 'Direitos',
  },
};

type Pen = { nameOf: NameOf; parse: ChordParser; keepsDirectives: boolean };

/** A line as two: the chords, and under them the words, padded where a name needs the room. */
function layOut(segments: Segment[], nameOf: NameOf): string[] {
  let chords = '';
  let words = '';
  const lastSung = segments.findLastIndex(({ lyric }) => lyric.trim() !== '');
  segments.forEach(({ chord, mark, lyric }, index) => {
    const name = chord ? nameOf(chord) : mark;
    if (name) chords = `${chords.padEnd(words.length)}${name} `;
    words += lyric;
    if (index < lastSung) words = words.padEnd(chords.length, lyric.endsWith(' ') ? ' ' : '_');
  });
  return [chords.trimEnd(), words.trimEnd()].filter(Boolean);
}

function readBack(lines: string[], parse: ChordParser): Segment[] {
  const [first, second, ...others] = lines.flatMap((line) => plainRows(line, parse));
  if (!first || others.length > 0) return [];
  if (first.kind === 'text' && !second) return [{ chord: null, lyric: first.text }];
  if (first.kind === 'inline' && !second) return first.segments;
  if (first.kind !== 'chords') return [];
  if (!second) return instrumentalSegments(first.tokens);
  return second.kind === 'text' && !first.alone ? alignSegments(first.tokens, second.text) : [];
}

/** Chords over words, unless that would read back as something else: then chords in brackets. */
function sungLines(segments: Segment[], next: Line | undefined, { nameOf, parse }: Pen): string[] {
  const lines = layOut(segments, nameOf);
  const inline = writeInline(segments, nameOf);
  const isPlain = (parts: Segment[]) => parts.every(({ chord, mark }) => !chord && !mark);
  const joinsNext = !hasWords(segments) && next?.kind === 'lyrics' && isPlain(next.segments);
  const survives = (written: string[]) => writeInline(readBack(written, parse), nameOf) === inline;
  if (!joinsNext && survives(lines)) return lines;
  // Empty brackets tell the reader that "Coro" or "Mi sol" is sung.
  return [survives([inline]) ? inline : `[]${inline}`];
}

function writeLine(line: Line, next: Line | undefined, pen: Pen): string[] {
  if (line.kind === 'lyrics') return sungLines(line.segments, next, pen);
  if (line.kind === 'gap') return [''];
  if (line.kind === 'tab') {
    return isTablature(line.text) ? [line.text] : ['{start_of_tab}', line.text, '{end_of_tab}'];
  }
  const readsAsComment = plainRows(line.text, pen.parse)[0]?.kind === 'comment';
  return [readsAsComment ? line.text : directive('c', line.text)];
}

function bodyBlocks({ sections, language }: Chart, pen: Pen): string[][] {
  const isBare = ({ label, lines, kind }: Section) =>
    !label && kind === 'verse' && lines.every((line) => line.kind !== 'gap');
  const needsLabels = sections.some(
    (section) =>
      (section.kind === 'verse' && !isBare(section)) ||
      (pen.keepsDirectives && section.directives.length > 0),
  );

  return sections.map((section) => {
    const { kind, label, lines, directives } = section;
    if (section.recalled && pen.keepsDirectives) return [directive('chorus', label)];
    // OpenSong's "C" and "B2" would read as chords.
    const name = parseChord(label)
      ? `${DEFAULT_LABELS[language][kind]} ${label.slice(1)}`.trim()
      : label;
    return [
      ...(isBare(section) && !needsLabels ? [] : [`[${name || DEFAULT_LABELS[language][kind]}]`]),
      ...(pen.keepsDirectives ? directives.map((kept) => directive(kept.name, kept.value)) : []),
      ...lines.flatMap((line, index) => writeLine(line, lines[index + 1], pen)),
    ];
  });
}

function headingBlocks(shown: Chart, { capo = 0, notation }: ChartView): string[][] {
  const words = HEADINGS[shown.language];
  const stated = (name: string, value?: string | number | null) =>
    value ? [`${name}: ${value}`] : [];
  const key = keyName(transposeKey(shown.key, capo), notation);
  const names = [shown.title, shown.artist];
  const readsBare = names.every(
    (name) =>
      /^[\wÀ-ÿ¡¿][^:()|–—-]*$/.test(name) && plainRows(name, parseChord)[0]?.kind === 'text',
  );
  return [
    readsBare
      ? names
      : [...stated(words.title, shown.title), ...stated(words.artist, shown.artist)],
    [
      ...stated(words.key, capo ? `${key} (${words.shapes} ${keyName(shown.key, notation)})` : key),
      ...stated(words.capo, capo),
      ...stated('Tempo', shown.tempo),
      ...stated(words.time, shown.time),
      ...(['lyricist', 'translator', 'composer', 'copyright'] as const).flatMap((credit) =>
        stated(words[credit], shown.credits[credit]),
      ),
      ...shown.directives.flatMap(({ name, value }) =>
        name === 'comment' ? directive('c', value) : [],
      ),
    ],
  ];
}

function joinBlocks(blocks: string[][]): string {
  const texts = blocks.filter((lines) => lines.length > 0).map((lines) => lines.join('\n'));
  return `${texts.join('\n\n')}\n`;
}

/** Chords over lyrics, for people to read and to paste elsewhere. */
export function writeChartText(chart: Chart, view: ChartView = {}): string {
  const { shown, nameOf } = applyView(chart, view);
  const parse = view.notation === 'nashville' ? numberChordParser(shown.key) : parseChord;
  const body = bodyBlocks(shown, { nameOf, parse, keepsDirectives: false });
  return joinBlocks([...headingBlocks(shown, view), ...body]);
}

/** Chords over lyrics for the editor. Directives carry the rest, so that saving loses nothing. */
export function writeEditableText(chart: Chart): string {
  const pen: Pen = { nameOf: ({ text }) => text, parse: parseChord, keepsDirectives: true };
  return joinBlocks([headerLines(chart, 0), ...bodyBlocks(chart, pen)]);
}
