import type { Reason, Target } from '@salterio/core/contracts/moderation';
import { REPORTS_TO_HIDE } from '@salterio/core/rules/moderation';
import { and, eq, isNotNull } from 'drizzle-orm';

import { reports } from './tables';
import { about, lockTarget, setStatus } from './targets';
import type { Context } from '../../context';
import { notFound, Refusal } from '../../refusal';
import { findUser } from '../accounts/account';
import { withNotifications } from '../notifications/notify';

export const fileReport = (
  context: Context,
  reporterId: string,
  report: Target & { reason: Reason },
) =>
  withNotifications(context, async (tx, tell) => {
    const { targetType, targetId } = report;
    const content = await lockTarget(tx, report);
    const subjectId = targetType === 'user' ? targetId : content?.authorId;
    const exists = subjectId && content?.status !== 'removed' && (await findUser(tx, subjectId));
    if (!exists) throw notFound();
    if (subjectId === reporterId) throw new Refusal(400, 'invalid', 'You cannot report yourself');

    const [isNew] = await tx
      .insert(reports)
      .values({ ...report, subjectId, reporterId, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning({ id: reports.id });
    if (!isNew || targetType !== 'post' || content?.status !== 'visible') return;

    // A deleted account's report stays for moderators, but its owner may be back as someone new.
    const open = and(
      about(reports, report),
      eq(reports.status, 'open'),
      isNotNull(reports.reporterId),
    );
    if ((await tx.$count(reports, open)) < REPORTS_TO_HIDE) return;
    await setStatus(tx, report, 'hidden');
    await tell({ userId: subjectId, kind: 'under-review', refId: targetId });
  });
