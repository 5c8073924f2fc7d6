import type { ReferenceReader, ReferenceReading } from './references';
import type { Language } from '../contracts/common';

export type Citation = { text: string; index: number; reading: ReferenceReading };

/** A capitalised word, perhaps numbered, then a chapter and perhaps its verses. */
const CANDIDATE =
  /(?:\b(?:[1-9](?:[ªº°]|ra|da|ro|do)?|I{1,3})\.? (?:de )?)?[A-ZÉÊ][a-zà-ú]+\.? \d+(?:[:.,]\d+(?:[-–]\d+(?::\d+)?|, ?\d+(?![\d:]| ?[A-Za-zà-ú]))*)?/g;

/** Without a verse, only a name in full counts: "Os 12 apóstolos" is not Hosea 12. */
const NAMED_IN_FULL = /[A-Za-zà-úÉÊ]{4}/;

/** The references in running text. One like "Hezequías 3:1" is there too, as `not-a-reference`. */
export function findCitations(prose: string, reader: ReferenceReader, language: Language) {
  return [...prose.matchAll(CANDIDATE)].flatMap(({ 0: text, index }): Citation[] => {
    const reading = reader.read(text, language);
    const counts =
      reading.kind === 'not-a-reference'
        ? /\d:\d/.test(text)
        : /\d[:.,]\d/.test(text) || NAMED_IN_FULL.test(text);
    return counts ? [{ text, index, reading }] : [];
  });
}
