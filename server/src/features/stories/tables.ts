import { index, pgTable } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { mediaReference } from '../media/tables';
import { authoredColumns } from '../wall/tables';

export const stories = pgTable(
  'stories',
  { ...authoredColumns(), mediaId: mediaReference(), expiresAt: instant().notNull() },
  (table) => [index().on(table.authorId), index().on(table.mediaId), index().on(table.expiresAt)],
);
