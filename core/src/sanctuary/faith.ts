import { type Ability, faithSpent, nextRankCost } from './abilities';
import { type Progress, total } from '../games/progress';

const POINTS_PER_FAITH = 100;

/** A level pays for its best score, so beating it pays the difference. */
export const faithFor = (score: number) => Math.floor(score / POINTS_PER_FAITH);

export const faithEarned = (progress: Progress) => total(progress.scores.map(faithFor));

/** Derived, never stored: a balance that goes up and down could not be merged between devices. */
export const faithLeft = (progress: Progress) =>
  Math.max(0, faithEarned(progress) - faithSpent(progress.abilities));

/** Null when the ability is at its highest rank or costs more than is left. */
export function withNextRank(progress: Progress, ability: Ability): Progress | null {
  const rank = progress.abilities[ability];
  const cost = nextRankCost(rank);
  if (cost === null || cost > faithLeft(progress)) return null;
  return { ...progress, abilities: { ...progress.abilities, [ability]: rank + 1 } };
}
