import { type GameName, type GameProgress } from '@salterio/core/contracts/games';
import { difficultySchema } from '@salterio/core/contracts/trivia';
import { isPossible } from '@salterio/core/games/possible';
import { progressEntity, scoresInWeek, total, weekOf } from '@salterio/core/games/progress';
import { scoreCeiling } from '@salterio/core/sanctuary/score';
import { HIGHEST_SINGING_SCORE } from '@salterio/core/singing/score';
import { HIGHEST_TRIVIA_SCORE } from '@salterio/core/trivia/score';
import { and, eq } from 'drizzle-orm';

import { SANCTUARY_LEVELS, SINGING_LEVELS } from './content';
import { gameProgress } from './tables';
import { Refusal } from '../../refusal';
import { syncedTable } from '../sync/synced-table';

const CEILINGS: Record<GameName, number[]> = {
  sanctuary: SANCTUARY_LEVELS.map(scoreCeiling),
  psalmist: SINGING_LEVELS.map(() => HIGHEST_SINGING_SCORE),
  trivia: difficultySchema.options.map(() => HIGHEST_TRIVIA_SCORE),
};

function checkedRow(record: GameProgress) {
  const { id, scores, stars, weeks, abilities } = record;
  if (!isPossible(record, CEILINGS[id])) {
    throw new Refusal(422, 'impossible-score', 'No play of this game gives that progress');
  }
  // Sync has set this stamp by the server's clock, whatever the device's says.
  const updatedAt = new Date(record.updatedAt);
  const week = weekOf(updatedAt);
  return {
    game: id,
    scores,
    stars,
    weeks,
    abilities,
    updatedAt,
    level: scores.length,
    score: total(scores),
    bestScore: Math.max(0, ...scores),
    week,
    weekScore: total(scoresInWeek(record, week)),
  };
}

export const syncedProgress = syncedTable(progressEntity, {
  async read(db, userId, ids) {
    const rows = await db.select().from(gameProgress).where(eq(gameProgress.userId, userId));
    return rows
      .filter(({ game }) => ids.includes(game))
      .map(({ game, scores, stars, weeks, abilities, updatedAt }) => {
        return { id: game, scores, stars, weeks, abilities, updatedAt: updatedAt.toISOString() };
      });
  },
  create: ({ tx, user, record }) =>
    tx.insert(gameProgress).values({ userId: user.id, ...checkedRow(record) }),
  update: ({ tx, user, record }) =>
    tx
      .update(gameProgress)
      .set(checkedRow(record))
      .where(and(eq(gameProgress.userId, user.id), eq(gameProgress.game, record.id))),
  // Every user's records have the same three ids.
  lock: (record, user) => `${user.id}:${record.id}`,
});
