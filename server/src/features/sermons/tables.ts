import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { userReference } from '../accounts/tables';

export const sermonOutlines = pgTable(
  'sermon_outlines',
  {
    id: uuid().primaryKey(),
    ownerId: userReference().notNull(),
    title: text().notNull(),
    passage: text().notNull(),
    points: text().array().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);
