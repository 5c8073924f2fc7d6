import { BOOKS, booksStartingWith } from '@salterio/core/bible/books';
import { findCitations } from '@salterio/core/bible/citations';
import { chapterBeside, formatPassage, osisOf, rangesOf } from '@salterio/core/bible/passage';
import { loadReferenceReader } from '@salterio/core/bible/references';
import { readBundledText } from '@salterio/server/features/bible/bundled';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const reader = await loadReferenceReader();
const { books } = await readBundledText('content', 'rv1909');
const language = fc.constantFrom('es', 'pt');

test.each([
  ['es', 'Juan 3:16', 'John.3.16'],
  ['es', 'jn 3 16', 'John.3.16'],
  ['es', 'Jo 3,16', 'John.3.16'],
  ['es', 'Jn 3, 16', 'John.3.16'],
  ['es', '(Juan 3:16a, RVR1960)', 'John.3.16'],
  ['es', '1ra de Juan 1:9', '1John.1.9'],
  ['es', '1.ª Juan 1:9', '1John.1.9'],
  ['es', '3ra de Juan 2', '3John.1.2'],
  ['es', '2do de Reyes 5:14', '2Kgs.5.14'],
  ['es', '1 S. 16:7', '1Sam.16.7'],
  ['es', '1Co13:4', '1Cor.13.4'],
  ['es', 'Primera carta a los Corintios 13', '1Cor.13'],
  ['es', 'el evangelio según San Juan 1:1', 'John.1.1'],
  ['es', 'capítulo 3 de Juan', 'John.3'],
  ['es', 'Mateo 5:3 al 12', 'Matt.5.3-Matt.5.12'],
  ['es', 'Mateo 5 del 3 al 12', 'Matt.5.3-Matt.5.12'],
  ['es', 'Mateo cap. 5, versículos del 3 al 12', 'Matt.5.3-Matt.5.12'],
  ['es', 'Juan 3:33 y siguientes', 'John.3.33-John.3.36'],
  ['es', 'Salmo 23:1–6', 'Ps.23.1-Ps.23.6'],
  ['es', 'Gn 1:1-2:3', 'Gen.1.1-Gen.2.3'],
  ['es', 'Gn 1-3', 'Gen.1-Gen.3'],
  ['es', 'Salmos 23, 91', 'Ps.23,Ps.91'],
  ['es', 'Judas 24,25', 'Jude.1.24,Jude.1.25'],
  ['es', 'Juan 3:16 y 18; 1 Juan 4:8', 'John.3.16,John.3.18,1John.4.8'],
  ['es', 'Efecios 2:8', 'Eph.2.8'],
  ['es', 'Tiago 1:5', 'Jas.1.5'],
  ['pt', 'Jn 2:1', 'Jonah.2.1'],
  ['pt', 'Jó 19.25', 'Job.19.25'],
  ['pt', 'Jo 19.25', 'John.19.25'],
  ['pt', 'Jo 38:4', 'Job.38.4'],
  ['pt', 'Jo 3,16.18', 'John.3.16,John.3.18'],
  ['pt', 'Rm 8.28,31', 'Rom.8.28,Rom.8.31'],
  ['pt', 'Rm 8,28-30,35', 'Rom.8.28-Rom.8.30,Rom.8.35'],
  ['pt', 'Mt 5,3-7,29', 'Matt.5.3-Matt.7.29'],
  ['pt', 'Mateus 5:3 até 12', 'Matt.5.3-Matt.5.12'],
  ['pt', 'Evangelho segundo São João 3,16', 'John.3.16'],
  ['pt', 'segunda carta de Paulo aos Coríntios 5.17', '2Cor.5.17'],
  ['pt', 'III João 2', '3John.1.2'],
])('in %s, "%s" is %s', (tongue, text, osis) => {
  expect(osisOf(reader.read(text, tongue).ranges)).toBe(osis);
});

test.each([
  ['Juan 3:99', { kind: 'no-such-verse', book: 'John', chapter: 3, last: 36 }],
  ['Juan 3:1000', { kind: 'no-such-verse', last: 36 }],
  ['Juan 3:16, 40', { kind: 'no-such-verse', verse: 40 }],
  ['Judas 30', { kind: 'no-such-verse', last: 25 }],
  ['Salmo 151', { kind: 'no-such-chapter', book: 'Ps', last: 150 }],
  ['Salmo 0', { kind: 'no-such-chapter' }],
])('"%s" does not exist', (text, reading) => {
  expect(reader.read(text, 'es')).toMatchObject(reading);
});

test.each(['', 'Juan', 'amor', 'los 12 apóstoles', '4 Juan 1:1', 'Corintios 13', '3:16'])(
  '"%s" is no reference',
  (text) => expect(reader.read(text, 'es').kind).toBe('not-a-reference'),
);

test('reads back any selection of verses that it has written', () => {
  const selection = fc
    .tuple(fc.constantFrom(...BOOKS), fc.nat(), fc.array(fc.nat(), { minLength: 1, maxLength: 5 }))
    .map(([{ id, chapters }, chapterSeed, verseSeeds]) => {
      const chapter = (chapterSeed % chapters) + 1;
      const count = books[id][chapter - 1].verses.length;
      const verses = [...new Set(verseSeeds.map((seed) => (seed % count) + 1))];
      return verses.sort((a, b) => a - b).map((verse) => ({ book: id, chapter, verse }));
    });
  fc.assert(
    fc.property(fc.array(selection, { minLength: 1, maxLength: 3 }), language, (picks, tongue) => {
      const ranges = rangesOf(picks.flat());
      const text = formatPassage(ranges, tongue);
      expect(osisOf(reader.read(text, tongue).ranges ?? []), text).toBe(osisOf(ranges));
    }),
    { seed: 1909, numRuns: 300 },
  );
});

test('whatever is typed, a passage holds only verses that exist, in order', () => {
  const book = fc.constantFrom('Juan', 'Jo', '1ra de Pedro', 'Judas', 'Sal', 'II Rs', 'san', '');
  const piece = fc.oneof(
    { weight: 4, arbitrary: fc.nat(30).map(String) },
    { weight: 4, arbitrary: fc.constantFrom(...' :,.;-', ' al ', ' y ', 'ss', ' v', '999') },
    { weight: 1, arbitrary: fc.oneof(book, fc.string({ unit: 'binary', maxLength: 3 })) },
  );
  fc.assert(
    fc.property(book, fc.array(piece, { maxLength: 9 }), language, (name, pieces, tongue) => {
      const { ranges = [] } = reader.read(`${name} ${pieces.join('')}`, tongue);
      for (const { book: id, start, end } of ranges) {
        for (const { chapter, verse } of [start, end]) {
          expect(books[id][chapter - 1].verses[verse - 1]).toBeDefined();
        }
        expect(end.chapter - start.chapter || end.verse - start.verse).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1909, numRuns: 2000 },
  );
});

test('finds the references in prose, and takes no other number for one', () => {
  const prose = 'Os 12 apóstolos (1ª de João 4:8, 10) chegam às 10:30. Leia o Salmo 23 e Jo 3,99.';
  expect(
    findCitations(prose, reader, 'pt').map(({ text, reading }) => [text, reading.kind]),
  ).toEqual([
    ['1ª de João 4:8, 10', 'passage'],
    ['Salmo 23', 'passage'],
    ['Jo 3,99', 'no-such-verse'],
  ]);
});

test('steps from chapter to chapter across books', () => {
  expect(chapterBeside({ book: 'Mal', chapter: 4 }, 1)).toEqual({ book: 'Matt', chapter: 1 });
  expect(chapterBeside({ book: 'Matt', chapter: 1 }, -1)).toEqual({ book: 'Mal', chapter: 4 });
  expect(chapterBeside({ book: 'Gen', chapter: 1 }, -1)).toBeNull();
  expect(chapterBeside({ book: 'Rev', chapter: 22 }, 1)).toBeNull();
});

test('suggests books from the start of a name', () => {
  expect(booksStartingWith('joa', 'pt').map(({ id }) => id)).toEqual([
    'John',
    '1John',
    '2John',
    '3John',
  ]);
});
