import type { NotificationKind } from '@salterio/core/contracts/notifications';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../db/columns';
import { ordinal } from '../../db/ordinal';
import { userReference } from '../accounts/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    ordinal: ordinal(),
    userId: userReference().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    refId: text().notNull(),
    detail: text().notNull().default(''),
    actorId: userReference(),
    readAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.ordinal),
    index().on(table.refId),
    index().on(table.actorId),
    // Reacting, following or joining, undoing it and doing it again tells the other person once.
    uniqueIndex('notifications_once')
      .on(table.userId, table.kind, table.refId, table.actorId)
      .where(sql`kind in ('reaction', 'follow', 'setlist-joined')`),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;
