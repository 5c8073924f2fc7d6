import { passageDeck, sermonDeck } from '@salterio/core/cast/decks';
import { songDeck, stageDeck } from '@salterio/core/cast/song-deck';
import { splitText } from '@salterio/core/cast/split-text';
import { parseChordPro } from '@salterio/core/chart/read-text';
import { deckSchema } from '@salterio/core/contracts/cast';
import { SLIDE_CHARACTERS } from '@salterio/core/rules/cast';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const lines = (count) =>
  Array.from({ length: count }, (_, at) => `[G]Línea [D]${at + 1}`).join('\n');
const chordPro = (count) =>
  `{title: Luz}\n{key: G}\n{comment: Intro}\n[G] [D]\n\n{start_of_verse}\n${lines(count)}\n{end_of_verse}`;
const textsOf = ({ slides }) => slides.map(({ text }) => text);

test('splitting loses no letter, and every part fits a slide', () => {
  const piece = fc.constantFrom(
    'amor',
    ' ',
    ' ',
    '. ',
    ', ',
    '\n',
    '🙏'.repeat(70),
    'a'.repeat(151),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 120, size: 'max' }), (pieces) => {
      const text = pieces.join('');
      const parts = splitText(text);
      expect(parts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(parts.filter(({ length }) => !length || length > SLIDE_CHARACTERS)).toEqual([]);
      deckSchema.parse(sermonDeck({ title: text, passage: '', points: [text] }));
    }),
    { seed: 240 },
  );
});

test('a long verse splits at a pause, with its reference under each part', () => {
  const halves = [`${'luz '.repeat(45)}eterna;`, `${'paz '.repeat(30)}sin fin.`];
  const verse = { book: 'Esth', chapter: 8, verse: 9, text: halves.join(' ') };
  expect(passageDeck([verse], 'RV', 'es').slides).toEqual(
    halves.map((text) => ({ text, caption: 'Ester 8:9 · RV' })),
  );
});

test('a song becomes its title and even groups of lines, without chords', () => {
  const deck = songDeck({ title: 'Luz', artist: '', language: 'es', chordPro: chordPro(6) });
  expect(textsOf(deck)).toEqual(['Luz', 'Línea 1\nLínea 2\nLínea 3', 'Línea 4\nLínea 5\nLínea 6']);
});

test.each([
  [0, 1, /^Luz$/],
  [1, 0, /^Línea 1\n/],
  [1, 11, /^Línea 1\n/],
  [1, 12, /^Línea 7\n/],
  [9, 9, /^Luz$/],
])('with Stage at section %i, chord %i, the slide is %s', (sectionIndex, chordIndex, slide) => {
  const { deck, index } = stageDeck('Luz', parseChordPro(chordPro(12), 'es'), {
    sectionIndex,
    chordIndex,
  });
  expect(deck.slides[index].text).toMatch(slide);
});

test('a sermon shows its title, its passage and the points that are written', () => {
  const outline = { title: 'Luz', passage: 'Juan 1:5', points: ['Uno', ' ', 'Dos'] };
  expect(textsOf(sermonDeck(outline, [{ text: 'Lectura', caption: '' }]))).toEqual([
    'Luz',
    'Lectura',
    'Uno',
    'Dos',
  ]);
});
