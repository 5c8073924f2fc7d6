import { ownSongEntity } from '@salterio/core/contracts/library';
import { syncCall } from '@salterio/core/contracts/sync';
import { SYNC_TIMEOUT_MS } from '@salterio/core/rules/sync';
import { takeTurns } from '@salterio/core/storage/turns';
import type { Transport } from '@salterio/core/sync/answer';
import { openSyncEngine, type SyncEngine } from '@salterio/core/sync/engine';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { ApiError } from '@/lib/api-error';
import { callApi } from '@/lib/http';
import { sessionActions } from '@/lib/session';

import { accountStorage, type AccountStorage } from './account-storage';

/** The signed-in account's data on this device. */
export type LocalAccount = {
  id: string;
  engine: SyncEngine;
  storage: AccountStorage;
  /** What else writes to the storage, and must stop before it is erased. */
  closers: (() => Promise<void>)[];
};

const useStore = create<{ local: LocalAccount | null }>(() => ({ local: null }));
const inTurn = takeTurns();

/** Reads from the engine, again after each of its changes. `select` must give stable values. */
export const useEngine = <Value>(select: (engine: SyncEngine | undefined) => Value) =>
  useStore((state) => select(state.local?.engine));

export const currentEngine = () => useStore.getState().local?.engine;
export const onEngineChange = (listener: () => void) => useStore.subscribe(listener);

const transportOf =
  (accountId: string): Transport =>
  async (body) => {
    if (sessionActions.account()?.id !== accountId) return null;
    try {
      return { status: 200, body: await callApi(syncCall, { body }, { timeout: SYNC_TIMEOUT_MS }) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: error.status, body: { code: error.code, message: error.message } };
    }
  };

async function open(id: string): Promise<LocalAccount> {
  const storage = accountStorage(id);
  const engine = await openSyncEngine({
    queueStore: storage.queue,
    fileStore: storage.folder('sync'),
    transport: transportOf(id),
    largeEntities: [ownSongEntity],
    now: Date.now,
    newId: randomUUID,
    onChange: () => useStore.setState({}),
  });
  return { id, engine, storage, closers: [engine.close] };
}

/** Opens the account's data if that is still to do. Null when nobody is signed in. */
export function localAccount(): Promise<LocalAccount | null> {
  return inTurn(async () => {
    const id = sessionActions.account()?.id;
    if (id && !useStore.getState().local) {
      const local = await open(id);
      if (sessionActions.account()?.id === id) useStore.setState({ local });
    }
    return useStore.getState().local;
  });
}

export async function signedInEngine(): Promise<SyncEngine> {
  const local = await localAccount();
  if (!local) throw new ApiError(401, 'sign-in-required', 'Sign in first');
  return local.engine;
}

sessionActions.onAccountChange((now, before) => {
  const { local } = useStore.getState();
  useStore.setState({ local: null });
  inTurn(async () => {
    await Promise.all(local?.closers.map((close) => close()) ?? []);
    // Only signing out warns of unsent changes. After an expired session they wait for their owner.
    const mustWait = now && (!local || local.engine.changes().length > 0);
    if (before && !mustWait) await accountStorage(before.id).erase();
  })
    .then(localAccount)
    .catch(console.error);
});
