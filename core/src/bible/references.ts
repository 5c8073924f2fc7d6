import type { bcv_parser as Parser } from 'bible-passage-reference-parser/esm/bcv_parser.js';

import { BOOKS, type BookId, isBookId } from './books';
import type { VerseRange } from './passage';
import { commaAsColon, type PlainReference, plainReferences } from './reference-wording';
import type { Language } from '../contracts/common';
import { MAX_BIBLE_QUERY_LENGTH } from '../rules/bible';
import { foldText } from '../text/fold';

/** `last` is the book's last chapter, or the chapter's last verse. */
export type MissingPlace =
  | { kind: 'no-such-chapter'; book: BookId; chapter: number; last: number }
  | { kind: 'no-such-verse'; book: BookId; chapter: number; verse: number; last: number };

export type ReferenceReading =
  { kind: 'passage'; ranges: VerseRange[] } | MissingPlace | { kind: 'not-a-reference' };

export type ReferenceReader = {
  /** Reads either language; `language` settles what both use, such as "Jn". */
  read: (text: string, language: Language) => ReferenceReading;
};

const NOT_A_REFERENCE = { kind: 'not-a-reference' } as const;
const MIN_NAME_LENGTH = 3;

/** Merges the letters that people confuse, so that "Efecios" is "Efesios". */
const bySound = (name: string) =>
  foldText(name)
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/v/g, 'b')
    .replace(/[h ]/g, '')
    .replace(/(.)\1/g, '$1');

function bookBySound(name: string): BookId | null {
  const start = bySound(name);
  const books = BOOKS.filter(({ es, pt }) => [es, pt].some((n) => bySound(n).startsWith(start)));
  return start.length >= MIN_NAME_LENGTH && books.length === 1 ? books[0].id : null;
}

function readerOf(parsers: Record<Language, Parser>): ReferenceReader {
  const verseCounts = parsers.es.translation_info().chapters;

  function bookNamed(name: string, language: Language): BookId | null {
    // The Spanish tables take "Jo" for Jonah, but those who write it mean John.
    const order = language === 'pt' || name === 'jo' ? ['pt', 'es'] : ['es', 'pt'];
    const probe = `${name} 1:1`;
    for (const parser of order.map((each) => parsers[each as Language])) {
      parser.parse(probe);
      const [found] = parser.osis_and_indices();
      const book = found?.osis.replace(/\.1\.1$/, '');
      if (found?.indices[0] === 0 && isBookId(book)) return book;
    }
    return bookBySound(name);
  }

  function readNumbers(book: BookId, numbers: string): ReferenceReading {
    const parser = parsers.es;
    parser.parse(`${book} ${numbers}`);
    const parts = parser
      .parsed_entities()
      .flatMap((entity) => ('start' in entity ? [entity] : entity.entities));

    const ranges: VerseRange[] = [];
    for (const { osis, start, end } of parts) {
      const { c: chapter = 1, v: verse = 1 } = start;
      const last = verseCounts[book][chapter - 1];
      if (!last) return { kind: 'no-such-chapter', book, chapter, last: verseCounts[book].length };
      if (!osis) return { kind: 'no-such-verse', book, chapter, verse, last };
      ranges.push({
        book,
        start: { chapter, verse },
        end: { chapter: end.c ?? chapter, verse: end.v ?? verse },
        wholeChapters: !/\.\d+\.\d/.test(osis) && !/[:. ]1-/.test(numbers),
      });
    }
    return ranges.length ? { kind: 'passage', ranges } : NOT_A_REFERENCE;
  }

  function readOne({ book: name, numbers }: PlainReference, language: Language) {
    const book = bookNamed(name, language);
    if (!book) return NOT_A_REFERENCE;
    const first = readNumbers(book, commaAsColon(numbers));
    if (first.kind === 'passage') return first;

    // "Jo 38:4" can only be Job without its accent, and "Salmos 23, 91" only a list.
    const isJob = name === 'jo' && first.kind === 'no-such-chapter';
    const isList = numbers.includes(', ') || verseCounts[book].length === 1;
    const second = isJob
      ? readNumbers('Job', commaAsColon(numbers))
      : isList && readNumbers(book, numbers);
    return second && second.kind === 'passage' ? second : first;
  }

  return {
    read(text, language) {
      const references = text.length <= MAX_BIBLE_QUERY_LENGTH && plainReferences(text);
      if (!references) return NOT_A_REFERENCE;
      const ranges: VerseRange[] = [];
      for (const reference of references) {
        const reading = readOne(reference, language);
        if (reading.kind !== 'passage') return reading;
        ranges.push(...reading.ranges);
      }
      return { kind: 'passage', ranges };
    },
  };
}

let reader: ReferenceReader | undefined;

/** The parser and its tables weigh 280 KB, so they load when first needed. */
export async function loadReferenceReader(): Promise<ReferenceReader> {
  const { createParsers } = await import('./reference-parsers');
  return (reader ??= readerOf(createParsers()));
}
