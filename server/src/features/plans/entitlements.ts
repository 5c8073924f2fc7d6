import type { PersonalPlan } from '@salterio/core/rules/plans';
import { eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/connect';
import { users, type UserRow } from '../accounts/tables';

// These are the only writers of `users.plan`. Each is one statement, so that a purchase and a
// change of church at the same moment cannot undo each other.
const planFrom = (hasPro: SQL | boolean, hasChurch: SQL | boolean) =>
  sql`case when ${hasPro} then 'pro' when ${hasChurch} then 'church' else 'free' end`;

export async function setPersonalPlan(
  db: Db,
  userId: string,
  plan: PersonalPlan,
): Promise<UserRow> {
  const [user] = await db
    .update(users)
    .set({ plan: planFrom(plan === 'pro', sql`${users.churchId} is not null`) })
    .where(eq(users.id, userId))
    .returning();
  return user;
}

export async function setChurch(db: Db, userId: string, churchId: string | null): Promise<UserRow> {
  const [user] = await db
    .update(users)
    .set({ churchId, plan: planFrom(eq(users.plan, 'pro'), churchId !== null) })
    .where(eq(users.id, userId))
    .returning();
  return user;
}
