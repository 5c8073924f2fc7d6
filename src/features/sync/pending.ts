import type { SyncEngine } from '@salterio/core/sync/engine';
import type { PendingChange } from '@salterio/core/sync/queue';

import { syncActions } from './schedule';
import { currentEngine, signedInEngine, useEngine } from './store';

const NO_CHANGES: readonly PendingChange[] = [];
const changesOf = (engine: SyncEngine | undefined) => engine?.changes() ?? NO_CHANGES;
const countUnsent = (engine: SyncEngine | undefined) =>
  changesOf(engine).filter((change) => !change.refusal).length;

/** Unsent and refused changes, oldest first. */
export const usePendingChanges = () => useEngine(changesOf);
export const useUnsentCount = () => useEngine(countUnsent);
export const useRefusedCount = () =>
  useEngine((engine) => changesOf(engine).length - countUnsent(engine));

export const pendingActions = {
  unsentCount: () => countUnsent(currentEngine()),
  dismiss: async (id: string) => (await signedInEngine()).dismissRefused(id),
  async retry(id: string) {
    await (await signedInEngine()).retryRefused(id);
    await syncActions.syncNow();
  },
};
