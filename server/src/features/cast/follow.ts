import { stageDeck } from '@salterio/core/cast/song-deck';
import type { StagePosition, StageState } from '@salterio/core/contracts/stage';
import { and, eq, or, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';

import { bandOf } from './band';
import { announce, isLive, saveChange } from './sessions';
import { type CastRow, castSessions } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { currentStageSong } from '../stage/current-song';

export const listensToStage = (row: CastRow) =>
  row.setlistId !== null && (row.following || row.interrupted);

const sectionOf = ({ itemId, sectionIndex }: Pick<StagePosition, 'itemId' | 'sectionIndex'>) =>
  `${itemId} ${sectionIndex}`;

/** What the linked Stage asks of a session now. */
export async function stageValues(db: Db, row: CastRow): Promise<Partial<CastRow>> {
  if (!row.setlistId || !listensToStage(row)) return {};
  if (!(await bandOf(db, row)).length) return { setlistId: null, following: false };
  const stage = await currentStageSong(db, row.setlistId, row.ownerId);
  // The last song's words must not stay up while the band plays one that cannot be read.
  if (!stage) return row.following ? { deck: null, index: 0, settledIn: null } : {};

  const { song, chart, itemId, sectionIndex, chordIndex } = stage;
  // A leader who only turns to the next song during the sermon must not take the wall from it.
  const playedItemId = sectionIndex || chordIndex ? itemId : null;
  if (!row.following && (!playedItemId || playedItemId === row.playedItemId)) return {};
  const { deck, index, isSplit } = stageDeck(song.title, chart, stage);
  const settledIn = playedItemId && !isSplit ? sectionOf(stage) : null;
  return { deck, index, following: true, interrupted: false, playedItemId, settledIn };
}

/** Brings one session up to date with its Stage, which is read under the session's lock. */
export async function followStage(context: Context, code: string): Promise<void> {
  const changed = await context.db.transaction(async (tx) => {
    const [row] = await tx
      .select()
      .from(castSessions)
      .where(and(eq(castSessions.code, code), isLive(context.clock.now())))
      .for('update');
    const values = row && (await stageValues(tx, row));
    if (!row || isDeepStrictEqual({ ...row, ...values }, row)) return null;
    return saveChange(tx, row, { ...values, updatedAt: context.clock.now() });
  });
  if (changed) await announce(context, changed);
}

/**
 * Returns what Stage calls after each move, and does not wait for. After a failure, a screen
 * catches up when it next asks.
 */
export function createStageFollower(context: Context) {
  const { code, following, interrupted, setlistId, settledIn } = castSessions;
  const unsettled = context.db
    .select({ code })
    .from(castSessions)
    .where(
      and(
        eq(setlistId, sql.placeholder('setlistId')),
        or(following, interrupted),
        sql`${settledIn} is distinct from ${sql.placeholder('section')}`,
      ),
    )
    .prepare('unsettled_casts');

  async function follow(state: StageState) {
    const sessions = await unsettled.execute({ ...state, section: sectionOf(state) });
    for (const session of sessions) await followStage(context, session.code);
  }

  return (state: StageState) =>
    void follow(state).catch((error: unknown) =>
      context.log.warn({ err: error }, 'A church screen could not follow Stage'),
    );
}
