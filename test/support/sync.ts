import { ownSongEntity } from '@salterio/core/contracts/library';
import { syncCall } from '@salterio/core/contracts/sync';
import type { Transport } from '@salterio/core/sync/answer';
import { openSyncEngine, type EngineOptions } from '@salterio/core/sync/engine';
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
