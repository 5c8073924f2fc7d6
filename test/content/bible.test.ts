import { modernAccents } from '@salterio/core/bible/accents';
import { BOOKS } from '@salterio/core/bible/books';
import { DEFAULT_BIBLE_VERSION } from '@salterio/core/rules/bible';
import { foldText } from '@salterio/core/text/fold';
import { readBundledText, readBundledVersions } from '@salterio/server/features/bible/bundled';
import { expect, test } from 'vitest';

const [modern, original, english] = await Promise.all(
  [DEFAULT_BIBLE_VERSION, 'rv1909', 'web'].map((id) => readBundledText('content', id)),
);
const versesOf = ({ books }) =>
  Object.values(books)
    .flat()
    .flatMap(({ verses }) => verses);
const wordsOf = (text) => versesOf(text).filter((verse) => typeof verse === 'string');

test('three versions are credited, and the derived one says what it is', async () => {
  const versions = await readBundledVersions('content');
  expect(versions.map(({ id }) => id)).toEqual([DEFAULT_BIBLE_VERSION, 'rv1909', 'web']);
  for (const { credit } of versions) expect(credit).toMatch(/Dominio público|Public domain/);
  expect(versions[0].credit).toContain('mediante reglas');
});

test.each([
  ['rv1909a', modern, 31_102],
  ['rv1909', original, 31_102],
  ['web', english, 31_104],
])('%s is whole and clean', (_, text, verseCount) => {
  expect(BOOKS.map(({ id }) => text.books[id].length)).toEqual(BOOKS.map((book) => book.chapters));
  expect(versesOf(text)).toHaveLength(verseCount);
  expect(wordsOf(text).filter((verse) => /[<>]|\p{Ll}\p{Lu}|[,;:]\p{L}| {2}/u.test(verse))).toEqual(
    [],
  );
  for (const chapters of Object.values(text.books)) {
    for (const { chapter, verse } of chapters.flatMap(({ verses }) => verses)) {
      if (chapter) expect(chapters[chapter - 1].verses[verse - 1]).toMatch(/\w/);
    }
  }
});

test('words are neither glued nor split where the source has markup', () => {
  expect(original.books.Rom[15].verses[10]).toContain('de la casa de Narciso');
  expect(original.books.Deut[2].verses[13]).toContain('Gessuri y');
  expect(original.books.Isa[47].verses[4]).toContain('Díjetelo ya');
  expect(english.books.Hab[2].verses[18]).toContain('the Lord, is my strength');
});

test('each of the 18 empty verses points to its words', () => {
  expect(versesOf(modern).filter((verse) => verse.chapter)).toHaveLength(18);
  expect(wordsOf(modern)).not.toContain('');
  expect(modern.books.Jonah[0].verses[16]).toEqual({ chapter: 2, verse: 1 });
  expect(modern.books.Jonah[1].verses[0]).toContain('un gran pez');
});

test("today's accents follow the rule, and change no word", () => {
  const [before, after] = [wordsOf(original), wordsOf(modern)];
  const differs = (verse, at) =>
    foldText(verse) !== foldText(after[at]) ||
    modernAccents(verse).toLowerCase() !== after[at].toLowerCase();
  expect(before.filter(differs)).toEqual([]);
  expect(modern.books.Ps[22].verses[0]).toBe(
    'Salmo de David. Jehová es mi pastor; nada me faltará.',
  );
});

test.each([
  ['Fué á Sichêm, ó vió é dió', 'Fue a Sichem, o vio e dio'],
  ['llamóle, pondrélos, éste, destruído', 'llamole, pondrelos, este, destruido'],
  ['OID, oir, creiste', 'OÍD, oír, creíste'],
])('"%s" becomes "%s"', (old, now) => expect(modernAccents(old)).toBe(now));

test('accents that are still right stay', () => {
  const right = 'él dé sé más cuáles díjole arrepentíos caíste destruí huía año vergüenza Seir';
  expect(modernAccents(right)).toBe(right);
});
