// Rebuilds content/bible from Debian's SWORD modules: see content/bible/README.md.
import { modernAccents } from '@salterio/core/bible/accents';
import type { BookId } from '@salterio/core/bible/books';
import type { BibleText, BibleVersion } from '@salterio/core/contracts/bible';
import { packText } from '@salterio/server/features/bible/packed-text';
import { writeFile } from 'node:fs/promises';

import { createCapitalsLowerer } from './opening-capitals';
import { readSwordModule } from './sword-module';

/** An empty verse, and the verse of the same book that holds its words. */
type Move = [book: BookId, chapter: number, verse: number, toChapter: number, toVerse: number];

const REINA_VALERA_MOVES: Move[] = [
  ['Num', 12, 16, 13, 1],
  ['Num', 29, 40, 30, 1],
  ['1Sam', 23, 29, 24, 1],
  ['2Sam', 20, 26, 20, 25],
  ['2Chr', 33, 25, 33, 24],
  ['Job', 35, 16, 35, 15],
  ...[39, 40, 41].map((verse): Move => ['Job', 38, verse, 39, verse - 38]),
  ...[20, 21, 22, 23, 24].map((verse): Move => ['Job', 40, verse, 40, verse - 5]),
  ['Hos', 11, 12, 12, 1],
  ['Jonah', 1, 17, 2, 1],
  ['Acts', 19, 41, 19, 40],
  ['2Cor', 13, 14, 13, 13],
];

const WORLD_ENGLISH_MOVES: Move[] = [
  ...[25, 26, 27].map((verse): Move => ['Rom', 16, verse, 14, 23]),
  ['3John', 1, 15, 1, 14],
  ['Rev', 12, 18, 13, 1],
];

const versesOf = (text: BibleText, book: BookId, chapter: number) =>
  text.books[book]![chapter - 1].verses;

function withMoves(text: BibleText, moves: Move[]): BibleText {
  for (const [book, chapter, verse, toChapter, toVerse] of moves) {
    const verses = versesOf(text, book, chapter);
    if (verses[verse - 1]) throw new Error(`${book} ${chapter}:${verse} is not empty`);
    verses[verse - 1] = { chapter: toChapter, verse: toVerse };
  }
  return text;
}

function readReinaValera(): BibleText {
  const text = readSwordModule('spaRV1909eb');
  const join = (book: BookId, chapter: number, verse: number, halves: string) => {
    const verses = versesOf(text, book, chapter);
    verses[verse - 1] = String(verses[verse - 1]).replace(halves, halves.replace(' ', ''));
  };
  join('Deut', 3, 14, 'Gessur i');
  join('Isa', 48, 5, 'Díjete lo');
  join('Gen', 19, 12, 'sáca lo');
  return withMoves(text, REINA_VALERA_MOVES);
}

function modernised(original: BibleText): BibleText {
  const text = structuredClone(original);
  const chapters = Object.values(text.books).flat();
  for (const chapter of chapters) {
    chapter.verses = chapter.verses.map((verse) =>
      typeof verse === 'string' ? modernAccents(verse) : verse,
    );
  }
  const lowerCapitals = createCapitalsLowerer(
    chapters.flatMap(({ verses }) => verses.filter((verse) => typeof verse === 'string')),
  );
  for (const { verses } of chapters) verses[0] = lowerCapitals(String(verses[0]));
  return text;
}

const inFolder = (name: string) => new URL(`../../content/bible/${name}`, import.meta.url);

async function save(version: Omit<BibleVersion, 'revision'>, text: BibleText) {
  const { packed, revision } = await packText(text);
  await writeFile(inFolder(`${version.id}.json.gz`), packed);
  return { ...version, revision };
}

const reinaValera = readReinaValera();
const versions = [
  await save(
    {
      id: 'rv1909a',
      label: 'RV1909 act.',
      name: 'Reina-Valera 1909, acentos actualizados',
      language: 'es',
      credit:
        'Dominio público. Derivada de la Reina-Valera 1909 mediante reglas: solo cambian los acentos y las mayúsculas que abren cada capítulo.',
    },
    modernised(reinaValera),
  ),
  await save(
    {
      id: 'rv1909',
      label: 'RV1909',
      name: 'Reina-Valera 1909',
      language: 'es',
      credit: 'Dominio público. Traducción de Casiodoro de Reina y Cipriano de Valera.',
    },
    reinaValera,
  ),
  await save(
    {
      id: 'web',
      label: 'WEB',
      name: 'World English Bible',
      language: 'en',
      credit: 'Public domain. “World English Bible” is a trademark of eBible.org.',
    },
    withMoves(readSwordModule('engWEB2015eb'), WORLD_ENGLISH_MOVES),
  ),
];
await writeFile(inFolder('versions.json'), `${JSON.stringify(versions, null, 2)}\n`);
