import { setlistEntity, type Bandmate } from '@salterio/core/contracts/setlists';
import { MAX_BANDMATES_SHOWN } from '@salterio/core/rules/setlists';
import { and, desc, eq, isNull } from 'drizzle-orm';

import { inListsOf, lockAsMember, lockOf, membersOf } from './access';
import { revokeJoinTokens } from './invitations';
import { admit, giveLead, release } from './membership';
import { bandmates, setlistMembers, setlists } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { forbidden, found } from '../../refusal';
import { users } from '../accounts/tables';
import { notify } from '../notifications/notify';
import { notBlocked } from '../people/relations';
import { evictFromStage, publishStage } from '../stage/audience';
import { withSync } from '../sync/feed';
import { lockKey } from '../sync/lock';
import type { Announce } from '../sync/synced-table';

/** What `callerId` does to `userId` in a list. */
type Deed = { setlistId: string; callerId: string; userId: string };

export const bandmatesOf = (db: Db, userId: string, mateId?: string): Promise<Bandmate[]> =>
  db
    .select({ userId: users.id, displayName: users.displayName, avatarUrl: users.avatarUrl })
    .from(bandmates)
    .innerJoin(users, and(eq(users.id, bandmates.mateId), isNull(users.deletedAt)))
    .where(
      and(
        eq(bandmates.userId, userId),
        mateId ? eq(bandmates.mateId, mateId) : undefined,
        notBlocked(userId, users.id),
      ),
    )
    .orderBy(desc(bandmates.sharedAt), users.displayName)
    .limit(MAX_BANDMATES_SHOWN);

export async function addBandmate(context: Context, { setlistId, callerId, userId }: Deed) {
  const joined = await withSync(context, async (tx, announce) => {
    const setlist = await lockAsMember(tx, setlistId, callerId);
    const [mate] = await bandmatesOf(tx, callerId, userId);
    return (await admit({ tx, announce }, setlist.id, found(mate).userId)) && setlist;
  });
  if (!joined) return;
  const { id: refId, name: detail } = joined;
  await notify(context, { userId, actorId: callerId, kind: 'setlist-invitation', refId, detail });
}

export async function removeMember(context: Context, { setlistId, callerId, userId }: Deed) {
  const { id, stage } = await withSync(context, async (tx, announce) => {
    const setlist = await lockAsMember(tx, setlistId, callerId);
    if (userId !== callerId) {
      if (setlist.ownerId !== callerId) throw forbidden();
      // Or the link that let them in would let them back.
      await revokeJoinTokens(tx, setlist, callerId);
    }
    return { id: setlist.id, stage: await release({ tx, announce }, setlist, userId) };
  });
  evictFromStage(context, { setlistId: id, userId });
  if (stage) publishStage(context, stage);
}

/** The owner may too, so that a leader's dead battery does not end the service. */
export async function handOver(context: Context, { setlistId, callerId, userId }: Deed) {
  const stage = await withSync(context, async (tx, announce) => {
    const { id, ownerId } = await lockAsMember(tx, setlistId, callerId);
    const leader = (await membersOf(tx, id)).find(({ role }) => role === 'leader');
    if (callerId !== ownerId && callerId !== leader?.userId) throw forbidden();
    return giveLead({ tx, announce }, id, userId);
  });
  publishStage(context, stage);
}

const listsOf = (db: Db, userId: string) =>
  db
    .select()
    .from(setlists)
    .where(inListsOf(db, userId, setlists.id))
    .orderBy(setlists.id);

/** A list carries its members' names and pictures. */
export async function announceEveryList(tx: Db, userId: string, announce: Announce) {
  const seats = await tx
    .select()
    .from(setlistMembers)
    .where(inListsOf(tx, userId, setlistMembers.setlistId));
  for (const seat of seats) announce([seat.userId], setlistEntity, [seat.setlistId]);
}

/** A new leader reaches Stage when its members next ask, which a silent leader makes them do. */
export async function leaveEveryList(tx: Db, userId: string, announce: Announce) {
  for (const { id } of await listsOf(tx, userId)) await lockKey(tx, lockOf(id));
  for (const setlist of await listsOf(tx, userId)) await release({ tx, announce }, setlist, userId);
}
