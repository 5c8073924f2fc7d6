import { setlistEntity, setlistItemEntity } from '@salterio/core/contracts/setlists';
import { MAX_MEMBERS } from '@salterio/core/rules/setlists';
import { and, eq, sql } from 'drizzle-orm';

import { itemsOf, memberIdsOf, membersOf } from './access';
import {
  bandmates,
  joinTokens,
  lentSongs,
  setlistMembers,
  setlists,
  type SetlistRow,
} from './tables';
import type { Db } from '../../db/connect';
import { found, notFound, Refusal } from '../../refusal';
import { announceFavoritesOf } from '../library/favorites';
import { stageStates, type StageRow } from '../stage/tables';
import type { Announcing } from '../sync/synced-table';

/** A transaction that holds the list's lock. */
type Locked = Announcing;

/** For people who gain or lose the whole list. */
async function announceWhole({ tx, announce }: Locked, setlistId: string, userIds: string[]) {
  const items = await itemsOf(tx, setlistId);
  const [itemIds, songIds] = [items.map(({ id }) => id), items.map(({ songId }) => songId)];
  announce(userIds, setlistEntity, [setlistId]);
  announce(userIds, setlistItemEntity, itemIds);
  await announceFavoritesOf({ tx, announce }, songIds);
}

async function rememberBandmates(tx: Db, newcomerId: string, memberIds: string[]) {
  const pairs = memberIds
    .flatMap((memberId) => [
      { userId: newcomerId, mateId: memberId },
      { userId: memberId, mateId: newcomerId },
    ])
    // Joins of two lists may touch the same pairs, and one order keeps them from deadlock.
    .sort((a, b) => (a.userId + a.mateId < b.userId + b.mateId ? -1 : 1));
  await tx
    .insert(bandmates)
    .values(pairs)
    .onConflictDoUpdate({
      target: [bandmates.userId, bandmates.mateId],
      set: { sharedAt: sql`now()` },
    });
}

/** Returns whether the user is new to the list. */
export async function admit(locked: Locked, setlistId: string, userId: string): Promise<boolean> {
  const { tx, announce } = locked;
  const memberIds = await memberIdsOf(tx, setlistId);
  if (memberIds.includes(userId)) return false;
  if (memberIds.length >= MAX_MEMBERS) {
    throw new Refusal(409, 'band-full', `A setlist has at most ${MAX_MEMBERS} members`);
  }
  await tx.insert(setlistMembers).values({ setlistId, userId, role: 'member' });
  await rememberBandmates(tx, userId, memberIds);
  announce(memberIds, setlistEntity, [setlistId]);
  await announceWhole(locked, setlistId, [userId]);
  return true;
}

export async function giveLead({ tx, announce }: Locked, setlistId: string, leaderId: string) {
  const memberIds = await memberIdsOf(tx, setlistId);
  if (!memberIds.includes(leaderId)) throw notFound();
  await tx
    .update(setlistMembers)
    .set({
      role: sql`case ${setlistMembers.userId} when ${leaderId} then 'leader' else 'member' end`,
    })
    .where(eq(setlistMembers.setlistId, setlistId));
  const [stage] = await tx
    .update(stageStates)
    .set({ leaderId, seq: sql`${stageStates.seq} + 1` })
    .where(eq(stageStates.setlistId, setlistId))
    .returning();
  announce(memberIds, setlistEntity, [setlistId]);
  return stage;
}

export async function dissolve(locked: Locked, setlistId: string): Promise<void> {
  await announceWhole(locked, setlistId, await memberIdsOf(locked.tx, setlistId));
  await locked.tx.delete(setlists).where(eq(setlists.id, setlistId));
}

/**
 * Takes a member out, with their invitations and private songs. An owner's list passes to the
 * leader or else the longest-standing member. Returns the Stage when the lead changed hands.
 */
export async function release(
  locked: Locked,
  { id, ownerId }: SetlistRow,
  userId: string,
): Promise<StageRow | null> {
  const { tx, announce } = locked;
  const members = await membersOf(tx, id);
  const leaving = found(members.find((member) => member.userId === userId));
  const staying = members.filter((member) => member !== leaving);
  if (staying.length === 0) {
    await dissolve(locked, id);
    return null;
  }

  await tx
    .delete(setlistMembers)
    .where(and(eq(setlistMembers.setlistId, id), eq(setlistMembers.userId, userId)));
  await tx
    .delete(joinTokens)
    .where(and(eq(joinTokens.setlistId, id), eq(joinTokens.inviterId, userId)));
  await tx
    .delete(lentSongs)
    .where(and(eq(lentSongs.setlistId, id), eq(lentSongs.lenderId, userId)));
  await announceWhole(locked, id, [userId]);
  const stayingIds = staying.map((member) => member.userId);
  announce(stayingIds, setlistEntity, [id]);

  const heir = staying.find(({ role }) => role === 'leader') ?? staying[0];
  const nextOwnerId = ownerId === userId ? heir.userId : ownerId;
  await tx.update(setlists).set({ ownerId: nextOwnerId }).where(eq(setlists.id, id));
  return leaving.role === 'leader' ? giveLead(locked, id, nextOwnerId) : null;
}
