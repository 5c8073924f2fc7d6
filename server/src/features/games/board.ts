import type { BoardQuery, BoardRow, GameName } from '@salterio/core/contracts/games';
import { weekOf } from '@salterio/core/games/progress';
import { BOARD_ROWS } from '@salterio/core/rules/games';
import { and, eq, gt, inArray, lte, or, sql } from 'drizzle-orm';

import { gameProgress } from './tables';
import type { Context } from '../../context';
import type { Caller } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { friendsOf, notBlocked } from '../people/relations';

function rivalsOf({ id, churchId }: Caller, among: BoardQuery['among']) {
  if (among === 'friends')
    return inArray(users.id, sql`(select ${id}::uuid union ${friendsOf(id)})`);
  return churchId ? eq(users.churchId, churchId) : sql`false`;
}

/** The best `BOARD_ROWS`, and after them the viewer if they stand further down. */
export function readBoard(
  { db, clock }: Context,
  viewer: Caller,
  game: GameName,
  { among, period }: BoardQuery,
): Promise<BoardRow[]> {
  const score = period === 'week' ? gameProgress.weekScore : gameProgress.score;
  const ranked = db
    .select({
      userId: users.id,
      displayName: users.displayName,
      avatarUrl: users.avatarUrl,
      score,
      rank: sql<number>`(rank() over (order by ${score} desc))::int`.as('rank'),
      place: sql`row_number() over (order by ${score} desc, ${users.id})`.as('place'),
    })
    .from(gameProgress)
    .innerJoin(users, eq(users.id, gameProgress.userId))
    .where(
      and(
        eq(gameProgress.game, game),
        period === 'week' ? eq(gameProgress.week, weekOf(clock.now())) : undefined,
        gt(score, 0),
        rivalsOf(viewer, among),
        notBlocked(viewer.id, users.id),
        eq(users.suspended, false),
      ),
    )
    .as('ranked');

  const { userId, displayName, avatarUrl, rank, place } = ranked;
  return db
    .select({ userId, displayName, avatarUrl, rank, score: ranked.score })
    .from(ranked)
    .where(or(lte(place, BOARD_ROWS), eq(userId, viewer.id)))
    .orderBy(place);
}
