import type { SyncedRecord, SyncEntity } from './entity';
import type { SyncResponse } from '../contracts/sync';
import type { DocumentStore } from '../storage/text-store';

type Progress = {
  cursor: number;
  lastStamp: number;
  /** The server's time at its last answer, and how far ahead of the device's clock that was. */
  seenAt: number;
  clockOffsetMs: number;
  /** Whether a pull has ever reached the end. */
  complete: boolean;
  entities: string[];
};

export type Replica = Awaited<ReturnType<typeof openReplica>>;

const FRESH: Progress = {
  cursor: 0,
  lastStamp: 0,
  seenAt: 0,
  clockOffsetMs: 0,
  complete: false,
  entities: [],
};
const PROGRESS_FILE = 'progress';
const tableFile = (entity: string) => `table.${entity}`;
const recordFile = (entity: string, id: string) => `record.${entity}.${id}`;

/** The device's copy of what the server has confirmed. */
export async function openReplica(files: DocumentStore, largeEntities: readonly SyncEntity[]) {
  let progress = (await files.read<Progress>(PROGRESS_FILE)) ?? FRESH;
  const tables = new Map<string, ReadonlyMap<string, SyncedRecord>>();

  /** The server still has what a damaged file held. */
  function pullEverythingAgain() {
    progress = { ...progress, cursor: 0, complete: false };
  }

  await Promise.all(
    progress.entities.map(async (entity) => {
      const records = await files.read<SyncedRecord[]>(tableFile(entity));
      if (records) tables.set(entity, new Map(records.map((record) => [record.id, record])));
      else pullEverythingAgain();
    }),
  );

  async function keptInMemory(entity: string, id: string, record: SyncedRecord | null) {
    const large = largeEntities.find(({ name }) => name === entity);
    if (!large?.summarize) return record;
    const file = recordFile(entity, id);
    await (record ? files.write(file, record) : files.remove(file));
    return record && large.summarize(record);
  }

  return {
    progress: () => progress,
    table: (entity: string) => tables.get(entity),

    async readLarge(entity: string, id: string) {
      const record = await files.read<SyncedRecord>(recordFile(entity, id));
      if (!record) pullEverythingAgain();
      return record;
    },

    /** The cursor is stored last: after a crash the same records are simply pulled again. */
    async absorb(response: SyncResponse, deviceTime: number) {
      const changed = new Map<string, Map<string, SyncedRecord>>();
      for (const { entity, id, record } of response.records) {
        const table = changed.get(entity) ?? new Map(tables.get(entity));
        changed.set(entity, table);
        const kept = await keptInMemory(entity, id, record);
        if (kept) table.set(id, kept);
        else table.delete(id);
      }
      for (const [entity, table] of changed) {
        await files.write(tableFile(entity), [...table.values()]);
      }
      const next: Progress = {
        cursor: response.cursor,
        lastStamp: response.receipts.at(-1)?.stamp ?? progress.lastStamp,
        seenAt: response.serverTime,
        clockOffsetMs: response.serverTime - deviceTime,
        complete: progress.complete || !response.more,
        entities: [...new Set([...tables.keys(), ...changed.keys()])],
      };
      await files.write(PROGRESS_FILE, next);
      for (const [entity, table] of changed) tables.set(entity, table);
      progress = next;
    },
  };
}
