import { eq, getTableColumns } from 'drizzle-orm';

import { sessions, users, type UserRow } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { hashToken, newToken } from '../../secrets';

export type Caller = UserRow & { sessionId: string };

/** Returns the new session's token, of which only a hash is kept. */
export async function openSession(db: Db, userId: string): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ userId, tokenHash: hashToken(token) });
  return token;
}

export async function findCaller({ db }: Context, token: string): Promise<Caller | null> {
  const [caller] = await db
    .select({ ...getTableColumns(users), sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, hashToken(token)));
  return caller ?? null;
}
