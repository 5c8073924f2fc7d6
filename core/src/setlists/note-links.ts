export type NotePart = { text: string; isLink: boolean };

// Only web addresses become links, and without the punctuation that ends their sentence.
const LINK = /(https?:\/\/\S*[^\s.,;:!?)»”])/i;

export const noteParts = (note: string): NotePart[] =>
  note
    .split(LINK)
    .map((text, index) => ({ text, isLink: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
