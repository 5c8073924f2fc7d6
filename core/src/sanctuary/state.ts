import { type Ability, type AbilityRanks, NO_ABILITIES } from './abilities';
import type { Cell, Direction } from './grid';
import type { EnemyKind, Item, ItemKind, Level, Tile } from './level';

export const LIVES = 3;

/** `use` blows the trumpet or swings the sling. */
export type Action = Direction | 'wait' | 'use' | Ability;

export type Mood = 'calm' | 'alert' | 'rushing' | 'dazed' | 'asleep' | 'exposed';

export type Enemy = {
  id: number;
  kind: EnemyKind;
  cell: Cell;
  facing: Direction;
  mood: Mood;
  /** Turns left in this mood. */
  timer: number;
};

/** An attack that marks its cells first, and lands when `turns` reaches 0. */
export type Strike = {
  kind: 'lightning' | 'wave' | 'spear' | 'boulder' | 'quake';
  cells: readonly Cell[];
  turns: number;
};

/** What just happened, for sound and animation. */
export type GameEvent = {
  kind:
    | ItemKind
    | Ability
    | Strike['kind']
    | 'push'
    | 'splash'
    | 'open'
    | 'hurt'
    | 'alert'
    | 'blast'
    | 'crumble'
    | 'pebble'
    | 'sling'
    | 'blocked'
    | 'fled'
    | 'lamp'
    | 'mark'
    | 'bossHit';
  cell: Cell;
  /** Where a thrown thing came from. */
  from?: Cell;
};

/**
 * One moment of a level. The rules change a copy in place, but replace any read-only list
 * whole, so that a screen can tell by identity what needs drawing again.
 */
export type Game = {
  level: Level;
  status: 'playing' | 'won' | 'lost';
  turn: number;
  hero: Cell;
  facing: Direction;
  lives: number;
  livesLost: number;
  /** Turns of safety after losing a life. */
  graceTurns: number;
  shieldTurns: number;
  stillTurns: number;
  /** Turns for which the seabed stays under water. */
  surgeTurns: number;
  uses: Readonly<AbilityRanks>;
  sparks: number;
  keys: number;
  trumpets: number;
  hasPebble: boolean;
  hasScroll: boolean;
  /** Animals walking in line behind the hero, each known by the cell where it was found. */
  followers: readonly { home: Cell; cell: Cell }[];
  tiles: readonly Tile[];
  items: readonly Item[];
  stones: readonly { id: number; cell: Cell }[];
  enemies: Enemy[];
  strikes: readonly Strike[];
  /** In a boss fight: the phase, the turn on which it began and how many of its goals are met. */
  fight: { phase: number; since: number; goals: number };
  events: GameEvent[];
};

export function newGame(level: Level, uses = NO_ABILITIES): Game {
  return {
    level,
    status: 'playing',
    turn: 0,
    hero: level.start,
    facing: 'up',
    lives: LIVES,
    livesLost: 0,
    graceTurns: 0,
    shieldTurns: 0,
    stillTurns: 0,
    surgeTurns: 0,
    uses,
    sparks: 0,
    keys: 0,
    trumpets: 0,
    hasPebble: false,
    hasScroll: false,
    followers: [],
    tiles: level.tiles,
    items: level.items,
    stones: level.stones.map((cell, id) => ({ id, cell })),
    enemies: level.enemies.map((enemy, id) => ({
      ...enemy,
      id,
      mood: enemy.kind === 'sleeper' ? 'asleep' : 'calm',
      timer: 0,
    })),
    strikes: [],
    fight: { phase: 0, since: 0, goals: 0 },
    events: [],
  };
}

export function setTile(game: Game, cell: Cell, tile: Tile) {
  game.tiles = game.tiles.map((old, index) => (index === cell ? tile : old));
}

export function setMood(enemy: Enemy, mood: Mood, turns = 0) {
  enemy.mood = mood;
  enemy.timer = turns;
}

const GRACE_TURNS = 6;

export function hurtHero(game: Game) {
  if (game.graceTurns > 0 || game.shieldTurns > 0) return;
  game.lives--;
  game.livesLost++;
  game.graceTurns = GRACE_TURNS;
  game.events.push({ kind: 'hurt', cell: game.hero });
  if (game.lives === 0) game.status = 'lost';
}
