import type { StoredSong } from './downloads';
import type { LyricsIndex } from './lyrics-index';
import { createPhraseSearch, type PhraseSearch } from './phrase-search';
import type { SearchMode, SongQuery } from '../contracts/songs';
import { parseKey, semitonesBetween } from '../music/key';
import { foldedWords, foldText } from '../text/fold';

export type OfflineSearch = (query: SongQuery) => Promise<StoredSong[]>;

/** In alphabetical order, whatever the accents and opening punctuation. */
export function sortedByTitle<Titled extends { title: string }>(
  songs: readonly Titled[],
): Titled[] {
  return songs
    .map((song) => ({ song, folded: foldText(song.title) }))
    .sort((a, b) => (a.folded < b.folded ? -1 : Number(a.folded > b.folded)))
    .map(({ song }) => song);
}

/** A name also matches by the beginnings of its words in any order. */
function createNameSearch(names: string[]): PhraseSearch {
  const folded = names.map(foldText);
  const padded = folded.map((name) => ` ${name}`);
  const searchPhrase = createPhraseSearch(folded);
  return (query) => {
    const beginnings = foldedWords(query).map((word) => ` ${word}`);
    const hasAll = (index: number) => beginnings.every((word) => padded[index].includes(word));
    const withAll = [...padded.keys()].filter(hasAll);
    const ranked = searchPhrase(query);
    return withAll.length === 0 ? ranked : [...new Set([...ranked.filter(hasAll), ...withAll])];
  };
}

function isSameKey(name: string, otherName: string): boolean {
  const [key, other] = [parseKey(name), parseKey(otherName)];
  return !!key && !!other && key.minor === other.minor && semitonesBetween(key, other) === 0;
}

function passesFilters(song: StoredSong, query: SongQuery): boolean {
  const { language, category, theme, key, bpmMin = 0, bpmMax = Infinity } = query;
  return (
    (!language || song.language === language) &&
    (!category || song.category === category) &&
    (!theme || song.themes.some((name) => foldText(name) === foldText(theme))) &&
    (!key || isSameKey(song.originalKey, key)) &&
    song.bpm >= bpmMin &&
    song.bpm <= bpmMax
  );
}

/** Answers the catalog's queries from one set of songs. Each field is prepared on first use. */
export function createOfflineSearch(
  stored: readonly StoredSong[],
  index: Pick<LyricsIndex, 'foldedLyricsOf'>,
): OfflineSearch {
  let sorted: StoredSong[] | undefined;
  const searches: Partial<Record<SearchMode, PhraseSearch>> = {};

  return async (query) => {
    const songs = (sorted ??= sortedByTitle(stored));
    const asked: [SearchMode, string | undefined][] = [
      [query.mode, query.q],
      ['title', query.title],
      ['artist', query.artist],
      ['lyrics', query.lyrics],
    ];
    let found: StoredSong[] | undefined;
    for (const [field, text] of asked) {
      if (!text?.trim()) continue;
      searches[field] ??=
        field === 'lyrics'
          ? createPhraseSearch(await index.foldedLyricsOf(songs))
          : createNameSearch(songs.map((song) => song[field]));
      const matches = foldText(text) ? searches[field](text).map((at) => songs[at]) : [];
      const matching = new Set(found && matches);
      found = found?.filter((song) => matching.has(song)) ?? matches;
    }
    return (found ?? songs).filter((song) => passesFilters(song, query));
  };
}
