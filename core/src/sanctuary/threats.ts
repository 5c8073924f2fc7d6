import { BOSSES } from './bosses/bosses';
import { chargeLane, comingGaze, gaze } from './enemies';
import type { Cell } from './grid';
import { isBossLevel } from './level';
import type { Game } from './state';

/** What the board marks, so that no harm comes unannounced. */
export type Threats = {
  /** Attacked in a few turns. */
  coming: Cell[];
  /** Attacked on the next turn. */
  imminent: Cell[];
  /** In a watchman's sight now. */
  watched: Cell[];
};

export function threatsOf(game: Game): Threats {
  const threats: Threats = { coming: [], imminent: [], watched: [] };
  for (const { cells, turns } of game.strikes) {
    threats[turns === 1 ? 'imminent' : 'coming'].push(...cells);
  }
  if (game.stillTurns > 0) return threats;

  for (const enemy of game.enemies) {
    if (enemy.kind === 'watchman' && enemy.mood !== 'dazed') {
      threats.watched.push(...gaze(game, enemy));
      threats.coming.push(...comingGaze(game, enemy));
    }
    if (enemy.kind === 'charger' || (enemy.kind === 'boss' && BOSSES[game.level.story].charges)) {
      if (enemy.mood === 'alert') threats.coming.push(...chargeLane(game, enemy));
      if (enemy.mood === 'rushing') threats.imminent.push(...chargeLane(game, enemy));
    }
  }
  return threats;
}

/** Where a boss fight wants the hero next, if it names one place. */
export function markOf(game: Game): Cell | null {
  if (!isBossLevel(game.level) || game.status === 'won') return null;
  return BOSSES[game.level.story].mark?.(game) ?? null;
}

/** What is left of a boss fight, from 1 to 0. */
export function bossStrength(game: Game): number {
  if (game.status === 'won') return 0;
  const done = game.fight.phase + BOSSES[game.level.story].progress(game);
  return 1 - done / game.level.phases.length;
}
