import type { Connection, Profile } from '@salterio/core/contracts/people';
import { NAMED_MUTUAL_FRIENDS } from '@salterio/core/rules/people';
import { and, count, eq, isNull, sql } from 'drizzle-orm';

import { connectionsOf, listConnections, listedPersonColumns } from './listing';
import { friendsOf, userShownTo } from './relations';
import { follows } from './tables';
import type { Db } from '../../db/connect';
import { found } from '../../refusal';
import { users } from '../accounts/tables';
import { churches } from '../churches/tables';
import { badgesOf } from '../invites/badges';
import { posts } from '../wall/tables';
import { postShownTo } from '../wall/visibility';

/** To someone whom they have blocked, a person does not exist. */
export async function findPerson(db: Db, viewerId: string, id: string) {
  const [person] = await db
    .select({
      ...listedPersonColumns(viewerId),
      followsYou: sql<boolean>`${viewerId} in ${friendsOf(id)}`,
      restrictions: sql<Profile['restrictions']>`array(
        select kind from restrictions where user_id = ${viewerId} and target_id = ${id})`,
    })
    .from(users)
    .leftJoin(churches, eq(churches.id, users.churchId))
    .where(
      and(
        eq(users.id, id),
        isNull(users.deletedAt),
        sql`not exists (select from restrictions
          where user_id = ${id} and target_id = ${viewerId} and kind = 'block')`,
      ),
    );
  return found(person);
}

export async function readProfile(db: Db, viewerId: string, id: string): Promise<Profile> {
  async function countOf(kind: Connection) {
    const { listed, which } = connectionsOf(kind, id, viewerId);
    const [{ total }] = await db
      .select({ total: count() })
      .from(follows)
      .innerJoin(users, eq(users.id, listed))
      .where(and(which, userShownTo(viewerId)));
    return total;
  }

  async function mutualFriends() {
    if (id === viewerId) return { count: 0, some: [] };
    const request = { kind: 'mutual', id, size: NAMED_MUTUAL_FRIENDS } as const;
    const { items } = await listConnections(db, viewerId, request);
    return { count: await countOf('mutual'), some: items };
  }

  return {
    ...(await findPerson(db, viewerId, id)),
    posts: await db.$count(posts, and(eq(posts.authorId, id), postShownTo(viewerId))),
    followers: await countOf('followers'),
    following: await countOf('following'),
    mutualFriends: await mutualFriends(),
    badges: await badgesOf(db, id),
  };
}
