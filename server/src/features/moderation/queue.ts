import {
  targetTypeSchema,
  type Case,
  type QueueView,
  type Target,
} from '@salterio/core/contracts/moderation';
import { CASES_PAGE_SIZE } from '@salterio/core/rules/moderation';
import { and, desc, eq, getTableColumns, gt, inArray, isNull, lt, sql } from 'drizzle-orm';

import { decisions, reports } from './tables';
import { readContent } from './targets';
import type { Db } from '../../db/connect';
import { pageFrom } from '../../db/ordinal';
import { users } from '../accounts/tables';
import { personColumns } from '../people/relations';

const VIEWS = {
  open: { table: reports, which: eq(reports.status, 'open') },
  decided: { table: decisions, which: undefined },
  // One case for each suspended person: the one that they were last suspended for.
  suspended: {
    table: decisions,
    which: sql`${users.suspended} and ${decisions.ordinal} = (select max(ordinal) from decisions
      where subject_id = ${users.id} and action = 'suspend')`,
  },
};

/** Open cases go by their first report, oldest first, and the rest by their last decision. */
function listTargets(db: Db, view: QueueView, cursor: string | undefined) {
  const { table, which } = VIEWS[view];
  const open = view === 'open';
  const ordinal = (open ? sql`min(${table.ordinal})` : sql`max(${table.ordinal})`).mapWith(Number);
  const { targetType, targetId } = table;
  return db
    .select({
      targetType,
      targetId,
      ordinal,
      subject: { ...personColumns, suspended: users.suspended },
    })
    .from(table)
    .innerJoin(users, eq(users.id, table.subjectId))
    .where(and(which, isNull(users.deletedAt)))
    .groupBy(targetType, targetId, users.id)
    .having(cursor ? (open ? gt : lt)(ordinal, Number(cursor)) : undefined)
    .orderBy(open ? ordinal : desc(ordinal))
    .limit(CASES_PAGE_SIZE + 1);
}

const dated = <Row extends { createdAt: Date }>({ createdAt, ...row }: Row) => ({
  ...row,
  createdAt: createdAt.toISOString(),
});

export async function pageOfCases(db: Db, view: QueueView, cursor: string | undefined) {
  const targets = await listTargets(db, view, cursor);
  const ids = targets.map(({ targetId }) => targetId);
  const [allReports, allDecisions, ...contents] = await Promise.all([
    db
      .select({ ...getTableColumns(reports), reporter: personColumns })
      .from(reports)
      .leftJoin(users, and(eq(users.id, reports.reporterId), isNull(users.deletedAt)))
      .where(inArray(reports.targetId, ids))
      .orderBy(desc(reports.ordinal)),
    db
      .select({ ...getTableColumns(decisions), decidedBy: personColumns })
      .from(decisions)
      .leftJoin(users, and(eq(users.id, decisions.decidedBy), isNull(users.deletedAt)))
      .where(inArray(decisions.targetId, ids))
      .orderBy(desc(decisions.ordinal)),
    ...targetTypeSchema.options.map((type) => readContent(db, type, ids)),
  ]);

  return pageFrom(targets, CASES_PAGE_SIZE, ({ targetType, targetId, subject }): Case => {
    const belongs = (row: Target) => row.targetType === targetType && row.targetId === targetId;
    return {
      id: targetId,
      targetType,
      subject,
      content: contents.flat().find(belongs) ?? null,
      reports: allReports.filter(belongs).map(dated),
      decisions: allDecisions.filter(belongs).map(dated),
    };
  });
}
