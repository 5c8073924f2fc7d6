import { OK } from '@salterio/core/contracts/common';
import { postCalls } from '@salterio/core/contracts/wall';
import { POST_RATE } from '@salterio/core/rules/wall';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { commentRoutes } from './comments';
import { publishPost } from './publish';
import { findPost, pageOfPosts } from './read-posts';
import { comments, posts, reactions } from './tables';
import { holdOpenPost, notRemoved, postHolder } from './visibility';
import type { Feature } from '../../context';
import { found } from '../../refusal';
import { users } from '../accounts/tables';
import { createLimiter } from '../limits/limiter';
import { releaseMedia } from '../media/files';
import { refuseSuspended } from '../moderation/standing';
import { withdrawNotifications, withNotifications } from '../notifications/notify';
import { circleOf, notBlocked } from '../people/relations';

const authorsWhere = (viewerId: string, which: SQL) =>
  sql`(select id from users where ${which} and ${notBlocked(viewerId, users.id)})`;

export const wallFeature: Feature = {
  routes(api, context) {
    const { db } = context;
    const rate = createLimiter(context, 'posts', POST_RATE);
    commentRoutes(api, context);

    api.handle(postCalls.feed, ({ user, query }) =>
      pageOfPosts(db, user.id, circleOf(user), query.cursor),
    );

    api.handle(postCalls.ofPerson, ({ user, params, query }) =>
      pageOfPosts(db, user.id, authorsWhere(user.id, eq(users.id, params.id)), query.cursor),
    );

    api.handle(postCalls.ofChurch, ({ user, params, query }) =>
      pageOfPosts(db, user.id, authorsWhere(user.id, eq(users.churchId, params.id)), query.cursor),
    );

    api.handle(postCalls.read, async ({ user, params }) =>
      found(await findPost(db, user.id, params.id)),
    );

    api.handle(postCalls.create, async ({ user, body }) => {
      refuseSuspended(user);
      await rate.take(user.id);
      return publishPost(context, user, body);
    });

    api.handle(postCalls.remove, async ({ user, params }) => {
      await db.transaction(async (tx) => {
        const [deleted] = await tx
          .delete(posts)
          .where(and(eq(posts.id, params.id), eq(posts.authorId, user.id), notRemoved(posts)))
          .returning({ imageId: posts.imageId });
        await releaseMedia(tx, [found(deleted).imageId]);
        await withdrawNotifications(tx, params.id);
      });
      return OK;
    });

    api.handle(postCalls.react, async ({ user, params: { id: postId }, body: { kind } }) => {
      refuseSuspended(user);
      if (!kind) {
        await db
          .delete(reactions)
          .where(and(eq(reactions.postId, postId), eq(reactions.userId, user.id)));
        return OK;
      }
      await withNotifications(context, async (tx, tell) => {
        const post = await holdOpenPost(tx, postId, user.id);
        await tx
          .insert(reactions)
          .values({ postId, userId: user.id, kind })
          .onConflictDoUpdate({ target: [reactions.postId, reactions.userId], set: { kind } });
        await tell({ userId: post.authorId, kind: 'reaction', refId: postId, actorId: user.id });
      });
      return OK;
    });
  },
  mediaHolders: [postHolder],
  async closeAccount(tx, userId) {
    await tx.delete(posts).where(eq(posts.authorId, userId));
    await tx.delete(comments).where(eq(comments.authorId, userId));
    await tx.delete(reactions).where(eq(reactions.userId, userId));
  },
};
