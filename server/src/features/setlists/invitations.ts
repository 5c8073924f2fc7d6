import { JOIN_TOKEN_HOURS, MAX_JOIN_TOKENS } from '@salterio/core/rules/setlists';
import { HOUR_MS, laterBy } from '@salterio/core/time';
import { and, desc, eq, inArray } from 'drizzle-orm';

import { lockAsMember, lockOf } from './access';
import { admit } from './membership';
import { joinTokens, type SetlistRow } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { Refusal } from '../../refusal';
import { hashToken, newToken } from '../../secrets';
import { notify } from '../notifications/notify';
import { withSync } from '../sync/feed';
import { lockKey } from '../sync/lock';

export function makeJoinToken({ db, clock }: Context, setlistId: string, inviterId: string) {
  const token = newToken();
  const expiresAt = laterBy(clock.now(), JOIN_TOKEN_HOURS * HOUR_MS);
  return db.transaction(async (tx) => {
    await lockAsMember(tx, setlistId, inviterId);
    const oldest = tx
      .select({ tokenHash: joinTokens.tokenHash })
      .from(joinTokens)
      .where(and(eq(joinTokens.setlistId, setlistId), eq(joinTokens.inviterId, inviterId)))
      .orderBy(desc(joinTokens.expiresAt))
      .offset(MAX_JOIN_TOKENS - 1);
    await tx.delete(joinTokens).where(inArray(joinTokens.tokenHash, oldest));
    await tx
      .insert(joinTokens)
      .values({ tokenHash: hashToken(token), setlistId, inviterId, expiresAt });
    return { token, expiresAt: expiresAt.toISOString() };
  });
}

/** The owner revokes every token of the list, and a member their own. */
export async function revokeJoinTokens(tx: Db, { id, ownerId }: SetlistRow, userId: string) {
  const whose = ownerId === userId ? undefined : eq(joinTokens.inviterId, userId);
  await tx.delete(joinTokens).where(and(eq(joinTokens.setlistId, id), whose));
}

async function liveToken(db: Db, token: string, now: Date) {
  const [row] = await db
    .select()
    .from(joinTokens)
    .where(eq(joinTokens.tokenHash, hashToken(token)));
  if (!row) throw new Refusal(404, 'invitation-unknown', 'No such invitation');
  if (row.expiresAt <= now) throw new Refusal(410, 'invitation-expired', 'Invitation expired');
  return row;
}

/** Makes the user a member, and returns the list's id. */
export async function redeemJoinToken(context: Context, token: string, userId: string) {
  const now = context.clock.now();
  const { id, name, inviterId, isNew } = await withSync(context, async (tx, announce) => {
    await lockKey(tx, lockOf((await liveToken(tx, token, now)).setlistId));
    // It may have been revoked during the wait for the lock.
    const { setlistId, inviterId } = await liveToken(tx, token, now);
    const isNew = await admit({ tx, announce }, setlistId, userId);
    return { ...(await lockAsMember(tx, setlistId, userId)), inviterId, isNew };
  });
  const news = { kind: 'setlist-joined', refId: id, detail: name } as const;
  if (isNew) await notify(context, { ...news, userId: inviterId, actorId: userId });
  return id;
}
