import { and, eq, ne, sql, type SQL } from 'drizzle-orm';

import { comments, posts } from './tables';
import type { Db } from '../../db/connect';
import { found } from '../../refusal';
import type { MediaHolder } from '../media/holder';
import { reviewableBy } from '../moderation/standing';
import { notBlocked } from '../people/relations';

/** A hidden post is still shown to its author, who is told why. */
export const postStatusShownTo = (viewerId: string): SQL =>
  sql`(${posts.status} = 'visible' or (${posts.status} = 'hidden' and ${posts.authorId} = ${viewerId}))`;

export const postShownTo = (viewerId: string): SQL =>
  sql`(${postStatusShownTo(viewerId)} and ${notBlocked(viewerId, posts.authorId)})`;

/** Needs the comment's post. A comment that its host cannot see, and so delete, is shown to nobody. */
export const commentShownTo = (viewerId: string): SQL =>
  sql`(${comments.status} = 'visible' and ${notBlocked(viewerId, comments.authorId)}
    and ${notBlocked(posts.authorId, comments.authorId)})`;

/** What a moderator removed is gone for users, and its words belong to its case. */
export const notRemoved = (table: typeof posts | typeof comments) => ne(table.status, 'removed');

/** A post that the user may answer. It cannot be deleted until the transaction ends. */
export async function holdOpenPost(tx: Db, id: string, userId: string) {
  const [post] = await tx
    .select({ authorId: posts.authorId })
    .from(posts)
    .where(and(eq(posts.id, id), eq(posts.status, 'visible'), notBlocked(userId, posts.authorId)))
    .for('key share');
  return found(post);
}

export const postHolder: MediaHolder = {
  name: 'post',
  kinds: ['image'],
  async shows(file, viewer, { db }) {
    const open = sql`${posts.status} = 'visible' and ${notBlocked(viewer.id, posts.authorId)}`;
    const shown = sql`(${open} or ${reviewableBy(viewer, posts.id)})`;
    return (await db.$count(posts, and(eq(posts.imageId, file.id), shown))) > 0;
  },
};
