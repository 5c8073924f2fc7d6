import { pgTable, text } from 'drizzle-orm/pg-core';

import { bytea } from '../../db/columns';

/** The versions that an operator imported. One row each, so an import is whole or absent. */
export const bibleVersions = pgTable('bible_versions', {
  id: text().primaryKey(),
  label: text().notNull(),
  name: text().notNull(),
  language: text().notNull(),
  credit: text().notNull(),
  revision: text().notNull(),
  packed: bytea().notNull(),
});
