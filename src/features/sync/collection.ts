import type { Draft, SyncedRecord, SyncEntity } from '@salterio/core/sync/entity';

import { useIsOffline } from '@/lib/connection';
import { useAccount } from '@/lib/session';

import { syncActions, useHasTriedSync } from './schedule';
import { currentEngine, onEngineChange, signedInEngine, useEngine } from './store';

const NONE: readonly never[] = [];

const asList = <Value>(given: Value | readonly Value[]) =>
  (Array.isArray(given) ? given : [given]) as readonly Value[];

/** The signed-in account's records of one entity. They are read from the device, always. */
export function syncedCollection<Item extends SyncedRecord, Summary extends SyncedRecord>(
  entity: SyncEntity<Item, Summary>,
) {
  const all = (): readonly Summary[] => currentEngine()?.list(entity) ?? NONE;
  return {
    entity,
    all,
    get: (id: string) => currentEngine()?.get(entity, id),

    /** Resolves once stored on the device, and rejects without an account. */
    async save(drafts: Draft<Item> | readonly Draft<Item>[]) {
      await (await signedInEngine()).save<Item>(entity, asList(drafts));
      syncActions.syncSoon();
    },

    async remove(ids: string | readonly string[]) {
      await (await signedInEngine()).remove(entity, asList(ids));
      syncActions.syncSoon();
    },

    /** Tells of every change to these records, including their loading and a sign-out. */
    subscribe(listener: (records: readonly Summary[]) => void) {
      let known = all();
      return onEngineChange(() => {
        if (known !== all()) listener((known = all()));
      });
    },
  };
}

type Readable<Item extends SyncedRecord, Summary extends SyncedRecord> = {
  entity: SyncEntity<Item, Summary>;
};

export const useRecords = <Item extends SyncedRecord, Summary extends SyncedRecord>({
  entity,
}: Readable<Item, Summary>): readonly Summary[] =>
  useEngine((engine) => engine?.list(entity) ?? NONE);

export const useRecord = <Item extends SyncedRecord, Summary extends SyncedRecord>(
  { entity }: Readable<Item, Summary>,
  id: string,
) => useEngine((engine) => engine?.get(entity, id));

/** False while the records are being read, or fetched for the first time on this device. */
export function useSyncReady(): boolean {
  const account = useAccount();
  const offline = useIsOffline();
  const tried = useHasTriedSync();
  const opened = useEngine((engine) => engine !== undefined);
  const complete = useEngine((engine) => engine?.progress().complete ?? false);
  return !account || (opened && (complete || tried || offline));
}
