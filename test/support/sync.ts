import { ownSongEntity } from '@salterio/core/contracts/library';
import { syncCall } from '@salterio/core/contracts/sync';
import type { Transport } from '@salterio/core/sync/answer';
import { openSyncEngine, type EngineOptions } from '@salterio/core/sync/engine';
import type { Draft, SyncedRecord, SyncEntity } from '@salterio/core/sync/entity';
import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

import { createMemoryStore } from '../fakes/text-store';

type Client = { http: AxiosInstance };

export const transportOf =
  ({ http }: Client): Transport =>
  async (request) => {
    const { status, data } = await http.post(syncCall.path, request);
    return { status, body: data };
  };

/** One of a user's devices: the app's own engine, with storage in memory, over real HTTP. */
export const openDevice = (client: Client, options: Partial<EngineOptions> = {}) =>
  openSyncEngine({
    queueStore: createMemoryStore(),
    fileStore: createMemoryStore(),
    transport: transportOf(client),
    largeEntities: [ownSongEntity],
    now: Date.now,
    newId: randomUUID,
    onChange: () => {},
    ...options,
  });

/** Saves records from another of the user's devices. */
export async function pushRecords<Item extends SyncedRecord>(
  client: Client,
  entity: SyncEntity<Item, SyncedRecord>,
  records: Draft<Item>[],
) {
  const device = await openDevice(client);
  await device.save(entity, records);
  await device.sync();
}
