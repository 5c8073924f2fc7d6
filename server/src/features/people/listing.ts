import type { Connection } from '@salterio/core/contracts/people';
import { MAX_CHURCH_HITS, MAX_PEOPLE_HITS, PEOPLE_PAGE_SIZE } from '@salterio/core/rules/people';
import { foldedWords } from '@salterio/core/text/fold';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { friendsOf, personColumns, userShownTo } from './relations';
import { follows } from './tables';
import type { Db } from '../../db/connect';
import { folded, hasWords } from '../../db/folded';
import { olderThan, pageFrom } from '../../db/ordinal';
import type { Caller } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { churches } from '../churches/tables';

const churchColumns = { id: churches.id, name: churches.name, city: churches.city };

/** For users left-joined to their church. */
export const listedPersonColumns = (viewerId: string) => ({
  ...personColumns,
  instrument: users.instrument,
  church: churchColumns,
  followed: sql<boolean>`${users.id} in ${friendsOf(viewerId)}`,
});

export const listedChurchColumns = (viewerId: string) => ({
  ...churchColumns,
  followed: sql<boolean>`exists (
    select from follows where follower_id = ${viewerId} and target_church_id = churches.id)`,
});

/** With no words it suggests the viewer's church and their friends' friends, never all users. */
export async function searchPeople(db: Db, viewer: Caller, query: string) {
  const words = foldedWords(query);
  const person = listedPersonColumns(viewer.id);
  const church = listedChurchColumns(viewer.id);
  const near = sql`(coalesce(${users.churchId} = ${viewer.churchId}, false) or ${users.id} in (
    select target_user_id from follows
    where follower_id in ${friendsOf(viewer.id)} and target_user_id is not null))`;
  const ownChurch = sql`${churches.id} is not distinct from ${viewer.churchId}`;

  return {
    people: await db
      .select(person)
      .from(users)
      .leftJoin(churches, eq(churches.id, users.churchId))
      .where(
        and(
          ne(users.id, viewer.id),
          userShownTo(viewer.id),
          hasWords(users.foldedName, words) ?? near,
        ),
      )
      .orderBy(desc(near), users.displayName, users.id)
      .limit(MAX_PEOPLE_HITS),
    churches: await db
      .select(church)
      .from(churches)
      .where(hasWords(folded(sql`${churches.name} || ' ' || ${churches.city}`), words))
      .orderBy(desc(ownChurch), desc(church.followed), churches.name, churches.id)
      .limit(MAX_CHURCH_HITS),
  };
}

/** The follows that make up one of a person's lists, and the column that names who is listed. */
export function connectionsOf(kind: Connection, personId: string, viewerId: string) {
  const { followerId, targetUserId } = follows;
  const following = eq(followerId, personId);
  return {
    followers: { listed: followerId, which: eq(targetUserId, personId) },
    following: { listed: targetUserId, which: following },
    mutual: {
      listed: targetUserId,
      which: sql`${following} and ${targetUserId} in ${friendsOf(viewerId)}`,
    },
  }[kind];
}

type ListRequest = { kind: Connection; id: string; cursor?: string; size?: number };

export async function listConnections(db: Db, viewerId: string, request: ListRequest) {
  const { kind, id, cursor, size = PEOPLE_PAGE_SIZE } = request;
  const { listed, which } = connectionsOf(kind, id, viewerId);
  const rows = await db
    .select({ ...listedPersonColumns(viewerId), ordinal: follows.ordinal })
    .from(follows)
    .innerJoin(users, eq(users.id, listed))
    .leftJoin(churches, eq(churches.id, users.churchId))
    .where(and(which, userShownTo(viewerId), olderThan(follows.ordinal, cursor)))
    .orderBy(desc(follows.ordinal))
    .limit(size + 1);
  return pageFrom(rows, size, (row) => row);
}
