import type { Transport } from './answer';
import type { Draft, SyncedRecord, SyncEntity } from './entity';
import { exchange, type SyncOutcome } from './exchange';
import { openQueue, type PendingChange } from './queue';
import { openReplica } from './replica';
import { viewOf, type View } from './view';
import { documentStore, type TextStore } from '../storage/text-store';
import { takeTurns } from '../storage/turns';

export type EngineOptions = {
  /** Both stores belong to one account. */
  queueStore: TextStore;
  fileStore: TextStore;
  transport: Transport;
  /** The entities that have `summarize`. All others sync without being named here. */
  largeEntities: readonly SyncEntity[];
  now: () => number;
  newId: () => string;
  /** Called after records or the queue have changed. */
  onChange: () => void;
};

export type SyncEngine = Awaited<ReturnType<typeof openSyncEngine>>;

const STORAGE_FORMAT = 1;

/** One account's records and PendingChange queue on one device. It keeps no timers. */
export async function openSyncEngine(options: EngineOptions) {
  const { transport, now, newId } = options;
  const files = documentStore(options.fileStore, STORAGE_FORMAT);
  const [queue, replica] = await Promise.all([
    openQueue(documentStore(options.queueStore, STORAGE_FORMAT), files),
    openReplica(files, options.largeEntities),
  ]);
  const views = new Map<string, View>();
  const inStorageTurn = takeTurns();
  const inNetworkTurn = takeTurns();
  let nextSync: Promise<SyncOutcome> | null = null;
  let closed = false;

  function write<Result>(entities: string[], task: () => Promise<Result>) {
    return inStorageTurn(async () => {
      if (closed) throw new Error('This account has been closed on the device');
      try {
        return await task();
      } finally {
        for (const entity of entities) views.delete(entity);
        options.onChange();
      }
    });
  }

  function view(entity: SyncEntity): View {
    const shown = views.get(entity.name) ?? viewOf(entity, replica.table(entity.name), queue.all());
    views.set(entity.name, shown);
    return shown;
  }

  function append(change: Pick<PendingChange, 'entity' | 'op' | 'payload'>, whole?: SyncedRecord) {
    const { entity, op, payload } = change;
    const times = { changedAt: now(), seenAt: replica.progress().seenAt };
    return queue.append(
      { id: newId(), entity, op, recordId: payload.id, payload, ...times },
      whole,
    );
  }

  /** Saving as one types leaves one change: the last is replaced until it has been sent. */
  async function appendSave(entity: SyncEntity, record: SyncedRecord) {
    const last = queue.all().at(-1);
    const replaces =
      last?.entity === entity.name &&
      last.recordId === record.id &&
      !last.attempts &&
      !entity.merge;
    const isNew = (replaces && last.op === 'create') || !view(entity).byId.has(record.id);
    const summary = entity.summarize?.(record);
    await append(
      { entity: entity.name, op: isNew ? 'create' : 'update', payload: summary ?? record },
      summary && record,
    );
    if (replaces) await queue.drop(last);
  }

  function withRefused(id: string, task: (change: PendingChange) => Promise<void>) {
    const find = () => queue.all().filter((change) => change.id === id && change.refusal);
    return write(
      find().map(({ entity }) => entity),
      async () => {
        for (const change of find()) await task(change);
      },
    );
  }

  return {
    /** The same array until the entity changes. */
    list: <Item extends SyncedRecord, Summary extends SyncedRecord>(
      entity: SyncEntity<Item, Summary>,
    ) => view(entity).list as readonly Summary[],

    get: <Item extends SyncedRecord, Summary extends SyncedRecord>(
      entity: SyncEntity<Item, Summary>,
      id: string,
    ) => view(entity).byId.get(id) as Summary | undefined,

    /** The whole of a record that `list` and `get` only summarize. */
    readWhole: <Item extends SyncedRecord>(entity: SyncEntity<Item, SyncedRecord>, id: string) =>
      inStorageTurn(async () => {
        const shown = view(entity).byId.get(id);
        if (!shown || !entity.summarize) return shown ?? null;
        const unsent = queue.all().find((change) => change.payload === shown && change.filed);
        return unsent ? queue.wholePayload(unsent) : replica.readLarge(entity.name, id);
      }) as Promise<Item | null>,

    /** Resolves once the records are stored. One that breaks its schema rejects them all. */
    save: <Item extends SyncedRecord>(
      entity: SyncEntity<Item, SyncedRecord>,
      drafts: readonly Draft<Item>[],
    ) =>
      write([entity.name], async () => {
        const updatedAt = new Date(now() + replica.progress().clockOffsetMs).toISOString();
        const records = drafts.map((draft) => entity.schema.parse({ ...draft, updatedAt }));
        for (const record of records) await appendSave(entity, record);
      }),

    remove: (entity: SyncEntity, ids: readonly string[]) =>
      write([entity.name], async () => {
        for (const id of ids) {
          const payload = view(entity).byId.get(id);
          if (payload) await append({ entity: entity.name, op: 'delete', payload });
        }
      }),

    /** Unsent and refused changes, oldest first. */
    changes: queue.all,
    progress: replica.progress,

    dismissRefused: (id: string) => withRefused(id, queue.drop),

    /** Queues a refused change again, as a new edit. */
    retryRefused: (id: string) =>
      withRefused(id, async (change) => {
        const whole = change.filed ? await queue.wholePayload(change) : null;
        await append(change, whole ?? undefined);
        await queue.drop(change);
      }),

    /** Calls made during an exchange share the one that follows it. */
    sync(): Promise<SyncOutcome> {
      nextSync ??= inNetworkTurn(() => {
        nextSync = null;
        return exchange({ queue, replica, transport, now, write });
      });
      return nextSync;
    },

    /** Once this resolves, the engine never touches its stores again. */
    close: () =>
      inStorageTurn(async () => {
        closed = true;
      }),
  };
}
