import { gameCalls } from '@salterio/core/contracts/games';
import { eq } from 'drizzle-orm';

import { readBoard } from './board';
import { syncedProgress } from './progress';
import { gameProgress } from './tables';
import type { Feature } from '../../context';

export const gamesFeature: Feature = {
  synced: [syncedProgress],
  routes(api, context) {
    api.handle(gameCalls.board, async ({ user, params, query }) => ({
      rows: await readBoard(context, user, params.game, query),
    }));
  },
  async closeAccount(tx, userId) {
    await tx.delete(gameProgress).where(eq(gameProgress.userId, userId));
  },
};
