import { libraryCalls } from '@salterio/core/contracts/library';
import { SONGS_PER_PAGE } from '@salterio/core/rules/songs';
import { and, eq, inArray } from 'drizzle-orm';

import { announceSharedFavorites, syncedFavorites } from './favorites';
import { syncedOwnSongs } from './own-songs';
import { songNewsJob } from './song-news';
import type { Feature } from '../../context';
import { hitColumns } from '../songs/search';
import { readSongs } from '../songs/store';
import { songs } from '../songs/tables';
import { visibleTo } from '../songs/visibility';

const visibleAmong = (ids: string[], userId: string) =>
  and(inArray(songs.id, ids), visibleTo(userId));

export const libraryFeature: Feature = {
  jobs: [songNewsJob],
  synced: [syncedFavorites, syncedOwnSongs],
  accountChanged: announceSharedFavorites,
  closeAccount: announceSharedFavorites,
  routes(api, { db }) {
    api.handle(libraryCalls.churchSongs, async ({ query, user }) => {
      if (!user.churchId) return { items: [], next: null };
      const offset = Number(query.cursor ?? 0);
      const rows = await db
        .select(hitColumns)
        .from(songs)
        .where(and(eq(songs.churchId, user.churchId), visibleTo(user.id)))
        .orderBy(songs.foldedTitle, songs.id)
        .offset(offset)
        .limit(SONGS_PER_PAGE + 1);
      const items = rows.slice(0, SONGS_PER_PAGE);
      return { items, next: rows.length > items.length ? String(offset + items.length) : null };
    });

    api.handle(libraryCalls.versions, async ({ body, user }) => {
      const rows = await db
        .select({ id: songs.id, updatedAt: songs.updatedAt })
        .from(songs)
        .where(visibleAmong(body.ids, user.id));
      return {
        items: rows.map(({ id, updatedAt }) => ({ id, updatedAt: updatedAt.toISOString() })),
      };
    });

    api.handle(libraryCalls.download, async ({ body, user }) => ({
      items: await readSongs(db, visibleAmong(body.ids, user.id)),
    }));
  },
};
