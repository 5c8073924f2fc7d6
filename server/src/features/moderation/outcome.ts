import type { Outcome } from '@salterio/core/contracts/moderation';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { decisions, reports } from './tables';
import { about, readContent } from './targets';
import type { Db } from '../../db/connect';
import { found, notFound } from '../../refusal';
import { users } from '../accounts/tables';
import { personColumns } from '../people/relations';

export async function readOutcome(db: Db, viewerId: string, id: string): Promise<Outcome> {
  const [row] = await db
    .select({ ...getTableColumns(decisions), subject: personColumns })
    .from(decisions)
    .innerJoin(users, eq(users.id, decisions.subjectId))
    .where(eq(decisions.id, id));
  const decision = found(row);
  const own = decision.subjectId === viewerId;
  const reportedByViewer = and(about(reports, decision), eq(reports.reporterId, viewerId));
  if (!own && !(await db.$count(reports, reportedByViewer))) throw notFound();

  const content = (await readContent(db, decision.targetType, [decision.targetId])).at(0);
  return {
    ...decision,
    text: own && content ? content.text : '',
    postId: content?.status === 'visible' ? content.postId : null,
    createdAt: decision.createdAt.toISOString(),
  };
}
