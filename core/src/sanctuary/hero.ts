import { type Ability, SHIELD_TURNS, STILLNESS_TURNS } from './abilities';
import { ALL_CELLS, type Cell, type Direction, neighbour } from './grid';
import type { Tile } from './level';
import { type Game, LIVES, setTile } from './state';
import { hasStone, isWalkable } from './terrain';

const TAKES_A_STONE: readonly Tile[] = ['floor', 'plate', 'bridge', 'rubble', 'straw', 'water'];

function pushStone(game: Game, from: Cell, direction: Direction) {
  const to = neighbour(from, direction);
  if (to === null || !TAKES_A_STONE.includes(game.tiles[to])) return;
  if ([...game.stones, ...game.items, ...game.enemies].some(({ cell }) => cell === to)) return;

  if (game.tiles[to] === 'water') {
    game.stones = game.stones.filter((stone) => stone.cell !== from);
    setTile(game, to, 'bridge');
    game.events.push({ kind: 'splash', cell: to });
  } else {
    game.stones = game.stones.map((stone) =>
      stone.cell === from ? { ...stone, cell: to } : stone,
    );
    game.events.push({ kind: 'push', cell: to });
  }
}

function unlockGate(game: Game, cell: Cell) {
  game.keys--;
  setTile(game, cell, 'floor');
  game.events.push({ kind: 'open', cell });
}

/** `lineEnd` is the cell that the last of the hero's line has just left. */
function pickUp(game: Game, lineEnd: Cell) {
  const item = game.items.find(({ cell }) => cell === game.hero);
  if (!item) return;
  game.items = game.items.filter((other) => other !== item);
  game.events.push(item);
  if (item.kind === 'spark') game.sparks++;
  if (item.kind === 'key') game.keys++;
  if (item.kind === 'trumpet') game.trumpets++;
  if (item.kind === 'scroll') game.hasScroll = true;
  if (item.kind === 'animal') {
    game.followers = [...game.followers, { home: item.cell, cell: lineEnd }];
  }
}

function touchTile(game: Game) {
  const cell = game.hero;
  if (game.tiles[cell] === 'lamp') {
    setTile(game, cell, 'light');
    game.events.push({ kind: 'lamp', cell });
  }
  if (game.tiles[cell] === 'pebbles' && !game.hasPebble) {
    game.hasPebble = true;
    game.events.push({ kind: 'pebble', cell });
  }
}

/** Returns false when the way is blocked. */
export function moveHero(game: Game, direction: Direction): boolean {
  const to = neighbour(game.hero, direction);
  if (to === null) return false;
  if (hasStone(game, to)) pushStone(game, to, direction);
  if (game.tiles[to] === 'gate' && game.keys > 0) unlockGate(game, to);
  if (!isWalkable(game, to)) return false;

  const line = [game.hero, ...game.followers.map(({ cell }) => cell)];
  if (game.followers.length > 0) {
    game.followers = game.followers.map(({ home }, place) => ({ home, cell: line[place] }));
  }
  game.hero = to;
  game.facing = direction;
  pickUp(game, line[line.length - 1]);
  touchTile(game);
  return true;
}

/** Doors open for good once every plate holds a stone and every jar is broken. */
export function openDoors(game: Game) {
  const holdsShut = (tile: Tile, cell: Cell) =>
    tile === 'jar' || (tile === 'plate' && !hasStone(game, cell));
  if (!game.tiles.includes('door') || game.tiles.some(holdsShut)) return;
  for (const cell of ALL_CELLS.filter((each) => game.tiles[each] === 'door')) {
    setTile(game, cell, 'floor');
    game.events.push({ kind: 'open', cell });
  }
}

/** False when it would be wasted, so that a stray tap costs nothing. */
export function canInvoke(game: Game, ability: Ability): boolean {
  const wouldHelp = {
    shield: game.shieldTurns === 0,
    stillness: game.stillTurns === 0,
    manna: game.lives < LIVES,
  };
  return game.uses[ability] > 0 && wouldHelp[ability];
}

export function invokeAbility(game: Game, ability: Ability): boolean {
  if (!canInvoke(game, ability)) return false;
  game.uses = { ...game.uses, [ability]: game.uses[ability] - 1 };
  game.events.push({ kind: ability, cell: game.hero });
  if (ability === 'shield') game.shieldTurns = SHIELD_TURNS;
  if (ability === 'stillness') game.stillTurns = STILLNESS_TURNS;
  if (ability === 'manna') game.lives++;
  return true;
}
