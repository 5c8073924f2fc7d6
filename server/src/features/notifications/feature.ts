import { OK } from '@salterio/core/contracts/common';
import { notificationCalls } from '@salterio/core/contracts/notifications';
import { NOTIFICATION_DAYS, NOTIFICATIONS_PAGE_SIZE } from '@salterio/core/rules/notifications';
import { DAY_MS, earlierBy } from '@salterio/core/time';
import { and, desc, eq, getTableColumns, isNull, lt, lte, or } from 'drizzle-orm';

import { describeNotification } from './notify';
import { notifications } from './tables';
import type { Feature } from '../../context';
import { olderThan, pageFrom } from '../../db/ordinal';
import type { Job } from '../../jobs';
import { users } from '../accounts/tables';
import { notBlocked, personColumns } from '../people/relations';

const shownTo = (userId: string) =>
  and(
    eq(notifications.userId, userId),
    or(isNull(notifications.actorId), notBlocked(userId, notifications.actorId)),
  );

const sweepNotificationsJob: Job = {
  name: 'notifications-sweep',
  schedule: '41 4 * * *',
  async run({ db, clock }) {
    const before = earlierBy(clock.now(), NOTIFICATION_DAYS * DAY_MS);
    await db.delete(notifications).where(lt(notifications.createdAt, before));
  },
};

export const notificationsFeature: Feature = {
  routes(api, { db, clock }) {
    api.handle(notificationCalls.list, async ({ user, query }) => {
      const rows = await db
        .select({ ...getTableColumns(notifications), actor: personColumns })
        .from(notifications)
        .leftJoin(users, eq(users.id, notifications.actorId))
        .where(and(shownTo(user.id), olderThan(notifications.ordinal, query.cursor)))
        .orderBy(desc(notifications.ordinal))
        .limit(NOTIFICATIONS_PAGE_SIZE + 1);
      return pageFrom(rows, NOTIFICATIONS_PAGE_SIZE, describeNotification);
    });

    api.handle(notificationCalls.unread, async ({ user }) => ({
      count: await db.$count(notifications, and(shownTo(user.id), isNull(notifications.readAt))),
    }));

    api.handle(notificationCalls.markRead, async ({ user, body }) => {
      const mine = eq(notifications.userId, user.id);
      const newestSeen = db
        .select({ ordinal: notifications.ordinal })
        .from(notifications)
        .where(and(mine, eq(notifications.id, body.throughId)));
      await db
        .update(notifications)
        .set({ readAt: clock.now() })
        .where(and(mine, isNull(notifications.readAt), lte(notifications.ordinal, newestSeen)));
      return OK;
    });
  },
  jobs: [sweepNotificationsJob],
  async closeAccount(tx, userId) {
    await tx.delete(notifications).where(eq(notifications.actorId, userId));
  },
};
