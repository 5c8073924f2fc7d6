import { hasPlainChord } from './chord-line';
import { expandTabs, startsMessage } from './clean';
import { readClutter } from './clutter';
import { fieldNamed } from './fields';
import { inlineSegments } from './inline';
import { chordRow, fieldRows, labelRows, MAX_LAID_OUT_LINE, plainRows } from './plain-line';
import { BLANK, type Row } from './rows';
import { type ChordParser, parseChord } from '../../music/chord';
import { type Directive, SECTION_KINDS } from '../model';
import { exactSectionKind, sectionKind } from '../section-names';

const ABBREVIATED: Record<string, string> = {
  c: 'chorus',
  v: 'verse',
  b: 'bridge',
  t: 'tab',
  g: 'grid',
  p: 'part',
};
const COMMENT = /^(?:c|ci|cb|comment|comment_italic|comment_box|highlight|guitar_comment|gc)$/;
/** Blocks whose lines are kept letter for letter. */
const VERBATIM = /^(?:tab|abc|ly|svg|textblock)$/;

/** Reads `{name: value}` from a trimmed line, with `{soc}` and `{meta: …}` spelled out. */
export function readDirective(line: string): Directive | null {
  if (line[0] !== '{' || line[line.length - 1] !== '}') return null;
  const body = line.slice(1, -1).trim();
  const match = /^(?:meta[:\s]+)?([A-Za-zÀ-ÿ][\wÀ-ÿ.-]*)(?:\s*:|\s|$)/i.exec(body);
  if (!match) return null;
  const value = body.slice(match[0].length).trim();
  const name = match[1].toLowerCase();
  // "{Coro}" is a label in braces.
  if (name !== 'chorus' && name !== 'tag' && exactSectionKind(name)) return null;
  if (!/^[se]o[cvbtgp]$/.test(name)) return { name, value };
  return { name: `${name[0] === 's' ? 'start' : 'end'}_of_${ABBREVIATED[name[2]]}`, value };
}

const labelOf = (value: string) => /^label=(["'])(.*?)\1/.exec(value)?.[2] ?? value;

/** Older files name their sections and their capo in comments. */
function commentRows(text: string, parse: ChordParser): Row[] | null {
  if (text.length > MAX_LAID_OUT_LINE) return null;
  const fields = fieldRows(text);
  if (fields?.every(({ kind }) => kind !== 'text')) return fields;
  return readClutter(text) ? null : labelRows(text, parse);
}

function directiveRows({ name, value }: Directive, inBlock: boolean, parse: ChordParser): Row[] {
  if (name === 'chorus') return [{ kind: 'recall', label: labelOf(value) }];
  if (COMMENT.test(name)) {
    if (!value) return [];
    return (inBlock ? null : commentRows(value, parse)) ?? [{ kind: 'comment', text: value }];
  }
  // OnSong's short form. Outside braces, "A:" is no field.
  const field = fieldNamed(name === 'a' ? 'artist' : name);
  if (field) return [{ kind: 'field', field, value }];
  return [{ kind: 'directive', name, value }];
}

export const isPlainChordLine = (line: string) =>
  hasPlainChord(chordRow(expandTabs(line), parseChord)?.tokens ?? []);

/** Whether the sections of a ChordPro file hold chords over lyrics instead of chords in brackets. */
function laysChordsOver(lines: string[]): boolean {
  if (lines.some((line) => /[[\\]/.test(line))) return false;
  return lines.some(isPlainChordLine);
}

/** One song's lines as rows. Inside `{start_of_…}` a line means what it says; outside, it is judged. */
export function readRows(lines: string[], parse: ChordParser): Row[] {
  const rows: Row[] = [];
  const isChordPro = lines.some((line) => readDirective(line.trim()));
  const chordsOver = isChordPro && laysChordsOver(lines.filter((line) => line[0] !== '{'));
  /** The open block, and the section around it when it is a tab or a grid. */
  let block = '';
  let outer = '';

  for (const raw of lines) {
    const line = raw.trim();
    const directive = readDirective(line);
    if (directive?.name.startsWith('end_of_')) {
      if (!outer) rows.push({ kind: 'end' });
      [block, outer] = [outer, ''];
    } else if (block && VERBATIM.test(block)) {
      rows.push({ kind: 'tab', text: expandTabs(raw) });
    } else if (directive?.name.startsWith('start_of_')) {
      const name = directive.name.slice('start_of_'.length);
      const label = labelOf(directive.value);
      const isInset = name === 'grid' || VERBATIM.test(name);
      [block, outer] = [name, isInset ? outer || block : ''];
      const named = SECTION_KINDS.find((kind) => kind === name);
      const section = named ?? sectionKind(label) ?? sectionKind(name) ?? 'part';
      if (!outer) rows.push({ kind: 'start', label, section });
    } else if (directive) {
      const opened = rows.at(-1);
      const namesBlock = opened?.kind === 'start' && !opened.label && COMMENT.test(directive.name);
      if (namesBlock && exactSectionKind(directive.value)) {
        opened.label = directive.value.replace(/\s?:$/, '');
      } else rows.push(...directiveRows(directive, block !== '', parse));
    } else if (line === '') {
      rows.push(BLANK);
    } else if (line[0] === '#' && (isChordPro || !/^#{1,4} .*[^#]$/.test(line))) {
      continue;
    } else if (!block) {
      // Each message of a chat is a paragraph, so a reply does not run on from the last stanza.
      if (rows.at(-1)?.kind === 'text' && startsMessage(raw)) rows.push(BLANK);
      rows.push(...plainRows(raw, parse));
    } else if (block === 'grid' || chordsOver) {
      const text = expandTabs(raw);
      const chords = chordRow(text, parse);
      rows.push(
        chords ? { ...chords, alone: chords.alone || block === 'grid' } : { kind: 'text', text },
      );
    } else {
      rows.push({ kind: 'inline', segments: inlineSegments(line, parse) });
    }
  }
  return rows;
}
