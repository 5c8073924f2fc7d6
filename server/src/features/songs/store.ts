import { lyricLines } from '@salterio/core/chart/lyrics';
import { parseChordPro } from '@salterio/core/chart/read-text';
import type { Song } from '@salterio/core/contracts/songs';
import { foldText } from '@salterio/core/text/fold';

import { songs } from './tables';
import type { Db } from '../../db/connect';

/** Inserts songs, or replaces those of the same id, with what search needs. */
export async function storeSongs(db: Db, list: readonly Song[]): Promise<void> {
  for (const song of list) {
    const row = {
      ...song,
      updatedAt: new Date(song.updatedAt),
      foldedTitle: foldText(song.title),
      foldedArtist: foldText(song.artist),
      foldedThemes: song.themes.map(foldText),
      foldedLyrics: foldText(lyricLines(parseChordPro(song.chordPro, song.language)).join(' ')),
    };
    await db.insert(songs).values(row).onConflictDoUpdate({ target: songs.id, set: row });
  }
}
