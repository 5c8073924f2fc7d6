import type { ContentStatus, PostType, ReactionKind } from '@salterio/core/contracts/wall';
import { isNotNull } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../db/columns';
import { ordinal } from '../../db/ordinal';
import { userReference } from '../accounts/tables';
import { mediaReference } from '../media/tables';
import { songs } from '../songs/tables';

/** The columns that posts, comments and stories share, and that moderation relies on. */
export const authoredColumns = () => ({
  id: primaryId(),
  ordinal: ordinal().unique(),
  authorId: userReference().notNull(),
  status: text().$type<ContentStatus>().notNull().default('visible'),
  createdAt: instant().notNull(),
});

export const posts = pgTable(
  'posts',
  {
    ...authoredColumns(),
    type: text().$type<PostType>().notNull(),
    text: text().notNull(),
    imageId: mediaReference(),
    verseRef: text(),
    songId: uuid().references(() => songs.id, { onDelete: 'set null' }),
    songKey: text(),
  },
  (table) => [
    // With the status in it, a page is chosen from this index alone.
    index().on(table.authorId, table.ordinal, table.status),
    index().on(table.imageId).where(isNotNull(table.imageId)),
    index().on(table.songId).where(isNotNull(table.songId)),
  ],
);

const postReference = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const reactions = pgTable(
  'reactions',
  {
    postId: postReference(),
    userId: userReference().notNull(),
    kind: text().$type<ReactionKind>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

export const comments = pgTable(
  'comments',
  { ...authoredColumns(), postId: postReference(), text: text().notNull() },
  (table) => [index().on(table.postId, table.ordinal), index().on(table.authorId)],
);
