import { BOSSES } from './bosses/bosses';
import {
  type Cell,
  DIRECTIONS,
  neighbour,
  ray,
  ringOf,
  stepsBetween,
  walkingDistances,
} from './grid';
import { type Game, setMood, setTile } from './state';
import { isOpenAir } from './terrain';

const BLAST_RINGS = 2;
const BLAST_DAZE_TURNS = 8;

/** The whole stretch of cracked wall that the hero stands beside. */
function crackedWallBeside(game: Game): Cell[] {
  const reached = walkingDistances(game.hero, (cell) => game.tiles[cell] === 'cracked');
  return [...reached.keys()].filter((cell) => cell !== game.hero);
}

const enemiesInEarshot = (game: Game) =>
  game.enemies.filter((enemy) => ringOf(enemy.cell, game.hero) <= BLAST_RINGS);

function blowTrumpet(game: Game) {
  game.trumpets--;
  game.events.push({ kind: 'blast', cell: game.hero });
  for (const cell of crackedWallBeside(game)) {
    setTile(game, cell, 'rubble');
    game.events.push({ kind: 'crumble', cell });
  }
  for (const enemy of enemiesInEarshot(game)) {
    if (enemy.kind === 'boss') BOSSES[game.level.story].onStruck?.(game, enemy);
    else setMood(enemy, 'dazed', BLAST_DAZE_TURNS);
  }
}

/** The sling aims itself at the nearest jar or enemy in a straight line. */
function slingTarget(game: Game): Cell | null {
  if (!game.hasPebble) return null;
  const isTarget = (cell: Cell) =>
    game.tiles[cell] === 'jar' || game.enemies.some((enemy) => enemy.cell === cell);
  const targets = DIRECTIONS.flatMap((direction) => {
    const flight = ray(game.hero, direction, (cell) => isOpenAir(game, cell) && !isTarget(cell));
    const end = neighbour(flight.at(-1) ?? game.hero, direction);
    return end !== null && isTarget(end) ? end : [];
  });
  return targets.sort((a, b) => stepsBetween(a, game.hero) - stepsBetween(b, game.hero))[0] ?? null;
}

function swingSling(game: Game, cell: Cell) {
  game.hasPebble = game.tiles[game.hero] === 'pebbles';
  game.events.push({ kind: 'sling', cell, from: game.hero });
  const enemy = game.enemies.find((each) => each.cell === cell);
  if (!enemy) {
    setTile(game, cell, 'rubble');
    game.events.push({ kind: 'crumble', cell });
  } else if (enemy.kind === 'boss') {
    BOSSES[game.level.story].onStruck?.(game, enemy);
  } else {
    game.enemies = game.enemies.filter((other) => other !== enemy);
    game.events.push({ kind: 'fled', cell });
  }
}

/** A trumpet sounds only where a wall would fall, so that none is wasted. */
function canBlowTrumpet(game: Game): boolean {
  if (game.trumpets === 0) return false;
  return (
    crackedWallBeside(game).length > 0 || enemiesInEarshot(game).some(({ kind }) => kind === 'boss')
  );
}

export const canWieldTool = (game: Game) => canBlowTrumpet(game) || slingTarget(game) !== null;

/** Returns false when there is nothing to use a tool on. */
export function wieldTool(game: Game): boolean {
  const target = slingTarget(game);
  if (target !== null) swingSling(game, target);
  else if (canBlowTrumpet(game)) blowTrumpet(game);
  else return false;
  return true;
}
