import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { users } from '../accounts/tables';

/** Select these, and never the whole row, for a user whom someone else will see. */
export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
};

/** A subquery for the people whom a user follows. A block or a closed account ends a follow. */
export const friendsOf = (userId: string): SQL =>
  sql`(select target_user_id from follows
    where follower_id = ${userId} and target_user_id is not null)`;

/** Holds unless either of the two has blocked the other. */
export const notBlocked = (viewerId: string | SQLWrapper, person: SQLWrapper): SQL =>
  sql`${person} not in (
    select target_id from restrictions where user_id = ${viewerId} and kind = 'block'
    union all
    select user_id from restrictions where target_id = ${viewerId} and kind = 'block')`;

/** A subquery for the people whose posts and stories make up a user's wall. */
export const circleOf = (viewer: { id: string; churchId: string | null }): SQL =>
  sql`(select ${viewer.id}::uuid as id
    union ${friendsOf(viewer.id)}
    union select id from users where church_id = any(array(
      select ${viewer.churchId}::uuid
      union all
      select target_church_id from follows
      where follower_id = ${viewer.id} and target_church_id is not null))
    except select target_id from restrictions where user_id = ${viewer.id}
    except select user_id from restrictions where target_id = ${viewer.id} and kind = 'block')`;

/** Holds for the users whom the viewer may meet in a list. */
export const userShownTo = (viewerId: string): SQL =>
  sql`(${users.deletedAt} is null and ${users.displayName} <> ''
    and ${notBlocked(viewerId, users.id)})`;
