import type { GameName } from '@salterio/core/contracts/games';
import {
  emptyProgress,
  type LevelResult,
  type Progress,
  progressEntity,
  withResult,
} from '@salterio/core/games/progress';

import { syncedCollection, useRecord } from '@/features/sync/collection';
import { sessionActions } from '@/lib/session';
import { rememberedStore } from '@/lib/storage/remembered';
import { toast } from '@/lib/toast';

const synced = syncedCollection(progressEntity);

/** What was played without an account, until one takes it over. */
const useGuest = rememberedStore<{ games: Partial<Record<GameName, Progress>> }>('games.guest', {
  games: {},
});

export function useProgress(game: GameName): Progress {
  const own = useRecord(synced, game);
  const guest = useGuest((state) => state.games[game]);
  return own ?? guest ?? emptyProgress(game);
}

export const progressActions = {
  read: (game: GameName): Progress =>
    synced.get(game) ?? useGuest.getState().games[game] ?? emptyProgress(game),

  save(progress: Progress) {
    if (sessionActions.account()) synced.save(progress).catch(toast.error);
    else useGuest.setState(({ games }) => ({ games: { ...games, [progress.id]: progress } }));
  },

  /** Returns the level's best score before this play. */
  record(game: GameName, result: LevelResult): number {
    const before = progressActions.read(game);
    if (result.score > 0) progressActions.save(withResult(before, result, new Date()));
    return before.scores[result.level - 1] ?? 0;
  },

  /** Sync merges it with whatever the account already has. */
  async adoptGuestProgress() {
    const played = Object.values(useGuest.getState().games);
    if (played.length === 0) return;
    await synced.save(played);
    useGuest.setState({ games: {} });
  },
};
