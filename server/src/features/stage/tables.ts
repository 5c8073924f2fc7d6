import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { userReference } from '../accounts/tables';
import { setlistReference } from '../setlists/tables';

export const stageStates = pgTable(
  'stage_states',
  {
    setlistId: setlistReference().primaryKey(),
    /** No reference: a leader may move to an item that is still in their device's queue. */
    itemId: uuid(),
    itemIndex: integer().notNull().default(0),
    sectionIndex: integer().notNull().default(0),
    chordIndex: integer().notNull().default(0),
    seq: integer().notNull().default(0),
    leaderId: userReference().notNull(),
    leaderSeenAt: instant(),
  },
  (table) => [index().on(table.leaderId)],
);
export type StageRow = typeof stageStates.$inferSelect;
