import { libraryCalls } from '@salterio/core/contracts/library';
import { and, inArray } from 'drizzle-orm';

import { syncedFavorites } from './favorites';
import { syncedOwnSongs } from './own-songs';
import { readSongs } from './read-songs';
import type { Feature } from '../../context';
import { songs } from '../songs/tables';
import { visibleTo } from '../songs/visibility';

const visibleAmong = (ids: string[], userId: string) =>
  and(inArray(songs.id, ids), visibleTo(userId));

export const libraryFeature: Feature = {
  synced: [syncedFavorites, syncedOwnSongs],
  routes(api, { db }) {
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
