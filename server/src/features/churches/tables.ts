import { pgTable, text } from 'drizzle-orm/pg-core';

import { primaryId } from '../../db/columns';

export const churches = pgTable('churches', {
  id: primaryId(),
  name: text().notNull(),
  city: text().notNull(),
  plan: text({ enum: ['church', 'churchPlus'] }).notNull(),
  joinCode: text().notNull().unique(),
});
