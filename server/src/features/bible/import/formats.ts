import { BOOKS, isBookId } from '@salterio/core/bible/books';

import type { BibleCollector } from './collector';

export type Element = { name: string; attributes: Record<string, string | undefined> };

/** What a file says of itself. */
export type Details = { name?: string; language?: string; credit?: string };

/**
 * What becomes of an element's text. A `note` is left out with all that it holds. A `heading` is
 * left out and a `title` kept, each only until a verse begins inside it. A `block` parts words.
 */
export type Role = 'inline' | 'block' | 'note' | 'heading' | 'title' | keyof Details;

export type Format = {
  name: string;
  open: (element: Element, bible: BibleCollector, details: Details) => Role;
  close: (element: Element, bible: BibleCollector) => void;
};

const USFM_NOTE = /^(f|fe|ef|x|ex|fig|rq|va|vp|ca|cp|rem|toc\d?|h|ide)$/;
const USFM_HEADING = /^(s|ms|mt|mte|sr|mr|r|sp|qa|cl|cd|i(?!t$)[a-z]+)\d?$/;
const USFM_BLOCK = /^(p|q|b|li|tr|t[ch]r?|optionallinebreak)$/;

const usfx: Format = {
  name: 'USFX',
  open({ name, attributes }, bible) {
    const { id, sfm, style } = attributes;
    if (name === 'book') bible.openBook(BOOKS.find((book) => book.usfm === id)?.id, id);
    if (name === 'c') bible.openChapter(id);
    if (name === 'v') {
      const numbers = id?.split(/[-–,]/);
      bible.openVerse(numbers?.[0], numbers?.at(-1));
    }
    if (name === 've') bible.closeVerse();
    if (name === 'languagecode') return 'language';
    if (name === 'id') return 'name';

    const marker = name === 'p' ? (sfm ?? style ?? name) : name;
    // Some files repeat the number as the content of <c> and <v>.
    if (USFM_NOTE.test(marker) || name === 'c' || name === 'v') return 'note';
    if (USFM_HEADING.test(marker)) return 'heading';
    if (marker === 'd') return 'title';
    return USFM_BLOCK.test(name) ? 'block' : 'inline';
  },
  close({ name }, bible) {
    if (name === 'book') bible.closeChapter();
  },
};

const OSIS_BLOCK = /^(p|l|lg|lb|div|list|item|row|cell|closer|salute)$/;

/** `osisID` is "John.3.16", perhaps after a work's name, or several of them for joined verses. */
function openOsisPlace(osisId: string, bible: BibleCollector) {
  const places = osisId
    .trim()
    .split(/[\s-]+/)
    .map((id) => id.replace(/^.*:|!.*$/g, '').split('.'));
  const [book, chapter, verse] = places[0];
  bible.openBook(isBookId(book) ? book : undefined, book);
  bible.openChapter(chapter);
  if (verse) bible.openVerse(verse, places.findLast((place) => place[1] === chapter)?.[2]);
}

const osis: Format = {
  name: 'OSIS',
  open({ name, attributes }, bible, details) {
    const { osisid, sid, eid, type } = attributes;
    if (name === 'osistext') {
      details.language = attributes['xml:lang'];
    }
    if (name === 'verse' || name === 'chapter') {
      const id = osisid ?? sid;
      if (eid) bible.closeVerse();
      else if (id) openOsisPlace(id, bible);
    }
    // The first title is the work's only if no division of the text has begun.
    if (name === 'div') details.name ??= '';
    if (name === 'title' && details.name === undefined) return 'name';
    if (name === 'title') return type === 'psalm' ? 'title' : 'heading';
    if (name === 'rights') return 'credit';
    if (name === 'language') return 'language';
    if (name === 'note' || name === 'figure') return 'note';
    if (name === 'speaker' || name === 'head') return 'heading';
    return OSIS_BLOCK.test(name) ? 'block' : 'inline';
  },
  close({ name, attributes }, bible) {
    const isContainer = !attributes.sid && !attributes.eid;
    if (isContainer && (name === 'verse' || name === 'chapter' || attributes.type === 'book')) {
      bible.closeVerse();
    }
  },
};

const ZEFANIA_ROLES = new Map<string, Role>([
  ['title', 'name'],
  ['language', 'language'],
  ['rights', 'credit'],
  ['br', 'block'],
  ...['note', 'xref', 'div', 'caption', 'remark', 'prolog', 'media'].map(
    (name) => [name, 'note'] as const,
  ),
]);

const zefania: Format = {
  name: 'Zefania',
  open({ name, attributes }, bible, details) {
    const { bnumber, bname, cnumber, vnumber, enumber } = attributes;
    if (name === 'xmlbible') details.name = attributes.biblename;
    if (name === 'biblebook') bible.openBook(BOOKS[Number(bnumber) - 1]?.id, bname ?? bnumber);
    if (name === 'chapter') bible.openChapter(cnumber);
    if (name === 'vers') {
      const [first, last] = vnumber?.split('-') ?? [];
      bible.openVerse(first, last ?? enumber);
    }
    return ZEFANIA_ROLES.get(name) ?? 'inline';
  },
  close({ name }, bible) {
    if (name === 'vers') bible.closeVerse();
  },
};

/** Each format by its root element. */
export const FORMATS = new Map([
  ['usfx', usfx],
  ['osis', osis],
  ['xmlbible', zefania],
]);
