import type { RecordState } from '@salterio/core/contracts/sync';
import { MAX_RECORDS_PER_PULL, PULL_BUDGET_CHARS } from '@salterio/core/rules/sync';
import type { SyncedRecord } from '@salterio/core/sync/entity';
import { and, eq, gt } from 'drizzle-orm';

import type { Pusher } from './push';
import { syncFeed } from './tables';

type Reference = { entity: string; recordId: string };

const keyOf = ({ entity, recordId }: Reference) => `${entity} ${recordId}`;

/** Access is decided here, when a record is read, and not when its change was announced. */
async function readVisible({ context, tables, user }: Pusher, references: Reference[]) {
  const records = new Map<string, SyncedRecord>();
  for (const [entity, table] of tables) {
    const ids = references.filter((it) => it.entity === entity).map((it) => it.recordId);
    if (ids.length === 0) continue;
    for (const record of await table.read(context.db, user.id, [...new Set(ids)])) {
      records.set(keyOf({ entity, recordId: record.id }), record);
    }
  }
  return records;
}

/**
 * One page of the user's feed. The records just pushed come too, whatever the page, because the
 * device now stops laying its own versions over them.
 */
export async function pullRecords(pusher: Pusher, after: number, pushed: Reference[]) {
  const page = await pusher.context.db
    .select()
    .from(syncFeed)
    .where(and(eq(syncFeed.userId, pusher.user.id), gt(syncFeed.version, after)))
    .orderBy(syncFeed.version)
    .limit(MAX_RECORDS_PER_PULL);
  const visible = await readVisible(pusher, [...pushed, ...page]);

  const states = new Map<string, RecordState>();
  let chars = 0;
  function include(reference: Reference) {
    if (states.has(keyOf(reference))) return;
    const record = visible.get(keyOf(reference)) ?? null;
    states.set(keyOf(reference), { entity: reference.entity, id: reference.recordId, record });
    chars += JSON.stringify(record).length;
  }

  let taken = 0;
  while (taken < page.length && chars < PULL_BUDGET_CHARS) include(page[taken++]);
  pushed.forEach(include);

  return {
    records: [...states.values()],
    cursor: page[taken - 1]?.version ?? after,
    more: taken < page.length || taken === MAX_RECORDS_PER_PULL,
  };
}
