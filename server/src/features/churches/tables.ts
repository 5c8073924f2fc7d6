import type { ChurchPlan } from '@salterio/core/contracts/accounts';
import { pgTable, text } from 'drizzle-orm/pg-core';

import { primaryId } from '../../db/columns';

export const churches = pgTable('churches', {
  id: primaryId(),
  name: text().notNull(),
  city: text().notNull(),
  plan: text().$type<ChurchPlan>().notNull(),
  joinCode: text().notNull().unique(),
});
export type ChurchRow = typeof churches.$inferSelect;
