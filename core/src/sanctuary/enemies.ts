import {
  type Cell,
  type Direction,
  DIRECTIONS,
  neighbour,
  ray,
  stepsBetween,
  turned,
  walkingDistances,
} from './grid';
import type { EnemyKind } from './level';
import { type Enemy, type Game, hurtHero, setMood } from './state';
import { enemyMayEnter, isOpenAir } from './terrain';

const SCENT_STEPS = 5;
const WIND_UP_TURNS = 2;
const CHARGE_CELLS_A_TURN = 2;
const CRASH_TURNS = 4;
const GAZE_CELLS = 3;
const GAZE_TURNS = 5;
const GAZE_WARNING_TURNS = 2;
const HEARING_STEPS = 5;
const HUNT_TURNS = 14;

const isFree = (game: Game, cell: Cell) =>
  enemyMayEnter(game, cell) && !game.enemies.some((other) => other.cell === cell);

function walk(game: Game, enemy: Enemy, direction: Direction): boolean {
  const to = neighbour(enemy.cell, direction);
  if (to === null || !isFree(game, to)) return false;
  enemy.cell = to;
  enemy.facing = direction;
  return true;
}

const trailsToHero = (game: Game) =>
  walkingDistances(game.hero, (cell) => enemyMayEnter(game, cell));

export function stepTowardHero(game: Game, enemy: Enemy, trails = trailsToHero(game)) {
  const distanceAt = (cell: Cell | null) => (cell === null ? null : trails.get(cell)) ?? Infinity;
  const here = distanceAt(enemy.cell);
  DIRECTIONS.some(
    (direction) =>
      distanceAt(neighbour(enemy.cell, direction)) < here && walk(game, enemy, direction),
  );
}

export function alarm(game: Game, enemy: Enemy) {
  setMood(enemy, 'alert', WIND_UP_TURNS);
  game.events.push({ kind: 'alert', cell: enemy.cell });
}

function patrol(game: Game, enemy: Enemy) {
  if (!walk(game, enemy, enemy.facing)) enemy.facing = turned(enemy.facing, 2);
}

/** Follows at half the hero's speed, and gives up when left behind. */
function chaser(game: Game, enemy: Enemy) {
  if (game.turn % 2 === 1) return;
  const trails = trailsToHero(game);
  if ((trails.get(enemy.cell) ?? Infinity) > SCENT_STEPS) return setMood(enemy, 'calm');
  if (enemy.mood === 'calm') return alarm(game, enemy);
  setMood(enemy, 'rushing');
  stepTowardHero(game, enemy, trails);
}

export const chargeLane = (game: Game, enemy: Enemy, direction = enemy.facing) =>
  ray(enemy.cell, direction, (cell) => enemyMayEnter(game, cell));

/** Waits until the hero is in line, winds up, then runs straight until it hits something. */
export function charger(game: Game, enemy: Enemy, cellsATurn = CHARGE_CELLS_A_TURN) {
  if (enemy.mood === 'calm') {
    const toHero = DIRECTIONS.find((way) => chargeLane(game, enemy, way).includes(game.hero));
    if (!toHero) return;
    enemy.facing = toHero;
    return alarm(game, enemy);
  }
  if (enemy.timer > 0) return;
  setMood(enemy, 'rushing');
  for (let step = 0; step < cellsATurn && enemy.cell !== game.hero; step++) {
    if (!walk(game, enemy, enemy.facing)) return setMood(enemy, 'dazed', CRASH_TURNS);
  }
}

export const gaze = (game: Game, enemy: Enemy, direction = enemy.facing) =>
  ray(enemy.cell, direction, (cell) => isOpenAir(game, cell)).slice(0, GAZE_CELLS);

/** Where a watchman is about to look, or nothing if his turn is still far off. */
export const comingGaze = (game: Game, enemy: Enemy) =>
  GAZE_TURNS - (game.turn % GAZE_TURNS) <= GAZE_WARNING_TURNS
    ? gaze(game, enemy, turned(enemy.facing, 1))
    : [];

function watchman(game: Game, enemy: Enemy) {
  if (game.turn % GAZE_TURNS === 0) enemy.facing = turned(enemy.facing, 1);
  if (gaze(game, enemy).includes(game.hero)) hurtHero(game);
}

/** Wakes at the crunch of straw, hunts at two thirds of the hero's speed, and tires. */
function sleeper(game: Game, enemy: Enemy) {
  if (enemy.mood === 'asleep') {
    const isHeard = stepsBetween(enemy.cell, game.hero) <= HEARING_STEPS;
    if (isHeard && game.tiles[game.hero] === 'straw') alarm(game, enemy);
  } else if (enemy.mood === 'alert') {
    if (enemy.timer === 0) setMood(enemy, 'rushing', HUNT_TURNS);
  } else if (enemy.timer === 0) {
    setMood(enemy, 'asleep');
  } else if (game.turn % 3 !== 0) {
    stepTowardHero(game, enemy);
  }
}

export const BEHAVIOURS: Record<Exclude<EnemyKind, 'boss'>, (game: Game, enemy: Enemy) => void> = {
  patrol,
  chaser,
  charger,
  watchman,
  sleeper,
};
