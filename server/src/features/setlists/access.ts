import { and, eq, inArray, type Column } from 'drizzle-orm';

import { setlistItems, setlistMembers, setlists, type SetlistRow } from './tables';
import type { Db } from '../../db/connect';
import { found } from '../../refusal';
import { lockKey } from '../sync/lock';

/** Everything that changes one list, its items or its members takes this lock first. */
export const lockOf = (setlistId: string) => `setlist ${setlistId.toLowerCase()}`;

/** The condition that a column names one of the user's lists. */
export const inListsOf = (db: Db, userId: string, setlistId: Column) =>
  inArray(
    setlistId,
    db
      .select({ id: setlistMembers.setlistId })
      .from(setlistMembers)
      .where(eq(setlistMembers.userId, userId)),
  );

/** Locks a list for one of its members. To anyone else it does not exist. */
export async function lockAsMember(tx: Db, setlistId: string, userId: string): Promise<SetlistRow> {
  await lockKey(tx, lockOf(setlistId));
  const [setlist] = await tx
    .select()
    .from(setlists)
    .where(and(eq(setlists.id, setlistId), inListsOf(tx, userId, setlists.id)));
  return found(setlist);
}

/** The longest-standing first. */
export const membersOf = (db: Db, setlistId: string) =>
  db
    .select()
    .from(setlistMembers)
    .where(eq(setlistMembers.setlistId, setlistId))
    .orderBy(setlistMembers.joinedAt, setlistMembers.userId);

export const memberIdsOf = async (db: Db, setlistId: string) =>
  (await membersOf(db, setlistId)).map(({ userId }) => userId);

/** In running order. */
export const itemsOf = (db: Db, setlistId: string) =>
  db
    .select()
    .from(setlistItems)
    .where(eq(setlistItems.setlistId, setlistId))
    .orderBy(setlistItems.position, setlistItems.id);
