import { OK } from '@salterio/core/contracts/common';
import { peopleCalls, type Restriction } from '@salterio/core/contracts/people';
import { FOLLOW_RATE } from '@salterio/core/rules/people';
import { and, eq, isNull, or } from 'drizzle-orm';

import { notBlocked, personColumns } from './relations';
import { follows, restrictions } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import type { Api } from '../../http/api';
import { found, notFound, Refusal } from '../../refusal';
import { findUser } from '../accounts/account';
import { users } from '../accounts/tables';
import { churches } from '../churches/tables';
import { createLimiter } from '../limits/limiter';
import { withNotifications } from '../notifications/notify';
import { lockKey } from '../sync/lock';

const followOf = (followerId: string, targetId: string) =>
  and(eq(follows.followerId, followerId), eq(follows.targetUserId, targetId));

/** Orders what two people do to each other, so that no follow slips past a block. */
async function lockPair(tx: Db, userId: string, otherId: string) {
  const other = found(await findUser(tx, otherId));
  if (other.id === userId) throw new Refusal(400, 'invalid', 'That is you');
  await lockKey(tx, `people ${[userId, other.id].sort().join()}`);
}

/** Follows, mutes and blocks. */
export function tieRoutes(api: Api, context: Context) {
  const { db } = context;
  const rate = createLimiter(context, 'follows', FOLLOW_RATE);

  api.handle(peopleCalls.follow, async ({ user, params: { id }, body }) => {
    if (!body.followed) {
      await db.delete(follows).where(followOf(user.id, id));
      return OK;
    }
    await rate.take(user.id);
    await withNotifications(context, async (tx, tell) => {
      await lockPair(tx, user.id, id);
      const reachable = and(eq(users.id, id), notBlocked(user.id, users.id));
      if (!(await tx.$count(users, reachable))) throw notFound();
      await tx
        .insert(follows)
        .values({ followerId: user.id, targetUserId: id })
        .onConflictDoNothing();
      await tell({ userId: id, kind: 'follow', refId: user.id, actorId: user.id });
    });
    return OK;
  });

  api.handle(peopleCalls.followChurch, async ({ user, params: { id }, body }) => {
    if (!(await db.$count(churches, eq(churches.id, id)))) throw notFound();
    const follow = and(eq(follows.followerId, user.id), eq(follows.targetChurchId, id));
    await (body.followed
      ? db.insert(follows).values({ followerId: user.id, targetChurchId: id }).onConflictDoNothing()
      : db.delete(follows).where(follow));
    return OK;
  });

  api.handle(peopleCalls.restrict, async ({ user, params: { id, kind }, body }) => {
    const { userId, targetId } = restrictions;
    if (!body.active) {
      const which = and(eq(userId, user.id), eq(targetId, id), eq(restrictions.kind, kind));
      await db.delete(restrictions).where(which);
      return OK;
    }
    await db.transaction(async (tx) => {
      await lockPair(tx, user.id, id);
      await tx
        .insert(restrictions)
        .values({ userId: user.id, targetId: id, kind })
        .onConflictDoNothing();
      if (kind !== 'block') return;
      await tx.delete(follows).where(or(followOf(user.id, id), followOf(id, user.id)));
    });
    return OK;
  });

  api.handle(peopleCalls.restricted, async ({ user }) => {
    const rows = await db
      .select({ ...personColumns, kind: restrictions.kind })
      .from(restrictions)
      .innerJoin(users, eq(users.id, restrictions.targetId))
      .where(and(eq(restrictions.userId, user.id), isNull(users.deletedAt)))
      .orderBy(users.displayName);
    const only = (kind: Restriction) => rows.filter((row) => row.kind === kind);
    return { mute: only('mute'), block: only('block') };
  });
}
