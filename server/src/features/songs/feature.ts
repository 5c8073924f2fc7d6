import { advancedFiltersSchema, songCalls } from '@salterio/core/contracts/songs';
import { isPaidPlan } from '@salterio/core/rules/plans';
import { SHELF_THEMES } from '@salterio/core/rules/songs';
import { and, eq } from 'drizzle-orm';
import { join } from 'node:path';

import { songsAdmin } from './admin';
import { songsUnder } from './chart-files';
import { importSongs } from './import';
import { findSongs } from './search';
import { readSongs } from './store';
import { songs } from './tables';
import { visibleTo } from './visibility';
import type { Feature } from '../../context';
import { CONTENT_DIR } from '../../paths';
import { found, upgradeRequired } from '../../refusal';
import { SetupError } from '../../setup-error';

const ADVANCED = advancedFiltersSchema.keyof().options;

export const songsFeature: Feature = {
  routes(api, { db }) {
    api.handle(songCalls.search, async ({ query, user }) => {
      if (ADVANCED.some((name) => query[name]) && !isPaidPlan(user?.plan)) throw upgradeRequired();
      return findSongs(db, query, user?.id ?? null);
    });

    api.handle(songCalls.shelf, ({ params, query }) =>
      findSongs(db, { ...query, mode: 'title', q: '', theme: SHELF_THEMES[params.id] }, null),
    );

    api.handle(songCalls.read, async ({ params, user }) => {
      const [song] = await readSongs(db, and(eq(songs.id, params.id), visibleTo(user?.id ?? null)));
      return found(song);
    });
  },

  async loadContent(db) {
    await importSongs(db, [songsUnder(join(CONTENT_DIR, 'songs'))], {
      bundled: true,
      onFault(file, fault) {
        throw new SetupError(`${file}: ${fault}`);
      },
    });
  },

  admin: songsAdmin,
};
