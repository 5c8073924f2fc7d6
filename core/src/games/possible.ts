import type { Progress } from './progress';
import { ABILITIES, faithSpent, NO_ABILITIES } from '../sanctuary/abilities';
import { faithEarned } from '../sanctuary/faith';

/** Whether honest play could have led here. `ceilings` holds each level's highest score. */
export function isPossible(progress: Progress, ceilings: readonly number[]): boolean {
  const { id, scores, stars, weeks, abilities } = progress;
  const isSanctuary = id === 'sanctuary';
  const faith = isSanctuary ? faithEarned(progress) : 0;
  return (
    scores.length <= ceilings.length &&
    scores.every((score, index) => score <= ceilings[index]) &&
    stars.every((count, index) => count === 0 || scores[index] > 0) &&
    weeks.every((week) => week.scores.every((score, index) => score <= (scores[index] ?? 0))) &&
    // Sanctuary's levels open in order.
    !(isSanctuary && scores.includes(0)) &&
    // One by one, as two offline devices may each have spent the same faith.
    ABILITIES.every((name) => faithSpent({ ...NO_ABILITIES, [name]: abilities[name] }) <= faith)
  );
}
