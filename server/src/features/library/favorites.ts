import { favoriteEntity, type Favorite } from '@salterio/core/contracts/library';
import { downloadLimit, MAX_FAVORITES } from '@salterio/core/rules/library';
import { and, count, eq, inArray, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';

import { favorites } from './tables';
import type { Db } from '../../db/connect';
import { found, Refusal } from '../../refusal';
import { hitColumns } from '../songs/search';
import { songs } from '../songs/tables';
import { visibleTo } from '../songs/visibility';
import { syncedTable, type Announce, type Announcing, type Writing } from '../sync/synced-table';

const favoriteOf = (userId: string, songId: string) =>
  and(eq(favorites.userId, userId), eq(favorites.songId, songId));

/** Only new downloads of catalog songs meet the limit, so a downgrade takes nothing away. */
async function grantDownload({ tx, user }: Writing, asked: Favorite, current?: Favorite) {
  if (!asked.downloadedAt) return null;
  if (current?.downloadedAt) return new Date(current.downloadedAt);
  const [{ used }] = await tx
    .select({ used: count() })
    .from(favorites)
    .innerJoin(songs, eq(songs.id, favorites.songId))
    .where(
      and(eq(favorites.userId, user.id), isNotNull(favorites.downloadedAt), isNull(songs.ownerId)),
    );
  return asked.ownerId || used < downloadLimit(user.plan) ? new Date(asked.updatedAt) : null;
}

export const syncedFavorites = syncedTable(favoriteEntity, {
  lock: (_, user) => `favorites ${user.id}`,

  async read(db, userId, ids) {
    const { downloadedAt, updatedAt } = favorites;
    const rows = await db
      .select({ ...hitColumns, downloadedAt, updatedAt })
      .from(favorites)
      .innerJoin(songs, eq(songs.id, favorites.songId))
      .where(and(eq(favorites.userId, userId), inArray(favorites.songId, ids), visibleTo(userId)));
    return rows.map((row) => ({
      ...row,
      downloadedAt: row.downloadedAt?.toISOString() ?? null,
      updatedAt: row.updatedAt.toISOString(),
    }));
  },

  async create({ record, ...writing }) {
    const { tx, user } = writing;
    const [song] = await tx
      .select({ ownerId: songs.ownerId })
      .from(songs)
      .where(and(eq(songs.id, record.id), visibleTo(user.id)));
    const { ownerId } = found(song);
    if ((await tx.$count(favorites, eq(favorites.userId, user.id))) >= MAX_FAVORITES) {
      throw new Refusal(409, 'too-many-favorites', `At most ${MAX_FAVORITES} favorites`);
    }
    const row = {
      downloadedAt: await grantDownload(writing, { ...record, ownerId }),
      updatedAt: new Date(record.updatedAt),
    };
    await tx.insert(favorites).values({ userId: user.id, songId: record.id, ...row });
  },

  async update({ record, current, ...writing }) {
    const asked = { ...record, ownerId: current.ownerId };
    const downloadedAt = await grantDownload(writing, asked, current);
    await writing.tx
      .update(favorites)
      .set({ downloadedAt, updatedAt: new Date(record.updatedAt) })
      .where(favoriteOf(writing.user.id, record.id));
  },

  remove: ({ tx, user, current }) => tx.delete(favorites).where(favoriteOf(user.id, current.id)),

  removeHidden: ({ tx, user, id, stamp }) =>
    tx.delete(favorites).where(and(favoriteOf(user.id, id), lte(favorites.updatedAt, stamp))),
});

/** A favorite of a user's song shows its title, and is away while that song cannot be seen. */
async function announceFavorites({ tx, announce }: Announcing, which: SQL) {
  const rows = await tx
    .select({ userId: favorites.userId, songId: favorites.songId })
    .from(favorites)
    .innerJoin(songs, eq(songs.id, favorites.songId))
    .where(and(isNotNull(songs.ownerId), which));
  for (const { userId, songId } of rows) announce([userId], favoriteEntity, [songId]);
}

/** For songs that changed, or that gained or lost readers. */
export const announceFavoritesOf = (writing: Announcing, songIds: string[]) =>
  announceFavorites(writing, inArray(songs.id, songIds));

/** A user's church decides whose songs they see, and who sees theirs. */
export async function announceSharedFavorites(tx: Db, userId: string, announce: Announce) {
  for (const side of [favorites.userId, songs.ownerId]) {
    const shared = sql`${side} = ${userId} and ${favorites.userId} <> ${songs.ownerId}`;
    await announceFavorites({ tx, announce }, shared);
  }
}
