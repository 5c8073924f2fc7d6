import { OK } from '@salterio/core/contracts/common';
import { personSchema, type Person } from '@salterio/core/contracts/person';
import { commentCalls, type Comment } from '@salterio/core/contracts/wall';
import { COMMENT_RATE, COMMENTS_PAGE_SIZE } from '@salterio/core/rules/wall';
import { and, desc, eq, exists, getTableColumns, or } from 'drizzle-orm';

import { comments, posts } from './tables';
import { commentShownTo, holdOpenPost, notRemoved, postShownTo } from './visibility';
import type { Context } from '../../context';
import { olderThan, pageFrom } from '../../db/ordinal';
import type { Api } from '../../http/api';
import { found, notFound } from '../../refusal';
import { users } from '../accounts/tables';
import { createLimiter } from '../limits/limiter';
import { refuseSuspended } from '../moderation/standing';
import { withdrawNotifications, withNotifications } from '../notifications/notify';
import { personColumns } from '../people/relations';

const describeComment = (row: typeof comments.$inferSelect & { author: Person }): Comment => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export function commentRoutes(api: Api, context: Context) {
  const { db, clock } = context;
  const rate = createLimiter(context, 'comments', COMMENT_RATE);

  api.handle(commentCalls.list, async ({ user, params, query }) => {
    if (!(await db.$count(posts, and(eq(posts.id, params.id), postShownTo(user.id))))) {
      throw notFound();
    }
    const rows = await db
      .select({ ...getTableColumns(comments), author: personColumns })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.authorId))
      .innerJoin(posts, eq(posts.id, comments.postId))
      .where(
        and(
          eq(comments.postId, params.id),
          commentShownTo(user.id),
          olderThan(comments.ordinal, query.cursor),
        ),
      )
      .orderBy(desc(comments.ordinal))
      .limit(COMMENTS_PAGE_SIZE + 1);
    return pageFrom(rows, COMMENTS_PAGE_SIZE, describeComment);
  });

  api.handle(commentCalls.create, async ({ user, params: { id: postId }, body: { id, text } }) => {
    refuseSuspended(user);
    await rate.take(user.id);
    await withNotifications(context, async (tx, tell) => {
      const post = await holdOpenPost(tx, postId, user.id);
      const [isNew] = await tx
        .insert(comments)
        .values({ id, postId, text, authorId: user.id, createdAt: clock.now() })
        .onConflictDoNothing()
        .returning({ id: comments.id });
      if (!isNew) return;
      await tell({ id, userId: post.authorId, kind: 'comment', refId: postId, actorId: user.id });
    });
    const [row] = await db
      .select()
      .from(comments)
      .where(and(eq(comments.id, id), eq(comments.authorId, user.id)));
    return describeComment({ ...found(row), author: personSchema.parse(user) });
  });

  api.handle(commentCalls.remove, async ({ user, params }) => {
    const onOwnPost = exists(
      db
        .select({ id: posts.id })
        .from(posts)
        .where(and(eq(posts.id, comments.postId), eq(posts.authorId, user.id))),
    );
    await db.transaction(async (tx) => {
      const [deleted] = await tx
        .delete(comments)
        .where(
          and(
            eq(comments.id, params.id),
            notRemoved(comments),
            or(eq(comments.authorId, user.id), onOwnPost),
          ),
        )
        .returning({ postId: comments.postId });
      await withdrawNotifications(tx, found(deleted).postId, params.id);
    });
    return OK;
  });
}
