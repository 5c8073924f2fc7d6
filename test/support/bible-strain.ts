import { BOOKS } from '@salterio/core/bible/books';
import { findCitations } from '@salterio/core/bible/citations';
import { loadReferenceReader } from '@salterio/core/bible/references';
import { splitText } from '@salterio/core/cast/split-text';
import { MAX_BIBLE_QUERY_LENGTH, MAX_VERSE_LENGTH } from '@salterio/core/rules/bible';
import { MAX_POINT_LENGTH } from '@salterio/core/rules/sermons';
import { BibleFileError } from '@salterio/server/features/bible/import/collector';
import { readBibleXml } from '@salterio/server/features/bible/import/read-xml';

/** An input of any length that is hard on a reader. `usual` is in characters. */
type Strain = { usual: number; make: (length: number) => string; read: (input: string) => unknown };

const FILE_PIECE = 65_536;

function filled(length: number, piece: string | ((index: number) => string)): string {
  const pieceAt = typeof piece === 'string' ? () => piece : piece;
  return Array.from({ length: length / pieceAt(0).length }, (_, index) => pieceAt(index)).join('');
}

function* piecesOf(xml: string) {
  for (let at = 0; at < xml.length; at += FILE_PIECE) yield xml.slice(at, at + FILE_PIECE);
}

/** Null for a refusal in words. Any other error is a fault. */
export const readOrRefuse = (xml: string) =>
  readBibleXml(piecesOf(xml)).catch((error: unknown) =>
    error instanceof BibleFileError ? null : Promise.reject(error),
  );

const file = (body: Strain['make']): Strain => ({
  usual: 400_000,
  make: (length) => `<usfx><book id="JHN"><c id="1"/><v id="1"/>${body(length)}</book></usfx>`,
  read: readOrRefuse,
});

const reference = (start: string, piece: string, end = ''): Strain => ({
  usual: MAX_BIBLE_QUERY_LENGTH / 10,
  make: (length) => start + filled(length - start.length - end.length, piece) + end,
  read: async (text) => (await loadReferenceReader()).read(text, 'es'),
});

const prose = (piece: string): Strain => ({
  usual: MAX_POINT_LENGTH,
  make: (length) => `Lee ${filled(length, piece)}.`,
  read: async (text) => [findCitations(text, await loadReferenceReader(), 'es'), splitText(text)],
});

function verseAt(index: number): string {
  const { usfm } = BOOKS[index % BOOKS.length];
  const count = Math.floor(index / BOOKS.length);
  const place = `<c id="${1 + Math.floor(count / 30)}"/><v id="${1 + (count % 30)}"/>`;
  return `</book><book id="${usfm}">${place}${'Y fue la <w>luz</w>, '.repeat(5)}<f>nota</f>`;
}

export const STRAINS: Record<string, Strain> = {
  'file: verses': file((length) => filled(length, verseAt)),
  'file: breaks in a full verse': file(
    (length) => filled(MAX_VERSE_LENGTH - 10, 'a ') + filled(length, '<b/>'),
  ),
  'file: one long note': file((length) => `a<f>${filled(length, 'nota &amp; ')}</f>`),
  'file: one long comment, refused': file((length) => `a<!--${filled(length, '- ')} -->`),
  'file: spaces': file((length) => `a${filled(length, ' \n')}`),
  'file: attributes, refused': file(
    (length) => `a<w ${filled(length, (at) => `a${1e6 + at}="" `)}/>`,
  ),
  'file: unknown books': file((length) => `a${filled(length, (at) => `<book id="${1e6 + at}"/>`)}`),
  'file: one verse reopened, refused': file((length) => `a${filled(length, '<v id="1-200"/>')}`),
  'reference: verses': reference('Sal 119:1', ', 3'),
  'reference: books': reference('Jn 1', '; Jn 1'),
  'reference: ranges': reference('Gn 1', '-1:1'),
  'reference: titles': reference('', 'san ', 'Juan 1'),
  'reference: separators': reference('Jn 1', ', ', 'x'),
  'reference: brackets': reference('Jn 1', '(', 'x'),
  'prose: references': prose('Juan 3:16, '),
  'prose: numbers': prose('1:1,'),
  'prose: spaces': prose(' '),
};
