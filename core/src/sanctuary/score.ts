import { isBossLevel, type Level } from './level';
import { type Game, LIVES, newGame } from './state';
import type { LevelResult } from '../games/progress';

const POINTS = { finish: 400, boss: 900, spark: 25, scroll: 250, life: 100, haste: 600, turn: 2 };

export const sparksIn = (level: Level) => level.items.filter(({ kind }) => kind === 'spark').length;

export const starsOf = (game: Game) => ({
  finished: game.status === 'won',
  scroll: game.hasScroll,
  unharmed: game.livesLost === 0,
});

/** The score of a level that was won. */
export function scoreOf(game: Game): number {
  return (
    (isBossLevel(game.level) ? POINTS.boss : POINTS.finish) +
    POINTS.spark * game.sparks +
    (game.hasScroll ? POINTS.scroll : 0) +
    POINTS.life * Math.max(0, LIVES - game.livesLost) +
    Math.max(0, POINTS.haste - POINTS.turn * game.turn)
  );
}

/** No play can beat this: everything collected, unharmed, at one turn for each thing. */
export function scoreCeiling(level: Level): number {
  const perfect = { sparks: sparksIn(level), hasScroll: true, turn: level.items.length };
  return scoreOf({ ...newGame(level), ...perfect });
}

export function resultOf(game: Game): LevelResult {
  const stars = Object.values(starsOf(game)).filter(Boolean).length;
  return { level: game.level.number, score: scoreOf(game), stars };
}
