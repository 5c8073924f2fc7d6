import type { BibleText } from '@salterio/core/contracts/bible';
import { MAX_BIBLE_XML_ATTRIBUTES, MAX_BIBLE_XML_DEPTH } from '@salterio/core/rules/bible';
import sax from 'sax';

import { BibleCollector, BibleFileError, SEAM } from './collector';
import { type Details, type Element, type Format, FORMATS, type Role } from './formats';

export type BibleFile = {
  format: string;
  text: BibleText;
  details: Details;
  skippedBooks: string[];
};

const NOT_A_BIBLE = 'This is not a USFX, OSIS or Zefania file';

/** Names in lower case and without a namespace prefix, as files differ in both. */
function elementOf({ name, attributes }: sax.Tag): Element {
  const lowered: Element['attributes'] = {};
  for (const key in attributes) lowered[key.toLowerCase()] = attributes[key];
  return { name: name.slice(name.indexOf(':') + 1).toLowerCase(), attributes: lowered };
}

/** Reads a Bible's XML piece by piece, and throws a `BibleFileError` unless all of it is sound. */
export async function readBibleXml(
  pieces: AsyncIterable<string> | Iterable<string>,
): Promise<BibleFile> {
  const parser = sax.parser(true);
  const bible = new BibleCollector();
  const details: Details = {};
  /** `role` is the element's own, and `textRole` that of the nearest one that decides. */
  const stack: { element: Element; role: Role; textRole: Role }[] = [];
  let format: Format | undefined;
  let attributes = 0;

  function addText(text: string) {
    const role = stack.at(-1)?.textRole ?? 'note';
    if (role === 'inline' || role === 'block') bible.addText(text);
    else if (role === 'title') bible.addTitle(text);
    else if (role !== 'note' && role !== 'heading') details[role] ||= text.trim();
  }

  function markEdge(role: Role) {
    if (role !== 'inline') addText(role === 'note' ? SEAM : ' ');
  }

  parser.onattribute = () => {
    if (++attributes <= MAX_BIBLE_XML_ATTRIBUTES) return;
    throw new BibleFileError(`An element has more than ${MAX_BIBLE_XML_ATTRIBUTES} attributes`);
  };
  parser.onopentag = (tag) => {
    attributes = 0;
    const element = elementOf(tag as sax.Tag);
    if (!stack.length) format = format ? undefined : FORMATS.get(element.name);
    if (!format) throw new BibleFileError(NOT_A_BIBLE);
    if (stack.length >= MAX_BIBLE_XML_DEPTH) {
      throw new BibleFileError(`Elements nest deeper than ${MAX_BIBLE_XML_DEPTH}`);
    }
    const inNote = stack.at(-1)?.textRole === 'note';
    const role = inNote ? 'note' : format.open(element, bible, details);
    if (!inNote && /^(v|verse)$/.test(element.name) && !element.attributes.eid) {
      for (const open of stack) open.textRole = 'inline';
    }
    markEdge(role);
    const inherits = role === 'inline' || role === 'block';
    stack.push({ element, role, textRole: inherits ? (stack.at(-1)?.textRole ?? role) : role });
  };
  parser.onclosetag = () => {
    const { element, role } = stack.pop()!;
    markEdge(role);
    if (role !== 'note') format?.close(element, bible);
  };
  parser.ontext = parser.oncdata = addText;
  parser.onerror = (error) => {
    const [reason] = error.message.split('\n');
    throw new BibleFileError(format ? `The XML is broken or cut short: ${reason}` : NOT_A_BIBLE);
  };

  try {
    for await (const piece of pieces) parser.write(piece);
    parser.close();
  } catch (error) {
    if (format && error instanceof BibleFileError) error.message += ` (line ${parser.line + 1})`;
    throw error;
  }
  if (!format) throw new BibleFileError(NOT_A_BIBLE);
  return {
    format: format.name,
    text: bible.finish(),
    details,
    skippedBooks: [...bible.skippedBooks],
  };
}
