import { FREE_HARMONIES_PER_MONTH } from '@salterio/core/rules/harmonizer';
import { isPaidPlan } from '@salterio/core/rules/plans';
import { and, eq, sql } from 'drizzle-orm';

import type { ClipRow } from './tables';
import type { Db } from '../../db/connect';
import { found, upgradeRequired } from '../../refusal';
import { type UserRow, users } from '../accounts/tables';

/** The calendar month in UTC, as 2027-01. */
const monthOf = (date: Date) => date.toISOString().slice(0, 7);

const usesIn = (month: string, user: UserRow) =>
  user.harmonizerMonth === month ? user.harmonizerUsesMonth : 0;

/** Null on a plan with no limit. */
export function remainingUses(user: UserRow, now: Date): number | null {
  if (isPaidPlan(user.plan)) return null;
  return Math.max(0, FREE_HARMONIES_PER_MONTH - usesIn(monthOf(now), user));
}

/** Every change to a user's clips or count starts with this, so that they happen one at a time. */
export async function lockOwner(tx: Db, userId: string): Promise<UserRow> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return found(user);
}

/** Takes one use from a locked user, or refuses with 402. Returns the month charged, if any. */
export async function chargeUse(tx: Db, user: UserRow, now: Date): Promise<string | null> {
  const remaining = remainingUses(user, now);
  if (remaining === null) return null;
  if (remaining === 0) throw upgradeRequired();

  const month = monthOf(now);
  await tx
    .update(users)
    .set({ harmonizerMonth: month, harmonizerUsesMonth: usesIn(month, user) + 1 })
    .where(eq(users.id, user.id));
  return month;
}

export async function refundUse(tx: Db, { ownerId, chargedMonth }: ClipRow): Promise<void> {
  if (!chargedMonth) return;
  await tx
    .update(users)
    .set({ harmonizerUsesMonth: sql`${users.harmonizerUsesMonth} - 1` })
    .where(and(eq(users.id, ownerId), eq(users.harmonizerMonth, chargedMonth)));
}
