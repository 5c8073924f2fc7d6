import { mediaUrlOf } from '@salterio/core/contracts/media';
import type { Post, ReactionKind } from '@salterio/core/contracts/wall';
import { POSTS_PAGE_SIZE } from '@salterio/core/rules/wall';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { comments, posts } from './tables';
import { commentShownTo, postShownTo, postStatusShownTo } from './visibility';
import type { Db } from '../../db/connect';
import { olderThan, pageFrom } from '../../db/ordinal';
import { users } from '../accounts/tables';
import { media } from '../media/tables';
import { personColumns } from '../people/relations';
import { songs } from '../songs/tables';

const NO_REACTIONS = { amen: 0, heart: 0, pray: 0, praise: 0 };

function selectPosts(db: Db, viewerId: string, which: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(posts),
      author: personColumns,
      song: { id: songs.id, title: songs.title, artist: songs.artist, category: songs.category },
      imageAspect: sql<number | null>`${media.width}::float / ${media.height}`,
      underReview: sql<boolean>`${posts.status} = 'hidden' and exists (
        select from reports where target_id = ${posts.id} and reports.status = 'open')`,
      reactions: sql<Partial<Post['reactions']> | null>`(select json_object_agg(kind, count) from (
        select kind, count(*) from reactions where post_id = ${posts.id} group by kind) tally)`,
      myReaction: sql<ReactionKind | null>`(
        select kind from reactions where post_id = ${posts.id} and user_id = ${viewerId})`,
      commentCount: db.$count(
        comments,
        and(eq(comments.postId, posts.id), commentShownTo(viewerId)),
      ),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .leftJoin(media, eq(media.id, posts.imageId))
    .leftJoin(songs, eq(songs.id, posts.songId))
    .where(which)
    .orderBy(desc(posts.ordinal));
}

function describePost(row: Awaited<ReturnType<typeof selectPosts>>[number]): Post {
  const { imageId, song, songKey, status } = row;
  return {
    ...row,
    imageUrl: imageId && status === 'visible' ? mediaUrlOf(imageId) : null,
    song: song && songKey ? { ...song, key: songKey } : null,
    reactions: { ...NO_REACTIONS, ...row.reactions },
    createdAt: row.createdAt.toISOString(),
  };
}

export async function findPost(db: Db, viewerId: string, id: string, rule = postShownTo(viewerId)) {
  const [row] = await selectPosts(db, viewerId, and(eq(posts.id, id), rule));
  return row ? describePost(row) : null;
}

/**
 * One page of the posts of `authors`, a subquery of ids, in one query whose cost does not grow with
 * the number of posts. A page of N can only come from the N authors who posted last, so it takes
 * one index entry for each author, and then N entries for each of those N.
 */
export async function pageOfPosts(db: Db, viewerId: string, authors: SQL, cursor?: string) {
  const limit = POSTS_PAGE_SIZE + 1;
  const newest = (count: number) => sql`lateral (
    select ordinal from posts
    where author_id = author.id and ${and(postStatusShownTo(viewerId), olderThan(posts.ordinal, cursor))}
    order by ordinal desc limit ${count}) newest`;
  const chosen = sql`${posts.ordinal} = any(array(
    select ordinal from (
      select author.id from ${authors} author (id), ${newest(1)} order by ordinal desc limit ${limit}
    ) author, ${newest(limit)} order by ordinal desc limit ${limit}))`;
  return pageFrom(await selectPosts(db, viewerId, chosen), POSTS_PAGE_SIZE, describePost);
}
