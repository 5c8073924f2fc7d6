import type { GameName } from '@salterio/core/contracts/games';
import { emptyProgress, progressEntity, withResult } from '@salterio/core/games/progress';

import type { TestUser } from './server';
import { openDevice } from './sync';

/** Progress with these scores from the first level on. */
export const progressOf = (game: GameName, scores: number[], playedAt = new Date()) =>
  scores.reduce(
    (progress, score, index) =>
      withResult(progress, { level: index + 1, score, stars: 1 + (index % 3) }, playedAt),
    emptyProgress(game),
  );

/** Syncs scores from another of the user's devices. */
export async function syncScores(user: TestUser, ...played: Parameters<typeof progressOf>) {
  const device = await openDevice(user);
  await device.save(progressEntity, [progressOf(...played)]);
  await device.sync();
  return device;
}
