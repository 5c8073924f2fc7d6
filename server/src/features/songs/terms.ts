import type { SearchMode } from '@salterio/core/contracts/songs';
import { crc32 } from 'node:zlib';

// The search index holds hashes of a song's lyric words, of each two in a row, and of the
// beginnings of the words in its title and artist. Worship lyrics share a small vocabulary, so it
// is the pairs that make a phrase of common words rare. Queries confirm a hit against the text.

const LONGEST_BEGINNING = 12;

export const termOf = (field: SearchMode, text: string) =>
  crc32(field[0] + (field === 'lyrics' ? text : text.slice(0, LONGEST_BEGINNING))) | 0;

export function termsOf(folded: Record<SearchMode, string>): number[] {
  const terms = new Set<number>();
  for (const field of ['title', 'artist'] as const) {
    for (const word of folded[field].split(' ')) {
      for (let end = 1; end <= word.length; end++) terms.add(termOf(field, word.slice(0, end)));
    }
  }
  folded.lyrics.split(' ').forEach((word, place, words) => {
    terms.add(termOf('lyrics', word));
    if (place > 0) terms.add(termOf('lyrics', `${words[place - 1]} ${word}`));
  });
  return [...terms];
}
