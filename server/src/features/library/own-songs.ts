import { ownSongEntity, type OwnSong } from '@salterio/core/contracts/library';
import { buildsOn, copyOf, keepsText } from '@salterio/core/library/collision';
import { MAX_OWN_SONG_BYTES, MAX_OWN_SONGS } from '@salterio/core/rules/library';
import { and, count, eq, inArray, ne, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { announceFavoritesOf } from './favorites';
import { tellBandsOfEdit } from './song-news';
import { forbidden, Refusal } from '../../refusal';
import { readSongs, storeSongs } from '../songs/store';
import { songs } from '../songs/tables';
import { syncedTable, type Writing } from '../sync/synced-table';

async function store(writing: Writing, { replaces, ...song }: OwnSong) {
  const { tx, user, announce } = writing;
  // Someone who left their church while offline keeps the edit, and the song turns private.
  const churchId = song.churchId === user.churchId ? song.churchId : null;
  await storeSongs(tx, [{ ...song, churchId, ownerId: user.id }]);
  announce([user.id], ownSongEntity, [song.id]);
  await announceFavoritesOf(writing, [song.id]);
  await tellBandsOfEdit(tx, song.id);
}

async function checkRoomFor({ tx, user }: Writing, song: OwnSong) {
  const bytes = sql`coalesce(sum(octet_length(${songs.chordPro})), 0)`.mapWith(Number);
  const [others] = await tx
    .select({ songs: count(), bytes })
    .from(songs)
    .where(and(eq(songs.ownerId, user.id), ne(songs.id, song.id)));
  if (
    others.songs >= MAX_OWN_SONGS ||
    others.bytes + Buffer.byteLength(song.chordPro) > MAX_OWN_SONG_BYTES
  ) {
    throw new Refusal(409, 'library-full', 'There is no room for more own songs');
  }
}

export const syncedOwnSongs = syncedTable(ownSongEntity, {
  lock: (_, user) => `own songs ${user.id}`,

  async read(db, userId, ids) {
    const own = await readSongs(db, and(eq(songs.ownerId, userId), inArray(songs.id, ids)));
    return own.map(({ ownerId, ...song }) => ({ ...song, replaces: [] }));
  },

  async create({ record, ...writing }) {
    // Storing would replace the catalog's or another user's song of this id.
    if ((await writing.tx.$count(songs, eq(songs.id, record.id))) > 0) throw forbidden();
    await checkRoomFor(writing, record);
    await store(writing, record);
  },

  async update({ record, current, ...writing }) {
    const { churchId, updatedAt } = record;
    const song = keepsText(record) ? { ...current, churchId, updatedAt } : record;
    if (song.chordPro.length > current.chordPro.length) await checkRoomFor(writing, song);
    await store(writing, song);
  },

  async rescue({ record, current, loser, ...writing }) {
    if (keepsText(record)) return;
    if (!buildsOn(record, current)) {
      const copy = copyOf(loser, randomUUID(), writing.user.language);
      await checkRoomFor(writing, copy);
      await store(writing, copy);
    } else if (loser === record && record.chordPro !== current.chordPro) {
      // The later change left the text alone, so both fit. The time must differ for downloads to
      // notice, and moves back so that it outranks no change that the later one did not.
      const updatedAt = new Date(Date.parse(current.updatedAt) - 1).toISOString();
      await checkRoomFor(writing, record);
      await store(writing, { ...record, churchId: current.churchId, updatedAt });
    }
  },

  async remove({ current, ...writing }) {
    await announceFavoritesOf(writing, [current.id]);
    await writing.tx.delete(songs).where(eq(songs.id, current.id));
  },
});
