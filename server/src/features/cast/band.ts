import { and, eq, exists, or } from 'drizzle-orm';

import { type CastRow, castSessions } from './tables';
import type { Db } from '../../db/connect';
import { inListsOf, memberIdsOf } from '../setlists/access';
import { setlistMembers } from '../setlists/tables';

type Link = Pick<CastRow, 'ownerId' | 'setlistId'>;

/** The linked setlist's members. A link counts only while the session's owner is one of them. */
export async function bandOf(db: Db, { ownerId, setlistId }: Link): Promise<string[]> {
  const ids = setlistId ? await memberIdsOf(db, setlistId) : [];
  return ids.includes(ownerId) ? ids : [];
}

/** The user's own session, and those whose band they are in. */
export function controlledBy(db: Db, userId: string) {
  const { ownerId, setlistId } = castSessions;
  const ownersSeat = db
    .select()
    .from(setlistMembers)
    .where(and(eq(setlistMembers.setlistId, setlistId), eq(setlistMembers.userId, ownerId)));
  return or(eq(ownerId, userId), and(inListsOf(db, userId, setlistId), exists(ownersSeat)));
}
