import type { Restriction } from '@salterio/core/contracts/people';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { ordinal } from '../../db/ordinal';
import { userReference } from '../accounts/tables';
import { churches } from '../churches/tables';

export const follows = pgTable(
  'follows',
  {
    ordinal: ordinal().primaryKey(),
    followerId: userReference().notNull(),
    targetUserId: userReference(),
    targetChurchId: uuid().references(() => churches.id, { onDelete: 'cascade' }),
  },
  (table) => [
    uniqueIndex().on(table.followerId, table.targetUserId),
    uniqueIndex().on(table.followerId, table.targetChurchId),
    index().on(table.targetUserId, table.ordinal),
    index().on(table.targetChurchId),
    check('follows_one_target', sql`num_nonnulls(target_user_id, target_church_id) = 1`),
  ],
);

/** Mutes and blocks. */
export const restrictions = pgTable(
  'restrictions',
  {
    userId: userReference().notNull(),
    targetId: userReference().notNull(),
    kind: text().$type<Restriction>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.targetId, table.kind] }),
    index().on(table.targetId),
  ],
);
