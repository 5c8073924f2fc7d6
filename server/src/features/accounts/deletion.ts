import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import { sessions, users } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { enqueue, type Job } from '../../jobs';
import { userRoom } from '../../realtime/rooms';
import { withSync } from '../sync/feed';

export const eraseAccountJob: Job<{ userId: string }> = {
  name: 'erase-account',
  async run(context, { userId }) {
    for (const feature of context.features) await feature.eraseAccount?.(userId, context);
    await context.db.delete(users).where(eq(users.id, userId));
  },
};

const queueErasure = (db: Db, userId: string) =>
  enqueue(db, eraseAccountJob, { userId }, { key: `${eraseAccountJob.name}:${userId}` });

/** Ends the user's sessions and hides what is theirs at once, and leaves the erasing to a job. */
export async function closeAccount(context: Context, userId: string): Promise<void> {
  await withSync(context, async (tx, announce) => {
    const [closing] = await tx
      .update(users)
      .set({ deletedAt: context.clock.now() })
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .returning();
    if (!closing) return;

    for (const feature of context.features) await feature.closeAccount?.(tx, userId, announce);
    // This frees the address for a new account, however long the erasing takes.
    await tx
      .update(users)
      .set({ authSubject: `deleted:${userId}`, churchId: null })
      .where(eq(users.id, userId));
    await tx.delete(sessions).where(eq(sessions.userId, userId));
    await queueErasure(tx, userId);
  });
  context.io.in(userRoom(userId)).disconnectSockets(true);
}

/** The queue gives a job up after 25 failures, but an erasure is owed until it is done. */
export async function resumeErasures({ db }: Context) {
  const closed = await db.select({ id: users.id }).from(users).where(isNotNull(users.deletedAt));
  for (const { id } of closed) await queueErasure(db, id);
}
