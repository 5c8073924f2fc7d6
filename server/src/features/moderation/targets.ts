import type { ReportedContent, Target, TargetType } from '@salterio/core/contracts/moderation';
import type { ContentStatus } from '@salterio/core/contracts/wall';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { decisions, reports } from './tables';
import type { Db } from '../../db/connect';
import { describeMedia } from '../media/files';
import { media } from '../media/tables';
import { stories } from '../stories/tables';
import { lockKey } from '../sync/lock';
import { comments, posts } from '../wall/tables';

const NONE = sql<null>`null`;

const CONTENT = {
  post: {
    table: posts,
    mediaId: posts.imageId,
    shown: { text: posts.text, verseRef: posts.verseRef, postId: posts.id },
  },
  comment: {
    table: comments,
    mediaId: NONE,
    shown: { text: comments.text, verseRef: NONE, postId: comments.postId },
  },
  story: {
    table: stories,
    mediaId: stories.mediaId,
    shown: { text: sql<string>`''`, verseRef: NONE, postId: NONE },
  },
};

export type Content = ReportedContent & Target & { authorId: string };

/** Reported content as it is stored, whatever its status and whoever asks. */
export async function readContent(
  db: Db,
  targetType: TargetType,
  ids: string[],
): Promise<Content[]> {
  if (targetType === 'user' || ids.length === 0) return [];
  const { table, mediaId, shown } = CONTENT[targetType];
  const rows = await db
    .select({ ...shown, targetId: table.id, authorId: table.authorId, status: table.status, media })
    .from(table)
    .leftJoin(media, eq(media.id, mediaId))
    .where(inArray(table.id, ids));
  return rows.map((row) => ({ ...row, targetType, media: row.media && describeMedia(row.media) }));
}

/** Reports and decisions about one target take turns. Returns its content, if it has any. */
export async function lockTarget(tx: Db, target: Target): Promise<Content | undefined> {
  await lockKey(tx, `moderation ${target.targetId.toLowerCase()}`);
  return (await readContent(tx, target.targetType, [target.targetId])).at(0);
}

export async function setStatus(tx: Db, { targetType, targetId }: Target, status: ContentStatus) {
  if (targetType === 'user') return;
  const { table } = CONTENT[targetType];
  await tx.update(table).set({ status }).where(eq(table.id, targetId));
}

export const about = (table: typeof reports | typeof decisions, target: Target) =>
  and(eq(table.targetType, target.targetType), eq(table.targetId, target.targetId));
