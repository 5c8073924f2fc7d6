import { castChangedEvent, type CastSession } from '@salterio/core/contracts/cast';
import { CAST_IDLE_HOURS, SCREEN_GONE_MS } from '@salterio/core/rules/cast';
import { earlierBy, HOUR_MS } from '@salterio/core/time';
import { eq, gt } from 'drizzle-orm';

import { bandOf } from './band';
import { type CastRow, castSessions } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { userRoom } from '../../realtime/rooms';
import { emitEvent } from '../../realtime/sockets';

export const isLive = (now: Date) =>
  gt(castSessions.updatedAt, earlierBy(now, CAST_IDLE_HOURS * HOUR_MS));

export const hasScreen = ({ screenSeenAt }: CastRow, now: Date) =>
  screenSeenAt !== null && now.getTime() - screenSeenAt.getTime() < SCREEN_GONE_MS;

export function sessionOf(row: CastRow, { clock, config }: Context): CastSession {
  const { code, ownerId, seq, deck, index, theme, blackout, setlistId } = row;
  return {
    ...{ code, ownerId, seq, deck, index, theme, blackout, setlistId },
    following: row.following && setlistId !== null,
    screenConnected: hasScreen(row, clock.now()),
    screenUrl: new URL('/cast', config.PUBLIC_URL).href,
  };
}

/** Stores a change to a session that `tx` holds locked. */
export async function saveChange(tx: Db, row: CastRow, values: Partial<CastRow>) {
  const [saved] = await tx
    .update(castSessions)
    .set({ ...values, seq: row.seq + 1 })
    .where(eq(castSessions.code, row.code))
    .returning();
  return saved;
}

/** Tells the session's screens and remotes, once a change has been committed. */
export async function announce({ cast, db, io }: Context, row: CastRow) {
  cast.tell(row.screenToken);
  const remotes = [row.ownerId, ...(await bandOf(db, row))].map(userRoom);
  emitEvent(io.to(remotes), castChangedEvent, { code: row.code, seq: row.seq });
}
