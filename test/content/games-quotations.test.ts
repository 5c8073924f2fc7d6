import { bookOf, BOOKS } from '@salterio/core/bible/books';
import { DEFAULT_BIBLE_VERSION } from '@salterio/core/rules/bible';
import { foldedWords, foldText } from '@salterio/core/text/fold';
import { BLANK, questionId } from '@salterio/core/trivia/questions';
import { readBundledText } from '@salterio/server/features/bible/bundled';
import { QUESTION_BANK, SANCTUARY_LEVELS } from '@salterio/server/features/games/content';
import { CONTENT_DIR } from '@salterio/server/paths';
import { expect, test } from 'vitest';

const { books } = await readBundledText(CONTENT_DIR, DEFAULT_BIBLE_VERSION);
const ofKind = (...kinds) => QUESTION_BANK.filter(({ kind }) => kinds.includes(kind));

test('every scroll and every answer quotes the verse that it names', () => {
  const scrolls = SANCTUARY_LEVELS.map(({ scroll }) => scroll);
  for (const { osis, reference, text } of [
    ...scrolls,
    ...QUESTION_BANK.map(({ verse }) => verse),
  ]) {
    const [book, chapter, verse] = osis.split('.');
    expect(reference).toBe(`${bookOf(book).es} ${chapter}:${verse}`);
    expect(text.length, osis).toBeGreaterThan(10);
    expect(books[book][chapter - 1].verses[verse - 1], osis).toContain(text);
  }
});

test('the bank has 300 distinct questions or more, spread over kinds and difficulties', () => {
  expect(new Set(QUESTION_BANK.map(questionId)).size).toBe(QUESTION_BANK.length);
  expect(QUESTION_BANK.length).toBeGreaterThanOrEqual(300);
  for (const kind of ['finish', 'book', 'who', 'story']) {
    for (const grade of ['easy', 'medium', 'hard']) {
      const matching = ofKind(kind).filter(({ difficulty }) => difficulty === grade);
      expect(matching.length).toBeGreaterThanOrEqual(20);
    }
  }
});

test('each question has four different options', () => {
  for (const { prompt, answer, wrong } of QUESTION_BANK) {
    expect([...new Set([answer, ...wrong].map(foldText))], prompt).toHaveLength(4);
  }
});

test('a verse to finish is completed by its answer and by no other option', () => {
  for (const { prompt, answer, wrong, verse } of ofKind('finish')) {
    const fits = (option) => verse.text.includes(prompt.replace(BLANK, option));
    expect([answer, ...wrong].filter(fits), prompt).toEqual([answer]);
  }
});

test('quoted words stand in their verse', () => {
  for (const { prompt, verse } of ofKind('book', 'who')) expect(verse.text).toContain(prompt);
});

test('words to place in a book stand in that book, and in none of the other three', () => {
  const textOf = ({ id }) => foldText(books[id].flatMap(({ verses }) => verses).join(' '));
  const texts = new Map(BOOKS.map((book) => [book.es, textOf(book)]));
  for (const { prompt, answer, wrong } of ofKind('book')) {
    const holdsIt = (name) => texts.get(name).includes(foldText(prompt));
    expect([answer, ...wrong].filter(holdsIt), prompt).toEqual([answer]);
  }
});

test("a story's answer is named in its verse", () => {
  // Options use today's spelling of names, and the verses that of 1909.
  const OLD_SPELLINGS = {
    belen: 'bethlehem',
    emaus: 'emmaus',
    eutico: 'euticho',
    getsemani: 'gethsemani',
    hadasa: 'hadassa',
    jonatan: 'jonathan',
    matusalen: 'mathusalam',
    melquisedec: 'melchisedec',
    rode: 'rhode',
  };
  for (const { prompt, answer, verse } of ofKind('story')) {
    const word = foldedWords(answer).at(-1);
    expect(foldText(verse.text), prompt).toContain(OLD_SPELLINGS[word] ?? word);
  }
});
