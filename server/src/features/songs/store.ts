import { lyricLines } from '@salterio/core/chart/lyrics';
import { parseChordPro } from '@salterio/core/chart/read-text';
import type { Song } from '@salterio/core/contracts/songs';
import { MAX_QUERY_LENGTH } from '@salterio/core/rules/songs';
import { foldText } from '@salterio/core/text/fold';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { learnWords } from './lexicon';
import { songs } from './tables';
import { termsOf } from './terms';
import type { Db } from '../../db/connect';

export type StoredSong = Song & { bundled?: boolean };

export const foldedLyricsOf = ({ chordPro, language }: Pick<Song, 'chordPro' | 'language'>) =>
  foldText(lyricLines(parseChordPro(chordPro, language)).join(' '));

export const foldedName = (name: string) => foldText(name).slice(0, MAX_QUERY_LENGTH);

function rowOf(song: StoredSong) {
  const [title, artist] = [song.title, song.artist].map(foldedName);
  const lyrics = foldedLyricsOf(song);
  return {
    ...song,
    updatedAt: new Date(song.updatedAt),
    foldedTitle: title,
    foldedArtist: artist,
    foldedLyrics: lyrics,
    foldedThemes: song.themes.map(foldText),
    terms: termsOf({ title, artist, lyrics }),
  };
}

const INCOMING = Object.fromEntries(
  Object.keys(getTableColumns(songs))
    .filter((name) => name !== 'id')
    .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
);

/** Inserts songs, or replaces those of the same id, with what search needs. */
export async function storeSongs(db: Db, list: readonly StoredSong[]): Promise<void> {
  if (list.length === 0) return;
  const rows = list.map(rowOf);
  await db.insert(songs).values(rows).onConflictDoUpdate({ target: songs.id, set: INCOMING });

  // A private song's words stay out of the lexicon, which everyone's searches use.
  const words = rows
    .filter((row) => !row.ownerId)
    .flatMap((row) => `${row.foldedTitle} ${row.foldedArtist} ${row.foldedLyrics}`.split(' '));
  if (words.length > 0) await learnWords(db, new Set(words));
}

export async function readSongs(db: Db, which: SQL | undefined): Promise<Song[]> {
  const { bundled, foldedTitle, foldedArtist, foldedThemes, foldedLyrics, terms, ...columns } =
    getTableColumns(songs);
  const rows = await db.select(columns).from(songs).where(which);
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}
