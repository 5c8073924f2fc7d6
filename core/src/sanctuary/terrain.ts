import { type Cell, neighbours } from './grid';
import { isBossLevel, type Tile } from './level';
import type { Game } from './state';

/** Both rhythms are safe first, warn for their last safe turns, then hurt until they repeat. */
const RHYTHMS = {
  tide: { turns: 10, warnsAt: 5, hurtsAt: 7 },
  fire: { turns: 8, warnsAt: 3, hurtsAt: 5 },
};

const SOLID: readonly Tile[] = ['wall', 'gate', 'door', 'cracked', 'jar'];
const SHUNNED_BY_ENEMIES: readonly Tile[] = ['thorns', 'fire', 'exit', 'light'];

export type Danger = 'safe' | 'warning' | 'harmful';

export function dangerAt(game: Game, cell: Cell): Danger {
  const tile = game.tiles[cell];
  if (tile === 'thorns') return 'harmful';
  if (tile === 'seabed') return game.surgeTurns > 0 ? 'harmful' : 'safe';
  if (tile !== 'tide' && tile !== 'fire') return 'safe';
  const { turns, warnsAt, hurtsAt } = RHYTHMS[tile];
  const beat = (game.turn + turns - game.level.delays[cell]) % turns;
  return beat >= hurtsAt ? 'harmful' : beat >= warnsAt ? 'warning' : 'safe';
}

export function isUnderWater(game: Game, cell: Cell): boolean {
  const tile = game.tiles[cell];
  if (tile === 'tide' || tile === 'seabed') return dangerAt(game, cell) === 'harmful';
  return tile === 'water';
}

export const hasStone = (game: Game, cell: Cell) =>
  game.stones.some((stone) => stone.cell === cell);

/** Whether a look or a pebble passes over the cell. */
export const isOpenAir = (game: Game, cell: Cell) =>
  !SOLID.includes(game.tiles[cell]) && !hasStone(game, cell);

export const isWalkable = (game: Game, cell: Cell) =>
  isOpenAir(game, cell) && !isUnderWater(game, cell);

/** Enemies keep off hazards, and out of a burning lamp's light. */
export function enemyMayEnter(game: Game, cell: Cell): boolean {
  return (
    isWalkable(game, cell) &&
    !SHUNNED_BY_ENEMIES.includes(game.tiles[cell]) &&
    !neighbours(cell).some((next) => game.tiles[next] === 'light')
  );
}

/** How many animals are still to be fetched and lamps to be lit. */
export function tasksLeft(game: Game): number {
  return (
    game.items.filter((item) => item.kind === 'animal').length +
    game.tiles.filter((tile) => tile === 'lamp').length
  );
}

export const hasReachedExit = (game: Game) =>
  game.tiles[game.hero] === 'exit' && tasksLeft(game) === 0;

export const hasFinished = (game: Game) =>
  isBossLevel(game.level) ? game.fight.phase === game.level.phases.length : hasReachedExit(game);
