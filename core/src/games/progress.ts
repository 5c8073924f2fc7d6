import { type GameName, type GameProgress, gameProgressSchema } from '../contracts/games';
import { KEPT_WEEKS } from '../rules/games';
import { ABILITIES, NO_ABILITIES } from '../sanctuary/abilities';
import { type Draft, syncEntity } from '../sync/entity';
import { WEEK_MS } from '../time';

export type Progress = Draft<GameProgress>;

/** One finished play. Levels count from 1. */
export type LevelResult = { level: number; score: number; stars: number };

/** A Monday at 08:00 UTC, when Sunday night is over in all of Latin America. */
const FIRST_WEEK_START_MS = Date.UTC(1970, 0, 5, 8);

export const weekOf = (date: Date) => Math.floor((date.getTime() - FIRST_WEEK_START_MS) / WEEK_MS);

export const total = (numbers: readonly number[]) => numbers.reduce((sum, each) => sum + each, 0);

export function emptyProgress(id: GameName): Progress {
  return { id, scores: [], stars: [], weeks: [], abilities: NO_ABILITIES };
}

export const scoresInWeek = (progress: Progress, week: number) =>
  progress.weeks.find((each) => each.week === week)?.scores ?? [];

const higherOfEach = (a: number[], b: number[]) =>
  Array.from({ length: Math.max(a.length, b.length) }, (_, i) => Math.max(a[i] ?? 0, b[i] ?? 0));

/** Keeps the better of everything, so the order in which devices sync does not matter. */
export function mergeProgress(a: Progress, b: Progress): Progress {
  const abilities = { ...a.abilities };
  for (const name of ABILITIES) abilities[name] = Math.max(abilities[name], b.abilities[name]);
  const weeks = [...new Set([...a.weeks, ...b.weeks].map(({ week }) => week))];
  return {
    id: a.id,
    scores: higherOfEach(a.scores, b.scores),
    stars: higherOfEach(a.stars, b.stars),
    weeks: weeks
      .sort((earlier, later) => earlier - later)
      .slice(-KEPT_WEEKS)
      .map((week) => ({
        week,
        scores: higherOfEach(scoresInWeek(a, week), scoresInWeek(b, week)),
      })),
    abilities,
  };
}

export function withResult(progress: Progress, result: LevelResult, playedAt: Date): Progress {
  const atLevel = (value: number) => [...Array<number>(result.level - 1).fill(0), value];
  const scores = atLevel(result.score);
  return mergeProgress(progress, {
    ...progress,
    scores,
    stars: atLevel(result.stars),
    weeks: [{ week: weekOf(playedAt), scores }],
  });
}

export const progressEntity = syncEntity({
  name: 'gameProgress',
  schema: gameProgressSchema,
  merge: (stored, incoming) => ({
    ...mergeProgress(stored, incoming),
    updatedAt: stored.updatedAt > incoming.updatedAt ? stored.updatedAt : incoming.updatedAt,
  }),
});
