import type { DeviceSession } from '@salterio/core/contracts/accounts';
import { SESSION_IDLE_DAYS } from '@salterio/core/rules/accounts';
import { DAY_MS, earlierBy, HOUR_MS } from '@salterio/core/time';
import { and, desc, eq, getTableColumns, gt, isNull, lte } from 'drizzle-orm';

import { sessions, users, type UserRow } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { sessionRoom } from '../../realtime/rooms';
import { found } from '../../refusal';
import { hashToken, newToken } from '../../secrets';

export type Caller = UserRow & { sessionId: string };

const idleLimit = (now: Date) => earlierBy(now, SESSION_IDLE_DAYS * DAY_MS);

/** Returns the new session's token, of which only a hash is kept. */
export async function openSession(
  db: Db,
  userId: string,
  device?: { deviceName: string; lastUsedAt: Date },
): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ ...device, userId, tokenHash: hashToken(token) });
  return token;
}

export async function findCaller({ db, clock }: Context, token: string): Promise<Caller | null> {
  const now = clock.now();
  const [session] = await db
    .select({ ...getTableColumns(users), sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), isNull(users.deletedAt)))
    .where(and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.lastUsedAt, idleLimit(now))));
  if (!session) return null;

  const { lastUsedAt, ...caller } = session;
  // Noting every use would turn each read into a write.
  if (now.getTime() - lastUsedAt.getTime() > HOUR_MS) {
    const noted = await db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, caller.sessionId));
    // The session ended meanwhile, and a socket let in now would never be dropped.
    if (noted.rowCount === 0) return null;
  }
  return caller;
}

export async function listSessions(db: Db, caller: Caller): Promise<DeviceSession[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, caller.id))
    .orderBy(desc(eq(sessions.id, caller.sessionId)), desc(sessions.lastUsedAt));
  return rows.map(({ id, deviceName, lastUsedAt }) => ({
    id,
    deviceName,
    lastUsedAt: lastUsedAt.toISOString(),
    current: id === caller.sessionId,
  }));
}

export function dropSockets({ io }: Context, sessionId: string) {
  io.in(sessionRoom(sessionId)).disconnectSockets(true);
}

export async function revokeSession(context: Context, userId: string, sessionId: string) {
  const [session] = await context.db
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)))
    .returning();
  dropSockets(context, found(session).id);
}

export async function sweepIdleSessions({ db, clock }: Context) {
  await db.delete(sessions).where(lte(sessions.lastUsedAt, idleLimit(clock.now())));
}
