import type { Change } from '@salterio/core/contracts/sync';
import type { SyncedRecord } from '@salterio/core/sync/entity';
import { and, eq, gt } from 'drizzle-orm';

import { lockKey } from './lock';
import type { Announce, SyncedTable, Writing } from './synced-table';
import { syncFeed } from './tables';
import { forbidden, Refusal } from '../../refusal';

/** Reads the stored record once no other push can be changing it. */
async function readLocked(
  table: SyncedTable,
  { tx, user }: Writing,
  id: string,
  incoming?: SyncedRecord,
) {
  const read = async () => (await table.read(tx, user.id, [id])).find((found) => found.id === id);
  if (table.lock) {
    const record = incoming ?? (await read());
    if (record) await lockKey(tx, table.lock(record, user));
  }
  await lockKey(tx, id);
  return read();
}

async function audienceOf(table: SyncedTable, { tx, user }: Writing, record?: SyncedRecord) {
  return [user.id, ...((record && (await table.audience?.(tx, record))) ?? [])];
}

async function wasDeletedLater(table: SyncedTable, { tx, user }: Writing, record: SyncedRecord) {
  const tombstone = and(
    eq(syncFeed.userId, user.id),
    eq(syncFeed.entity, table.entity.name),
    eq(syncFeed.recordId, record.id),
    gt(syncFeed.deletedAt, new Date(record.updatedAt)),
  );
  return (await tx.$count(syncFeed, tombstone)) > 0;
}

/** A tie goes to the change, since one device's changes may share a stamp and arrive in order. */
const isLater = (stored: SyncedRecord, stamp: Date) => new Date(stored.updatedAt) > stamp;

export async function applySave(table: SyncedTable, writing: Writing, change: Change, stamp: Date) {
  const { entity } = table;
  const parsed = entity.schema.safeParse({
    ...(typeof change.payload === 'object' ? change.payload : null),
    updatedAt: stamp.toISOString(),
  });
  if (!parsed.success || parsed.data.id !== change.recordId) {
    throw new Refusal(400, 'invalid', `Not a valid ${entity.name}`);
  }
  const record = parsed.data;
  const current = await readLocked(table, writing, record.id, record);

  if (!current) {
    if (await wasDeletedLater(table, writing, record)) return;
    await table.create({ ...writing, record });
  } else if (entity.merge) {
    const { updatedAt } = isLater(current, stamp) ? current : record;
    const merged = { ...entity.merge(current, record), updatedAt };
    await table.update({ ...writing, record: merged, current });
  } else {
    const loser = isLater(current, stamp) ? record : current;
    await table.rescue?.({ ...writing, record, current, loser });
    if (loser === record) return;
    await table.update({ ...writing, record, current });
  }
  writing.announce(await audienceOf(table, writing, current ?? record), entity, [record.id]);
}

export async function applyDelete(
  table: SyncedTable,
  writing: Writing & { bury: Announce },
  { recordId }: Change,
  stamp: Date,
) {
  if (!table.remove) throw forbidden();
  const current = await readLocked(table, writing, recordId);
  if (current && isLater(current, stamp)) return;
  writing.bury(await audienceOf(table, writing, current), table.entity, [recordId]);
  if (current) await table.remove({ ...writing, current });
  else await table.removeHidden?.({ ...writing, id: recordId, stamp });
}
