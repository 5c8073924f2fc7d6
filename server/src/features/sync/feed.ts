import { syncNudge } from '@salterio/core/contracts/sync';
import { sql } from 'drizzle-orm';

import type { Announce } from './synced-table';
import { syncCursors, syncFeed } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { userRoom } from '../../realtime/rooms';
import { emitEvent } from '../../realtime/sockets';

type Entry = { entity: string; recordId: string; deletedAt: Date | null };
export type FeedEnd = typeof syncCursors.$inferSelect;

// PostgreSQL takes 65,535 parameters in a statement.
const ROWS_PER_INSERT = 5_000;

/** Gathers what a transaction announces, to write it in one step at its end. */
export function collectNews() {
  const byUser = new Map<string, Map<string, Entry>>();

  const note =
    (deletedAt: Date | null): Announce =>
    (userIds, { name: entity }, recordIds) => {
      for (const userId of userIds) {
        for (const recordId of recordIds) {
          const entries = byUser.get(userId) ?? new Map<string, Entry>();
          const key = `${entity} ${recordId}`;
          if (deletedAt || !entries.has(key)) entries.set(key, { entity, recordId, deletedAt });
          byUser.set(userId, entries);
        }
      }
    };

  /**
   * The cursors stay locked until the commit, so a pull never sees a version before a lower one.
   * They are the transaction's last locks and are taken in order, which rules out deadlock.
   * Versions follow the clock, so that they are not handed out twice after a restored backup.
   */
  async function write(tx: Db, now: Date): Promise<FeedEnd[]> {
    if (byUser.size === 0) return [];
    const floor = now.getTime();
    const entriesOf = (userId: string) => [...(byUser.get(userId)?.values() ?? [])];
    const userIds = [...byUser.keys()].sort();
    const ends = await tx
      .insert(syncCursors)
      .values(userIds.map((userId) => ({ userId, version: floor + entriesOf(userId).length })))
      .onConflictDoUpdate({
        target: syncCursors.userId,
        set: { version: sql`excluded.version + greatest(0, ${syncCursors.version} - ${floor})` },
      })
      .returning();

    const rows = ends.flatMap(({ userId, version }) =>
      entriesOf(userId).map((entry, index, { length }) => ({
        ...entry,
        userId,
        version: version - length + index + 1,
      })),
    );
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      await tx
        .insert(syncFeed)
        .values(rows.slice(start, start + ROWS_PER_INSERT))
        .onConflictDoUpdate({
          target: [syncFeed.userId, syncFeed.entity, syncFeed.recordId],
          set: {
            version: sql`excluded.version`,
            deletedAt: sql`greatest(${syncFeed.deletedAt}, excluded.deleted_at)`,
          },
        });
    }
    return ends;
  }

  return { announce: note(null), announceDeleted: note, write };
}

export function nudge({ io }: Context, ends: Iterable<FeedEnd>): void {
  for (const { userId, version } of ends) {
    emitEvent(io.to(userRoom(userId)), syncNudge, { cursor: version });
  }
}

/** A transaction that changes synced records, or who may see them, outside a device's push. */
export async function withSync<Result>(
  context: Context,
  work: (tx: Db, announce: Announce) => Promise<Result>,
): Promise<Result> {
  const news = collectNews();
  const { result, ends } = await context.db.transaction(async (tx) => ({
    result: await work(tx, news.announce),
    ends: await news.write(tx, context.clock.now()),
  }));
  nudge(context, ends);
  return result;
}
