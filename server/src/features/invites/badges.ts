import { badgeLevelSchema } from '@salterio/core/contracts/invites';
import { BADGE_INVITES } from '@salterio/core/rules/invites';
import { eq } from 'drizzle-orm';

import { badges, invites } from './tables';
import type { Db } from '../../db/connect';
import type { Tell } from '../notifications/notify';

export const countInvites = (db: Db, userId: string) =>
  db.$count(invites, eq(invites.inviterId, userId));

export async function badgesOf(db: Db, userId: string) {
  const rows = await db.select().from(badges).where(eq(badges.userId, userId));
  return rows
    .sort((a, b) => BADGE_INVITES[a.level] - BADGE_INVITES[b.level])
    .map(({ level, awardedAt }) => ({ level, awardedAt: awardedAt.toISOString() }));
}

export async function awardBadges(tx: Db, tell: Tell, userId: string, awardedAt: Date) {
  const accepted = await countInvites(tx, userId);
  const earned = badgeLevelSchema.options.filter((level) => accepted >= BADGE_INVITES[level]);
  const awarded = await tx
    .insert(badges)
    .values(earned.map((level) => ({ userId, level, awardedAt })))
    .onConflictDoNothing()
    .returning();
  for (const { level } of awarded) await tell({ userId, kind: 'badge', refId: level });
}
