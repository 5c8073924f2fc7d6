import { setlistItemEntity, type SetlistItem } from '@salterio/core/contracts/setlists';
import { MAX_SETLIST_SONGS } from '@salterio/core/rules/setlists';
import { and, eq, exists, inArray, notExists, or } from 'drizzle-orm';

import { inListsOf, lockAsMember, lockOf, memberIdsOf } from './access';
import { lentSongs, setlistItems } from './tables';
import { found, Refusal } from '../../refusal';
import { announceFavoritesOf } from '../library/favorites';
import { songs } from '../songs/tables';
import { visibleTo } from '../songs/visibility';
import { keepStageOnItsSong } from '../stage/current-song';
import { syncedTable, type Writing } from '../sync/synced-table';

const loanOf = ({ setlistId, songId }: SetlistItem) =>
  and(eq(lentSongs.setlistId, setlistId), eq(lentSongs.songId, songId));

/** A loan outlasts a removal by someone else, so that they can undo it. */
async function songToAdd({ tx, user }: Writing, item: SetlistItem) {
  const isLent = exists(tx.select().from(lentSongs).where(loanOf(item)));
  const [song] = await tx
    .select({ title: songs.title, ownerId: songs.ownerId })
    .from(songs)
    .where(and(eq(songs.id, item.songId), or(visibleTo(user.id), isLent)));
  return found(song);
}

export const syncedSetlistItems = syncedTable(setlistItemEntity, {
  lock: ({ setlistId }) => lockOf(setlistId),
  audience: (tx, { setlistId }) => memberIdsOf(tx, setlistId),

  async read(db, userId, ids) {
    const rows = await db
      .select()
      .from(setlistItems)
      .where(and(inArray(setlistItems.id, ids), inListsOf(db, userId, setlistItems.setlistId)));
    return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  },

  async create({ record, ...writing }) {
    const { tx, user } = writing;
    const { setlistId, songId } = record;
    await lockAsMember(tx, setlistId, user.id);
    const { title, ownerId } = await songToAdd(writing, record);
    const count = await tx.$count(setlistItems, eq(setlistItems.setlistId, setlistId));
    if (count >= MAX_SETLIST_SONGS) {
      throw new Refusal(409, 'setlist-full', `A setlist has at most ${MAX_SETLIST_SONGS} songs`);
    }
    const updatedAt = new Date(record.updatedAt);
    await tx.insert(setlistItems).values({ ...record, title, updatedAt });
    if (ownerId === user.id) {
      const loan = { setlistId, songId, lenderId: user.id };
      await tx.insert(lentSongs).values(loan).onConflictDoNothing();
    }
    if (ownerId) await announceFavoritesOf(writing, [songId]);
    await keepStageOnItsSong(tx, setlistId);
  },

  async update({ tx, record, current }) {
    const { id, setlistId, songId, title, updatedAt, ...choices } = record;
    if (setlistId !== current.setlistId || songId !== current.songId) {
      throw new Refusal(400, 'invalid', 'An item keeps its setlist and its song');
    }
    await tx
      .update(setlistItems)
      .set({ ...choices, updatedAt: new Date(updatedAt) })
      .where(eq(setlistItems.id, id));
    if (record.position !== current.position) await keepStageOnItsSong(tx, setlistId);
  },

  async remove({ current, ...writing }) {
    const { tx, user } = writing;
    const { id, setlistId, songId } = current;
    await tx.delete(setlistItems).where(eq(setlistItems.id, id));
    const repeats = tx
      .select()
      .from(setlistItems)
      .where(and(eq(setlistItems.setlistId, setlistId), eq(setlistItems.songId, songId)));
    await tx
      .delete(lentSongs)
      .where(and(loanOf(current), eq(lentSongs.lenderId, user.id), notExists(repeats)));
    await announceFavoritesOf(writing, [songId]);
    await keepStageOnItsSong(tx, setlistId, id);
  },
});
