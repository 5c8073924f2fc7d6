import type { SongFields } from '@salterio/core/songs/song-fields';
import { and, inArray, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { foldedLyricsOf, foldedName, storeSongs, type StoredSong } from './store';
import { songs } from './tables';
import type { Db } from '../../db/connect';
import { lockKey } from '../sync/lock';

export type Tally = { added: number; updated: number; unchanged: number };

/** The share of its words that an edited song keeps. Below it, a song only has the same name. */
const SAME_SONG_OVERLAP = 0.5;

type Named = Pick<SongFields, 'language' | 'title' | 'artist' | 'chordPro'>;
type Namesake = Named & { id: string; bundled?: boolean };

const nameOf = (song: Named) =>
  [song.language, foldedName(song.title), foldedName(song.artist)].join();

function wordOverlap(a: Named, b: Named): number {
  const [ours, theirs] = [a, b].map((song) => new Set(foldedLyricsOf(song).split(' ')));
  return [...ours].filter((word) => theirs.has(word)).length / Math.min(ours.size, theirs.size);
}

async function namesakesOf(db: Db, batch: SongFields[]) {
  const { id, language, title, artist, chordPro, bundled } = songs;
  const titles = batch.map((song) => foldedName(song.title));
  const rows = await db
    .select({ id, language, title, artist, chordPro, bundled })
    .from(songs)
    .where(and(isNull(songs.ownerId), inArray(songs.foldedTitle, titles)));
  const byName = new Map(batch.map((song): [string, Namesake[]] => [nameOf(song), []]));
  for (const row of rows) byName.get(nameOf(row))?.push(row);
  return byName;
}

/**
 * Merges one import's songs into the catalog, a batch at a time. A song with the same language,
 * title and artist as a stored one, and mostly its words, replaces it and keeps its id.
 */
export function createCatalogMerge(db: Db, bundled: boolean) {
  const tally: Tally = { added: 0, updated: 0, unchanged: 0 };
  // Two arrangements in one import are two songs: neither may replace the other.
  const taken = new Set<string>();

  function place(fields: SongFields, namesakes: Namesake[]): StoredSong[] {
    const same = namesakes.find(({ chordPro }) => chordPro === fields.chordPro);
    const earlier =
      same ??
      namesakes.find(
        (song) =>
          song.bundled === bundled &&
          !taken.has(song.id) &&
          (bundled || wordOverlap(song, fields) >= SAME_SONG_OVERLAP),
      );
    const id = earlier?.id ?? randomUUID();
    taken.add(id);
    tally[same ? 'unchanged' : earlier ? 'updated' : 'added']++;
    if (same) return [];

    if (earlier) earlier.chordPro = fields.chordPro;
    else namesakes.push({ ...fields, id });
    const updatedAt = new Date().toISOString();
    return [{ ...fields, id, bundled, ownerId: null, churchId: null, updatedAt }];
  }

  const add = (batch: SongFields[]) =>
    db.transaction(async (tx) => {
      await lockKey(tx, 'catalog import');
      const namesakes = await namesakesOf(tx, batch);
      await storeSongs(
        tx,
        batch.flatMap((song) => place(song, namesakes.get(nameOf(song)) ?? [])),
      );
    });

  return { tally, add };
}
