import type { SongFields } from '@salterio/core/songs/song-fields';
import { sql } from 'drizzle-orm';

import { createCatalogMerge, type Tally } from './catalog-merge';
import type { FileSongs } from './chart-files';
import { songs, songWords } from './tables';
import type { Db } from '../../db/connect';

const SONGS_PER_BATCH = 500;

type ImportOptions = {
  bundled?: boolean;
  onFault: (file: string, fault: string) => void;
  onProgress?: (tally: Tally) => void;
};

export async function importSongs(
  db: Db,
  sources: (AsyncIterable<FileSongs> | Iterable<FileSongs>)[],
  { bundled = false, onFault, onProgress }: ImportOptions,
): Promise<Tally> {
  const { tally, add } = createCatalogMerge(db, bundled);
  const batch: SongFields[] = [];
  for (const source of sources) {
    for await (const { file, fault, songs: read } of source) {
      if (fault) onFault(file, fault);
      if (batch.push(...read) < SONGS_PER_BATCH) continue;
      await add(batch.splice(0));
      onProgress?.(tally);
    }
  }
  await add(batch);

  if (tally.added + tally.updated > 0) {
    // Every search reads through the index's unsorted additions until they are merged.
    await db.execute(sql`select gin_clean_pending_list('songs_terms_index')`);
    await db.execute(sql`analyze ${songs}, ${songWords}`);
  }
  return tally;
}
