import type { Action, Reason, ReportStatus, TargetType } from '@salterio/core/contracts/moderation';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../db/columns';
import { ordinal } from '../../db/ordinal';
import { userReference, users } from '../accounts/tables';

/** The record outlives this person's account, without their name. */
const participant = () => uuid().references(() => users.id, { onDelete: 'set null' });

const caseColumns = () => ({
  id: primaryId(),
  ordinal: ordinal(),
  targetType: text().$type<TargetType>().notNull(),
  /** No foreign key: deleting the content does not make its reports go away. */
  targetId: uuid().notNull(),
  /** The author, or the reported user. */
  subjectId: userReference().notNull(),
  decidedBy: participant(),
  createdAt: instant().notNull(),
});

export const reports = pgTable(
  'reports',
  {
    ...caseColumns(),
    reporterId: participant(),
    reason: text().$type<Reason>().notNull(),
    status: text().$type<ReportStatus>().notNull().default('open'),
  },
  (table) => [
    // Content never changes, so one report of it is all that a person gets. A user can relapse.
    uniqueIndex('reports_once')
      .on(table.reporterId, table.targetType, table.targetId)
      .where(sql`target_type <> 'user' or status = 'open'`),
    index().on(table.targetId),
    index().on(table.subjectId),
    index().on(table.reporterId),
    index().on(table.decidedBy),
    index('reports_open')
      .on(table.ordinal)
      .where(sql`status = 'open'`),
  ],
);

export const decisions = pgTable(
  'decisions',
  { ...caseColumns(), action: text().$type<Action>().notNull(), reason: text().$type<Reason>() },
  (table) => [index().on(table.targetId), index().on(table.subjectId), index().on(table.decidedBy)],
);
