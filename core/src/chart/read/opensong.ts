import { assemble } from './assemble';
import { expandTabs } from './clean';
import type { Draft } from './draft';
import { fieldNamed } from './fields';
import { chordRow } from './plain-line';
import { BLANK, type ChordRow, type Row } from './rows';
import { elementsAt, oneLine, textOf, type XmlElement } from './xml';
import { parseChord } from '../../music/chord';
import { sectionKind } from '../section-names';

type Block = { label: string; lines: string[] };

/** The dot says that these are chords, so what cannot be read stays as a mark. */
function dottedRow(text: string): ChordRow {
  const tokens =
    chordRow(text, parseChord)?.tokens ??
    [...text.matchAll(/[^\s|‖/()]+/g)].map(({ 0: word, index }) => ({
      column: index,
      text: word,
      chord: parseChord(word),
    }));
  return { kind: 'chords', text, tokens, alone: false };
}

/** The first column tells what a line is: `.` chords, `;` a comment, a space or a digit words. */
function lineRows(line: string): Row[] {
  const text = /^[.;\d ]/.test(line) ? line.slice(1) : line;
  if (line[0] === '.') return [dottedRow(text)].filter(({ tokens }) => tokens.length > 0);
  if (line[0] === ';' && text) return [{ kind: 'comment', text: text.trim() }];
  // Bars, "---" and "-!!" break slides, columns and pages.
  const words = text.replace(/\|/g, ' ').trimEnd();
  return words === '' || /^-[-!_]{2}/.test(line) ? [BLANK] : [{ kind: 'text', text: words }];
}

/** Under `[V]`, lines that start with 1, 2… are stanzas that share the chord lines. */
function blockRows({ label, lines }: Block): Row[] {
  const numbers = new Set(lines.map((line) => line.charAt(0)).filter((first) => /\d/.test(first)));
  const read = lines.map(lineRows);
  return (numbers.size > 0 ? [...numbers] : ['']).flatMap((number): Row[] => {
    const name = /\d$/.test(label) && numbers.size === 1 ? label : label + number;
    const rows = read
      .filter((_, at) => lines[at][0] === number || !numbers.has(lines[at][0]))
      .flat();
    if (!name) return rows;
    return [
      { kind: 'start', label: name, section: sectionKind(name) ?? 'part' },
      ...rows,
      { kind: 'end' },
    ];
  });
}

export function readOpenSong(song: XmlElement): Draft {
  const header = elementsAt(song).flatMap((element): Row[] => {
    const field = fieldNamed(element.name === 'alttheme' ? 'theme' : element.name);
    const isOrder = element.name === 'presentation';
    const value = field || isOrder ? oneLine(textOf(element)) : '';
    if (field) return [{ kind: 'field', field, value }];
    return value ? [{ kind: 'directive', name: 'x_order', value }] : [];
  });
  return readOpenSongLyrics(elementsAt(song, 'lyrics').map(textOf).join('\n'), header);
}

/** The text of `<lyrics>`, which is also what people copy from OpenSong's editor. */
export function readOpenSongLyrics(lyrics: string, header: Row[] = []): Draft {
  const blocks: Block[] = [{ label: '', lines: [] }];
  for (const line of lyrics.split('\n')) {
    const label = /^\[([^\]]*)\](.*)$/.exec(line.trim());
    if (label) blocks.push({ label: label[1].trim(), lines: label[2] ? [`;${label[2]}`] : [] });
    else blocks[blocks.length - 1].lines.push(expandTabs(line.trimEnd()));
  }
  return assemble([...header, ...blocks.flatMap(blockRows)]);
}
