import { stageDeck } from '@salterio/core/cast/song-deck';
import { and, eq, or } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';

import { bandOf } from './band';
import { announce, isLive, saveChange } from './sessions';
import { type CastRow, castSessions } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { currentStageSong } from '../stage/current-song';

export const listensToStage = (row: CastRow) =>
  row.setlistId !== null && (row.following || row.interrupted);

/** What the linked Stage asks of a session now. */
export async function stageValues(db: Db, row: CastRow): Promise<Partial<CastRow>> {
  if (!row.setlistId || !listensToStage(row)) return {};
  if (!(await bandOf(db, row)).length) return { setlistId: null, following: false };
  const stage = await currentStageSong(db, row.setlistId, row.ownerId);
  // The last song's words must not stay up while the band plays one that cannot be read.
  if (!stage) return row.following ? { deck: null, index: 0 } : {};

  const { song, chart, itemId, sectionIndex, chordIndex } = stage;
  // A leader who only turns to the next song during the sermon must not take the wall from it.
  const playedItemId = sectionIndex || chordIndex ? itemId : null;
  if (!row.following && (!playedItemId || playedItemId === row.playedItemId)) return {};
  return {
    ...stageDeck(song.title, chart, stage),
    following: true,
    interrupted: false,
    playedItemId,
  };
}

/** Brings one session up to date with its Stage, which is read under the session's lock. */
export async function followStage(context: Context, code: string): Promise<void> {
  const changed = await context.db.transaction(async (tx) => {
    const [row] = await tx
      .select()
      .from(castSessions)
      .where(eq(castSessions.code, code))
      .for('update');
    const values = row && (await stageValues(tx, row));
    if (!row || isDeepStrictEqual({ ...row, ...values }, row)) return null;
    return saveChange(tx, row, { ...values, updatedAt: context.clock.now() });
  });
  if (changed) await announce(context, changed);
}

async function followSetlist(context: Context, setlistId: string) {
  const { code, following, interrupted } = castSessions;
  const linked = await context.db
    .select({ code })
    .from(castSessions)
    .where(
      and(
        eq(castSessions.setlistId, setlistId),
        or(following, interrupted),
        isLive(context.clock.now()),
      ),
    );
  for (const session of linked) await followStage(context, session.code);
}

/** Stage does not wait for this. After a failure, a screen catches up when it next asks. */
export function stageMoved(context: Context, setlistId: string): void {
  followSetlist(context, setlistId).catch((error: unknown) =>
    context.log.warn({ err: error }, 'A church screen could not follow Stage'),
  );
}
