import type { Action, Reason, ReportStatus, Target } from '@salterio/core/contracts/moderation';
import type { ContentStatus } from '@salterio/core/contracts/wall';
import { NEUTRAL_NAMES, possibleActions } from '@salterio/core/rules/moderation';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { decisions, reports } from './tables';
import { about, lockTarget, setStatus, type Content } from './targets';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { forbidden, found, Refusal } from '../../refusal';
import { publishAccount } from '../accounts/account';
import { users } from '../accounts/tables';
import { setAvatar } from '../media/avatars';
import { releaseMedia } from '../media/files';
import { withdrawNotifications, withNotifications } from '../notifications/notify';

type Effect = { reports?: ReportStatus; content?: ContentStatus; suspended?: boolean };

const EFFECTS: Record<Action, Effect> = {
  dismiss: { reports: 'dismissed', content: 'visible' },
  hide: { reports: 'actioned', content: 'hidden' },
  remove: { reports: 'actioned', content: 'removed' },
  reset: { reports: 'actioned' },
  suspend: { reports: 'actioned', content: 'hidden', suspended: true },
  reinstate: { suspended: false },
};

/** Says whether the content changed. */
async function changeContent(tx: Db, content: Content | undefined, status?: ContentStatus) {
  if (!content || !status || content.status === status || content.status === 'removed')
    return false;
  await setStatus(tx, content, status);
  if (status !== 'removed') return true;

  const { media, postId, targetType, targetId } = content;
  if (media) await releaseMedia(tx, [media.id]);
  if (postId)
    await withdrawNotifications(tx, postId, targetType === 'comment' ? targetId : undefined);
  return true;
}

/** Returns the user as they are now, or null if the action leaves them alone. */
async function changeUser(tx: Db, subject: typeof users.$inferSelect, action: Action) {
  const { suspended } = EFFECTS[action];
  if (action !== 'reset' && suspended === undefined) return null;
  if (action === 'reset') await setAvatar(tx, subject.id, null);
  const [changed] = await tx
    .update(users)
    .set(action === 'reset' ? { displayName: NEUTRAL_NAMES[subject.language] } : { suspended })
    .where(eq(users.id, subject.id))
    .returning();
  return changed;
}

type Ruling = Target & { action: Action; reason?: Reason };

export async function decide(context: Context, decidedBy: string, ruling: Ruling): Promise<void> {
  const { action, targetType } = ruling;
  const effect = EFFECTS[action];

  const changedUser = await withNotifications(context, async (tx, tell) => {
    const content = await lockTarget(tx, ruling);
    const [reported] = await tx
      .select(getTableColumns(users))
      .from(reports)
      .innerJoin(users, eq(users.id, reports.subjectId))
      .where(about(reports, ruling))
      .limit(1);
    const subject = found(reported);
    if (action === 'suspend' && subject.id === decidedBy) throw forbidden();

    const isOpen = and(about(reports, ruling), eq(reports.status, 'open'));
    const open = (await tx.$count(reports, isOpen)) > 0;
    const standing = { targetType, open, status: content?.status, suspended: subject.suspended };
    if (!possibleActions(standing).includes(action)) {
      throw new Refusal(409, 'case-changed', 'The case no longer allows this');
    }

    const [decision] = await tx
      .insert(decisions)
      .values({ ...ruling, subjectId: subject.id, decidedBy, createdAt: context.clock.now() })
      .returning({ id: decisions.id });
    const news = { refId: decision.id, detail: action };

    const closed = effect.reports
      ? await tx
          .update(reports)
          .set({ status: effect.reports, decidedBy })
          .where(isOpen)
          .returning()
      : [];
    for (const { reporterId } of closed) {
      if (reporterId) await tell({ ...news, userId: reporterId, kind: 'report-outcome' });
    }

    const user = await changeUser(tx, subject, action);
    const contentChanged = await changeContent(tx, content, effect.content);
    // Someone whose content stayed up never learns that it was reported. Hiding what reports had
    // hidden already ends its review.
    if (contentChanged || user || action === 'hide') {
      await tell({ ...news, userId: subject.id, kind: 'moderation' });
    }
    return user;
  });

  if (changedUser) await publishAccount(context, changedUser);
}
