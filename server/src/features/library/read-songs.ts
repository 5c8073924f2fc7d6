import type { Song } from '@salterio/core/contracts/songs';
import { getTableColumns, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/connect';
import { songs } from '../songs/tables';

export async function readSongs(db: Db, which: SQL | undefined): Promise<Song[]> {
  const { foldedTitle, foldedArtist, foldedThemes, foldedLyrics, lyricWords, ...columns } =
    getTableColumns(songs);
  const rows = await db.select(columns).from(songs).where(which);
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}
