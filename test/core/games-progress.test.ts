import { gameProgressSchema } from '@salterio/core/contracts/games';
import { isPossible } from '@salterio/core/games/possible';
import {
  emptyProgress,
  mergeProgress,
  scoresInWeek,
  weekOf,
  withResult,
} from '@salterio/core/games/progress';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const play = fc.record({
  level: fc.integer({ min: 1, max: 6 }),
  score: fc.integer({ min: 1, max: 100 }),
  stars: fc.nat(3),
  day: fc.nat(40),
});
const progress = fc
  .array(play)
  .map((plays) =>
    plays.reduce(
      (sum, { day, ...result }) => withResult(sum, result, new Date(2027, 0, day)),
      emptyProgress('psalmist'),
    ),
  );

test('merging in any order gives the same possible progress, and lowers nothing', () => {
  const holds = (a, b, c) => {
    const merged = mergeProgress(mergeProgress(a, b), c);
    expect(mergeProgress(b, mergeProgress(c, a))).toEqual(merged);
    expect(mergeProgress(merged, a)).toEqual(merged);
    expect(a.scores.every((score, level) => merged.scores[level] >= score)).toBe(true);
    expect(isPossible(merged, Array(6).fill(100))).toBe(true);
    gameProgressSchema.parse({ ...merged, updatedAt: '2027-01-01T00:00:00.000Z' });
  };
  fc.assert(fc.property(progress, progress, progress, holds), { seed: 3 });
});

test('a worse play counts for its own week and leaves the best alone', () => {
  const [first, second] = [new Date('2027-01-05'), new Date('2027-01-12')];
  const good = withResult(emptyProgress('trivia'), { level: 2, score: 900, stars: 3 }, first);
  const worse = withResult(good, { level: 2, score: 400, stars: 1 }, second);
  expect(worse).toMatchObject({ scores: [0, 900], stars: [0, 3] });
  expect(scoresInWeek(worse, weekOf(second))).toEqual([0, 400]);
});

test('a week lasts through Sunday night in Mexico and is new on Monday morning in Brazil', () => {
  const saturday = weekOf(new Date('2027-01-09T12:00:00Z'));
  expect(weekOf(new Date('2027-01-10T23:30:00-06:00'))).toBe(saturday);
  expect(weekOf(new Date('2027-01-11T06:00:00-03:00'))).toBe(saturday + 1);
});
