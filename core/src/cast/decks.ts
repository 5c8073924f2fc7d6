import { splitText } from './split-text';
import { formatPassage, formatVerse, rangesOf, type WordedVerse } from '../bible/passage';
import type { Deck, Slide } from '../contracts/cast';
import type { Language } from '../contracts/common';
import type { OutlineText } from '../contracts/sermons';
import { MAX_CAPTION_LENGTH, MAX_SLIDE_LENGTH, MAX_SLIDES } from '../rules/cast';

const clipped = (text: string, max: number) =>
  text.length > max ? `${text.slice(0, max - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;

/** A deck within the limits of a push, however odd its source. */
export const deckOf = (kind: Deck['kind'], title: string, slides: Slide[]): Deck => ({
  kind,
  title: clipped(title, MAX_CAPTION_LENGTH),
  slides: slides.slice(0, MAX_SLIDES).map(({ text, caption }) => ({
    text: clipped(text, MAX_SLIDE_LENGTH),
    caption: clipped(caption, MAX_CAPTION_LENGTH),
  })),
});

const slidesOf = (prose: string, caption: string) =>
  splitText(prose).map((text) => ({ text, caption }));

/** A slide or more for each verse, under its reference and the version's label. */
export function passageDeck(verses: WordedVerse[], label: string, language: Language): Deck {
  return deckOf(
    'passage',
    formatPassage(rangesOf(verses), language),
    verses.flatMap((verse) => slidesOf(verse.text, `${formatVerse(verse, language)} · ${label}`)),
  );
}

/** The title, the passage's slides, then each point. */
export function sermonDeck({ title, passage, points }: OutlineText, reading: Slide[] = []): Deck {
  const heading = title.trim() || passage;
  return deckOf('sermon', heading, [
    { text: heading, caption: heading === passage ? '' : passage },
    ...reading,
    ...points.flatMap((point) => slidesOf(point, heading)),
  ]);
}
