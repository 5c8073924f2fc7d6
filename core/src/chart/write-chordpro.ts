import { type Chart, CREDIT_NAMES, type Line, type Section, type Segment } from './model';
import { isPlainChordLine } from './read/chordpro';
import { applyView, type ChartView, type NameOf } from './view';
import { keyName } from '../music/key';

/** ChordPro has directives for these credits; the others are written as `{meta: name value}`. */
const STANDARD = ['subtitle', 'lyricist', 'composer', 'arranger', 'album', 'year', 'copyright'];

export const directive = (name: string, value: string) =>
  value ? `{${name}: ${value.replace(/[\r\n]+/g, ' ')}}` : `{${name}}`;

export function headerLines(chart: Chart, capo: number): string[] {
  const lines: string[] = [];
  const add = (name: string, value: string | number | null | undefined, standard = true) => {
    if (!value) return;
    lines.push(standard ? directive(name, String(value)) : directive('meta', `${name} ${value}`));
  };
  add('title', chart.title);
  add('artist', chart.artist);
  for (const name of CREDIT_NAMES) {
    const spelled = name === 'originalTitle' ? 'original_title' : name;
    add(spelled, chart.credits[name], STANDARD.includes(name));
  }
  add('key', keyName(chart.key));
  if (capo) add('capo', capo);
  else add('x_suggested_capo', chart.capo);
  add('time', chart.time);
  add('tempo', chart.tempo);
  add('language', chart.language, false);
  add('category', chart.category, false);
  for (const theme of chart.themes) add('tag', theme);
  for (const { name, value } of chart.directives) lines.push(directive(name, value));
  return lines;
}

/** A line with its chords in brackets. Signs that ChordPro would act on are escaped. */
export function writeInline(segments: Segment[], nameOf: NameOf): string {
  let text = '';
  for (const { chord, mark, lyric } of segments) {
    if (chord) text += `[${nameOf(chord)}]`;
    else if (mark) text += `[*${mark}]`;
    text += lyric.replace(/[[\\]/g, '\\$&');
  }
  return text[0] === '{' || text[0] === '#' ? `\\${text}` : text;
}

function writeLine(line: Line, index: number, lines: Line[], nameOf: NameOf): string {
  if (line.kind === 'lyrics') {
    const text = writeInline(line.segments, nameOf);
    // Empty brackets keep words that look like chords from being read back as chords.
    return !text.includes('[') && isPlainChordLine(text) ? `[]${text}` : text;
  }
  if (line.kind === 'gap') return '';
  if (line.kind === 'comment') return directive('comment', line.text);
  const start = lines[index - 1]?.kind === 'tab' ? '' : '{start_of_tab}\n';
  const end = lines[index + 1]?.kind === 'tab' ? '' : '\n{end_of_tab}';
  return start + line.text + end;
}

function sectionLines({ kind, label, lines, directives, recalled }: Section, nameOf: NameOf) {
  if (recalled) return [directive('chorus', label)];
  return [
    directive(`start_of_${kind}`, label),
    ...directives.map(({ name, value }) => directive(name, value)),
    ...lines.map((line, index) => writeLine(line, index, lines, nameOf)),
    `{end_of_${kind}}`,
  ];
}

/**
 * Without a view, the form in which songs are stored: sounding chords and a suggested capo.
 * With a capo in the view, the shapes, their key and `{capo}`, as other ChordPro programs expect.
 */
export function writeChordPro(chart: Chart, view: ChartView = {}): string {
  const { shown, nameOf } = applyView(chart, view);
  const blocks = [
    headerLines(shown, view.capo ?? 0),
    ...shown.sections.map((section) => sectionLines(section, nameOf)),
  ];
  return `${blocks.map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
