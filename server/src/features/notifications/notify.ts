import { notificationEvent, type Notification } from '@salterio/core/contracts/notifications';
import type { Person } from '@salterio/core/contracts/person';
import { and, eq } from 'drizzle-orm';

import { notifications, type NotificationRow } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { userRoom } from '../../realtime/rooms';
import { emitEvent } from '../../realtime/sockets';
import { users } from '../accounts/tables';
import { notBlocked, personColumns } from '../people/relations';

type News = Pick<
  typeof notifications.$inferInsert,
  'id' | 'userId' | 'kind' | 'refId' | 'detail' | 'actorId'
>;
export type Tell = (news: News) => Promise<void>;

export function describeNotification(
  row: NotificationRow & { actor: Person | null },
): Notification {
  const { id, userId, kind, refId, detail, actor } = row;
  const readAt = row.readAt?.toISOString() ?? null;
  return { id, userId, kind, refId, detail, actor, readAt, createdAt: row.createdAt.toISOString() };
}

/** Nobody is told of their own doings, a suspended user's, or those from across a block. */
async function store(tx: Db, news: News, createdAt: Date): Promise<Notification | null> {
  const { userId, actorId } = news;
  if (actorId === userId) return null;
  const [actor] = actorId
    ? await tx
        .select(personColumns)
        .from(users)
        .where(and(eq(users.id, actorId), eq(users.suspended, false), notBlocked(userId, users.id)))
    : [null];
  if (actor === undefined) return null;

  const [row] = await tx
    .insert(notifications)
    .values({ ...news, createdAt })
    .onConflictDoNothing()
    .returning();
  return row ? describeNotification({ ...row, actor }) : null;
}

/** A transaction whose notifications are stored with it, and reach devices once it commits. */
export async function withNotifications<Result>(
  { db, io, clock }: Context,
  work: (tx: Db, tell: Tell) => Promise<Result>,
): Promise<Result> {
  const stored: Notification[] = [];
  const result = await db.transaction((tx) =>
    work(tx, async (news) => {
      const notification = await store(tx, news, clock.now());
      if (notification) stored.push(notification);
    }),
  );
  for (const each of stored) emitEvent(io.to(userRoom(each.userId)), notificationEvent, each);
  return result;
}

/** Stores and delivers one notification. Call it outside any transaction. */
export const notify = (context: Context, news: News) =>
  withNotifications(context, (_, tell) => tell(news));

/** Takes back what was said of a post, or of one comment on it, whose notification has its id. */
export async function withdrawNotifications(tx: Db, postId: string, commentId?: string) {
  const ofComment = commentId ? eq(notifications.id, commentId) : undefined;
  await tx.delete(notifications).where(and(eq(notifications.refId, postId), ofComment));
}
