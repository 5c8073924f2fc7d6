import type { ChangeRefusal } from '@salterio/core/contracts/sync';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { userReference } from '../accounts/tables';

/** The last version in each user's feed. Its row lock makes versions commit in order. */
export const syncCursors = pgTable('sync_cursors', {
  userId: userReference().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
});

/** One row for each record that a user's devices have had to hear of. It holds no content. */
export const syncFeed = pgTable(
  'sync_feed',
  {
    userId: userReference().notNull(),
    entity: text().notNull(),
    recordId: text().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    /** The tombstone: an edit made before this does not bring the record back. */
    deletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entity, table.recordId] }),
    index().on(table.userId, table.version),
  ],
);

/** The answer that each change got, which a retry gets again. */
export const syncReceipts = pgTable(
  'sync_receipts',
  {
    userId: userReference().notNull(),
    changeId: uuid().notNull(),
    entity: text().notNull(),
    recordId: text().notNull(),
    stamp: instant().notNull(),
    refusal: jsonb().$type<ChangeRefusal>(),
    receivedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.changeId] }),
    index().using('brin', table.receivedAt),
  ],
);
export type ReceiptRow = typeof syncReceipts.$inferSelect;
