import type { SyncedRecord } from './entity';
import type { Change, ChangeRefusal } from '../contracts/sync';
import type { DocumentStore } from '../storage/text-store';

export type PendingChange = Omit<Change, 'payload'> & {
  /** The record, or its summary when `filed`. A delete keeps the record as it last was. */
  payload: SyncedRecord;
  /** The whole record is in a file, since the queue's own storage is small on Android. */
  filed: boolean;
  order: number;
  attempts: number;
  /** Set once the server turns it down. It is then kept for the user to see, and not sent. */
  refusal?: ChangeRefusal;
};

export type Queue = Awaited<ReturnType<typeof openQueue>>;

const fileOf = (change: PendingChange) => `change.${change.id}`;

/** Each change is an entry of its own, so storing one never rewrites the others. */
export async function openQueue(entries: DocumentStore, files: DocumentStore) {
  const keys = await entries.keys();
  const stored = await Promise.all(keys.map((key) => entries.read<PendingChange>(key)));
  let changes: readonly PendingChange[] = stored
    .filter((change) => change !== null)
    .sort((a, b) => a.order - b.order);

  return {
    all: () => changes,

    async append(draft: Omit<PendingChange, 'order' | 'attempts' | 'filed'>, whole?: SyncedRecord) {
      const order = (changes.at(-1)?.order ?? 0) + 1;
      const change = { ...draft, order, attempts: 0, filed: whole !== undefined };
      if (whole) await files.write(fileOf(change), whole);
      await entries.write(change.id, change);
      changes = [...changes, change];
    },

    async update(change: PendingChange) {
      await entries.write(change.id, change);
      changes = changes.map((other) => (other.id === change.id ? change : other));
    },

    async drop(change: PendingChange) {
      await entries.remove(change.id);
      changes = changes.filter((other) => other.id !== change.id);
      if (change.filed) await files.remove(fileOf(change));
    },

    wholePayload: async (change: PendingChange) =>
      change.filed ? files.read<SyncedRecord>(fileOf(change)) : change.payload,
  };
}
