import { withCastChange } from '@salterio/core/cast/wall-view';
import { castCalls, type CastChange } from '@salterio/core/contracts/cast';
import { OK } from '@salterio/core/contracts/common';
import { CAST_CHANGE_RATE, CAST_CODE_LENGTH } from '@salterio/core/rules/cast';
import { and, desc, eq, not } from 'drizzle-orm';

import { bandOf, controlledBy } from './band';
import { stageValues } from './follow';
import { announce, isLive, saveChange, sessionOf } from './sessions';
import { type CastRow, castSessions } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import type { Api } from '../../http/api';
import { forbidden, found, notFound } from '../../refusal';
import { newShortCode, newToken } from '../../secrets';
import { createLimiter } from '../limits/limiter';

async function startSession(db: Db, ownerId: string, now: Date): Promise<CastRow> {
  const isTheirs = eq(castSessions.ownerId, ownerId);
  await db.delete(castSessions).where(and(isTheirs, not(isLive(now))));
  await db
    .insert(castSessions)
    .values({
      ownerId,
      code: newShortCode(CAST_CODE_LENGTH),
      screenToken: newToken(),
      updatedAt: now,
    })
    .onConflictDoNothing();
  const [row] = await db.select().from(castSessions).where(isTheirs);
  // Without a row, the conflict was with someone else's code.
  return row ?? startSession(db, ownerId, now);
}

/** To a stranger every code looks unused, so only the rate-limited join can test one. */
async function lockSession(tx: Db, code: string, userId: string, now: Date) {
  const [row] = await tx
    .select()
    .from(castSessions)
    .where(and(eq(castSessions.code, code), isLive(now), controlledBy(tx, userId)))
    .for('update');
  return found(row);
}

async function changed(tx: Db, row: CastRow, change: CastChange, userId: string): Promise<CastRow> {
  const next = withCastChange(row, change);
  if (change.setlistId !== undefined && userId !== row.ownerId) throw forbidden();
  if (change.setlistId && !(await bandOf(tx, next)).length) throw notFound();

  const isDeliberate = change.following !== undefined || change.setlistId !== undefined;
  next.interrupted = !isDeliberate && !next.following && (row.following || row.interrupted);
  return { ...next, ...(await stageValues(tx, next)) };
}

/** What the phone calls. */
export function remoteRoutes({ handle }: Api, context: Context) {
  const { clock, db } = context;
  const limiter = createLimiter(context, 'cast-changes', CAST_CHANGE_RATE);

  handle(castCalls.list, async ({ user }) => {
    const rows = await db
      .select()
      .from(castSessions)
      .where(and(isLive(clock.now()), controlledBy(db, user.id)))
      .orderBy(desc(eq(castSessions.ownerId, user.id)), castSessions.code);
    return { sessions: rows.map((row) => sessionOf(row, context)) };
  });

  handle(castCalls.start, async ({ user }) => {
    await limiter.take(user.id);
    return sessionOf(await startSession(db, user.id, clock.now()), context);
  });

  handle(castCalls.change, async ({ params, body, user }) => {
    await limiter.take(user.id);
    const saved = await db.transaction(async (tx) => {
      const row = await lockSession(tx, params.code, user.id, clock.now());
      return saveChange(tx, row, {
        ...(await changed(tx, row, body, user.id)),
        updatedAt: clock.now(),
      });
    });
    await announce(context, saved);
    return sessionOf(saved, context);
  });

  handle(castCalls.end, async ({ params, user }) => {
    const row = await lockSession(db, params.code, user.id, clock.now());
    if (row.ownerId !== user.id) throw forbidden();
    await db.delete(castSessions).where(eq(castSessions.code, row.code));
    await announce(context, { ...row, seq: row.seq + 1 });
    return OK;
  });
}
