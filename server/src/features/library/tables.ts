import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { userReference } from '../accounts/tables';
import { songs } from '../songs/tables';

export const favorites = pgTable(
  'favorites',
  {
    userId: userReference().notNull(),
    songId: uuid()
      .notNull()
      .references(() => songs.id, { onDelete: 'cascade' }),
    downloadedAt: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.songId] }), index().on(table.songId)],
);
