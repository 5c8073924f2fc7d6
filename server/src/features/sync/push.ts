import type { Change, ChangeRefusal, SyncRequest } from '@salterio/core/contracts/sync';
import { stampOf } from '@salterio/core/sync/stamp';
import { and, eq } from 'drizzle-orm';
import pg from 'pg';

import { applyDelete, applySave } from './apply';
import { collectNews, nudge, type FeedEnd } from './feed';
import type { Sequel, SyncedTable } from './synced-table';
import { syncReceipts, type ReceiptRow } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { withoutParameters } from '../../log';
import { Refusal } from '../../refusal';
import type { UserRow } from '../accounts/tables';
import { refuseSuspended } from '../moderation/standing';

export type Pusher = { context: Context; tables: ReadonlyMap<string, SyncedTable>; user: UserRow };

/** Null for a failure that may pass, so that the device keeps the change and tries again. */
function lastingRefusal(error: unknown): ChangeRefusal | null {
  if (error instanceof Refusal) {
    const { status, code } = error;
    return status === 401 || status === 429 || status >= 500 ? null : { status, code };
  }
  const cause = withoutParameters(error);
  const state = cause instanceof pg.DatabaseError ? (cause.code ?? '') : '';
  if (state === '23505') return { status: 403, code: 'forbidden' }; // The id is someone else's.
  if (state === '23503') return { status: 404, code: 'not-found' }; // It names a missing row.
  return /^(22|23|54)/.test(state) ? { status: 400, code: 'invalid' } : null;
}

async function apply({ context, tables, user }: Pusher, tx: Db, change: Change, stamp: Date) {
  const table = tables.get(change.entity);
  if (!table) throw new Refusal(400, 'invalid', 'No such entity');
  refuseSuspended(user);
  const news = collectNews();
  const sequels: Sequel[] = [];
  const writing = {
    tx,
    user,
    announce: news.announce,
    bury: news.announceDeleted(stamp),
    afterCommit: (sequel: Sequel) => void sequels.push(sequel),
  };
  await (change.op === 'delete' ? applyDelete : applySave)(table, writing, change, stamp);
  return { ends: await news.write(tx, context.clock.now()), sequels };
}

/** The receipt commits with the change. A simultaneous retry waits on its insert, then reads it. */
function applyOnce(pusher: Pusher, change: Change, stamp: Date, receivedAt: Date) {
  const { context, user } = pusher;
  const { id: changeId, entity, recordId } = change;
  const itsReceipt = and(eq(syncReceipts.userId, user.id), eq(syncReceipts.changeId, changeId));

  return context.db.transaction(async (tx) => {
    const [fresh] = await tx
      .insert(syncReceipts)
      .values({ userId: user.id, changeId, entity, recordId, stamp, receivedAt })
      .onConflictDoNothing()
      .returning();
    if (!fresh) {
      const [receipt] = await tx.select().from(syncReceipts).where(itsReceipt);
      return { receipt, ends: [], sequels: [] };
    }
    try {
      const effects = await tx.transaction((savepoint) => apply(pusher, savepoint, change, stamp));
      return { receipt: fresh, ...effects };
    } catch (error) {
      const refusal = lastingRefusal(error);
      if (!refusal) throw error;
      await tx.update(syncReceipts).set({ refusal }).where(itsReceipt);
      return { receipt: { ...fresh, refusal }, ends: [], sequels: [] };
    }
  });
}

export async function pushChanges(pusher: Pusher, request: SyncRequest): Promise<ReceiptRow[]> {
  const receivedAt = pusher.context.clock.now();
  const receipts: ReceiptRow[] = [];
  const lastEnds = new Map<string, FeedEnd>();
  try {
    for (const change of request.changes) {
      const stamp = stampOf(change, {
        sentAt: request.sentAt,
        receivedAt: receivedAt.getTime(),
        previousStamp: receipts.at(-1)?.stamp.getTime() ?? request.lastStamp,
      });
      const { receipt, ends, sequels } = await applyOnce(
        pusher,
        change,
        new Date(stamp),
        receivedAt,
      );
      receipts.push(receipt);
      for (const end of ends) lastEnds.set(end.userId, end);
      for (const sequel of sequels) sequel(pusher.context);
    }
    return receipts;
  } finally {
    nudge(pusher.context, lastEnds.values());
  }
}
