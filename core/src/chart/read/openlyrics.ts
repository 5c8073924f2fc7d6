import { assemble } from './assemble';
import type { Draft } from './draft';
import { fieldNamed } from './fields';
import { inlineSegments } from './inline';
import type { Row } from './rows';
import { elementsAt, oneLine, textOf, type XmlElement, type XmlNode } from './xml';
import { parseChord } from '../../music/chord';
import { sectionKind } from '../section-names';

/** Version 0.9 names a chord's structure; those not listed here already read as suffixes. */
const STRUCTURES = new Map(
  Object.entries({
    power: '5',
    maj: '',
    min: 'm',
    dom7: '7',
    min7: 'm7',
    halfdim7: 'm7(b5)',
    minmaj7: 'm(maj7)',
    augmaj7: 'maj7(#5)',
    maj6: '6',
    maj6b: '(b6)',
    min6: 'm6',
    min6b: 'm(b6)',
    dom9: '7(9)',
    dom9b: '7(b9)',
    min9: 'm7(9)',
    minmaj9: 'm(maj9)',
    halfdim9: 'm7(b5/9)',
  }),
);

function chordText({ name, root, structure = '', bass }: XmlElement['attributes']): string {
  const text =
    (name ?? root ?? '') + (STRUCTURES.get(structure) ?? structure) + (bass ? `/${bass}` : '');
  return oneLine(text).replace(/[[\]]/g, '');
}

/** Older versions of OpenLP export the chords that were typed in brackets as plain text. */
const escapeWords = (text: string) =>
  text.replace(/\[(?=([^[\]]*)\])|[[\\]/g, (sign, name = '') =>
    parseChord(name) ? sign : `\\${sign}`,
  );

/** Rewrites `<lines>` with chords in brackets. Without any `<br/>`, the file's own lines count. */
function linesRows(lines: XmlElement): Row[] {
  const comments: Row[] = [];
  const hasBreaks = (node: XmlNode): boolean =>
    typeof node !== 'string' && (/^(?:br|line)$/.test(node.name) || node.children.some(hasBreaks));
  const spaces = hasBreaks(lines) ? /\s+/g : /[ \t]+/g;

  const write = (node: XmlNode): string => {
    if (typeof node === 'string') return escapeWords(node.replace(spaces, ' '));
    if (node.name === 'comment') {
      const text = oneLine(textOf(node));
      if (text) comments.push({ kind: 'comment', text });
      return '';
    }
    const inner = node.children.map(write).join('');
    if (node.name === 'chord') return `[${chordText(node.attributes)}]${inner}`;
    return node.name === 'br' || node.name === 'line' ? `${inner}\n` : inner;
  };
  const sung = write(lines)
    .split('\n')
    .map((line): Row => ({ kind: 'inline', segments: inlineSegments(line, parseChord) }));
  return [...comments, ...sung];
}

function verseRows(verse: XmlElement): Row[] {
  const label = oneLine(verse.attributes.name);
  return [
    { kind: 'start', label, section: sectionKind(label) ?? 'part' },
    ...elementsAt(verse, 'lines').flatMap(linesRows),
    { kind: 'end' },
  ];
}

function propertyRows(element: XmlElement): Row[] {
  const { name, attributes } = element;
  if (/^(?:titles|authors|themes|songbooks|comments)$/.test(name)) {
    return elementsAt(element).flatMap(propertyRows);
  }
  if (name === 'songbook') {
    const value = oneLine(`${attributes.name ?? ''} ${attributes.entry ?? ''}`);
    return [{ kind: 'field', field: 'source', value }];
  }
  const value = oneLine(textOf(element));
  if (!value) return [];
  if (name === 'comment') return [{ kind: 'comment', text: value }];
  if (name === 'verseOrder') return [{ kind: 'directive', name: 'x_order', value }];
  const field = (name === 'author' && fieldNamed(attributes.type ?? '')) || fieldNamed(name);
  return field ? [{ kind: 'field', field, value }] : [];
}

export function readOpenLyrics(song: XmlElement): Draft {
  const inside = (name: string) => elementsAt(song, name).flatMap((parent) => elementsAt(parent));
  return assemble([
    ...inside('properties').flatMap(propertyRows),
    ...inside('lyrics').flatMap(verseRows),
  ]);
}
