import { type Random, seededRandom } from '../../random';
import { ALL_CELLS, type Cell, ray } from '../grid';
import { type Enemy, type Game, setMood, type Strike } from '../state';
import { isWalkable } from '../terrain';

export type Boss = {
  /** Moves and attacks. `beat` counts the turns since the phase began. */
  attack: (game: Game, body: Enemy, beat: number) => void;
  /** How much of the phase's goal is met, from 0 to 1. */
  progress: (game: Game) => number;
  /** Checks the phase's goal after the hero has acted. */
  judge?: (game: Game, body: Enemy) => void;
  /** Answers a trumpet blast or a pebble. */
  onStruck?: (game: Game, body: Enemy) => void;
  mark?: (game: Game) => Cell | undefined;
  /** Whether it runs in straight lines, as a chariot does. */
  charges?: boolean;
};

export const WARNING_TURNS = 3;
const REEL_TURNS = 5;

export const placesOf = (game: Game) => game.level.phases[game.fight.phase] ?? [];

/** Seeded by the level and the turn: everyone meets the same luck, and moves replay exactly. */
export const chance = (game: Game): Random => seededRandom(game.level.number * 7919 + game.turn);

/** Marks every walkable cell that `hits` picks. */
export function strike(game: Game, kind: Strike['kind'], hits: (cell: Cell) => boolean) {
  const cells = ALL_CELLS.filter((cell) => hits(cell) && isWalkable(game, cell));
  game.strikes = [...game.strikes, { kind, cells, turns: WARNING_TURNS }];
}

/** One step ahead of the hero, so that an attack there catches both standing and dawdling. */
export const aheadOfHero = (game: Game): Cell =>
  ray(game.hero, game.facing, (cell) => isWalkable(game, cell))[0] ?? game.hero;

/** Ends the phase and gives the hero a breath before the next. */
export function winPhase(game: Game, body: Enemy) {
  game.fight = { phase: game.fight.phase + 1, since: game.turn, goals: 0 };
  game.strikes = [];
  game.events.push({ kind: 'bossHit', cell: body.cell });
  setMood(body, 'dazed', REEL_TURNS);
}
