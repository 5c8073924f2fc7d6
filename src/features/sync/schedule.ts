import { retryDelayMs } from '@salterio/core/sync/answer';
import type { SyncOutcome } from '@salterio/core/sync/exchange';
import { create } from 'zustand';

import { connectionActions } from '@/lib/connection';
import { sessionActions } from '@/lib/session';

import { currentEngine, localAccount } from './store';

/** Lets the edits of one gesture travel together. */
const GATHER_MS = 250;

type State = { running: number; failures: number; lastOutcome: SyncOutcome | null };

const useStore = create<State>(() => ({ running: 0, failures: 0, lastOutcome: null }));
export const useIsSyncing = () => useStore((state) => state.running > 0);
export const useHasTriedSync = () => useStore((state) => state.lastOutcome !== null);

let timer: ReturnType<typeof setTimeout> | undefined;
let latest: Promise<unknown> = Promise.resolve();

/** A sync that is already due stays due, so that edits do not cut a backoff short. */
function syncIn(delayMs: number) {
  timer ??= setTimeout(() => {
    timer = undefined;
    // The connection's return starts a sync of its own.
    if (!connectionActions.isOffline()) void syncActions.syncNow();
  }, delayMs);
}

async function attempt(): Promise<SyncOutcome> {
  const accountId = sessionActions.account()?.id;
  try {
    const local = await localAccount();
    return local && sessionActions.token() ? await local.engine.sync() : 'signedOut';
  } catch (error) {
    if (sessionActions.account()?.id !== accountId) return 'signedOut';
    console.error(error);
    return 'unreachable';
  }
}

async function run(): Promise<SyncOutcome> {
  clearTimeout(timer);
  timer = undefined;
  useStore.setState(({ running }) => ({ running: running + 1 }));
  const lastOutcome = await attempt();
  const failures = lastOutcome === 'unreachable' ? useStore.getState().failures + 1 : 0;
  useStore.setState(({ running }) => ({ running: running - 1, failures, lastOutcome }));
  if (failures > 0) syncIn(retryDelayMs(failures, Math.random));
  return lastOutcome;
}

export const syncActions = {
  /** Never rejects. `synced` means that all was sent and all news received. */
  syncNow(): Promise<SyncOutcome> {
    const outcome = run();
    latest = outcome;
    return outcome;
  },

  syncSoon: () => syncIn(GATHER_MS),

  /** A nudge about this device's own push arrives before that push's answer does. */
  async catchUpTo(cursor: number) {
    await latest;
    if (cursor > (currentEngine()?.progress().cursor ?? 0)) await syncActions.syncNow();
  },
};

sessionActions.onTokenChange(() => useStore.setState({ failures: 0, lastOutcome: null }));
