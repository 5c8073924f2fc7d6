import type { BadgeLevel } from '@salterio/core/contracts/invites';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { ordinal } from '../../db/ordinal';
import { userReference, users } from '../accounts/tables';

export const invites = pgTable(
  'invites',
  {
    ordinal: ordinal().primaryKey(),
    inviterId: userReference().notNull(),
    inviteeId: uuid()
      .unique()
      .references(() => users.id, { onDelete: 'set null' }),
    /** A keyed hash that outlives the invitee's account, so that their address counts once. */
    mailboxHash: text().notNull().unique(),
    acceptedAt: instant().notNull(),
  },
  (table) => [index().on(table.inviterId, table.ordinal)],
);

export const badges = pgTable(
  'badges',
  {
    userId: userReference().notNull(),
    level: text().$type<BadgeLevel>().notNull(),
    awardedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.level] })],
);
