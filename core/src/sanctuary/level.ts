import { type Cell, cellAt, COLUMNS, type Direction, ROWS } from './grid';
import type { Language } from '../contracts/common';
import type { Quotation } from '../contracts/games';

export const STORIES = ['ark', 'exodus', 'jericho', 'david', 'daniel'] as const;
export type Story = (typeof STORIES)[number];

const TILES = {
  '.': 'floor',
  '#': 'wall',
  '~': 'water',
  '+': 'bridge',
  E: 'exit',
  G: 'gate',
  D: 'door',
  _: 'plate',
  '^': 'thorns',
  f: 'fire',
  F: 'fire',
  '=': 'seabed',
  '%': 'cracked',
  ':': 'rubble',
  p: 'pebbles',
  x: 'jar',
  l: 'lamp',
  L: 'light',
  ',': 'straw',
} as const;

const ITEMS = { '*': 'spark', S: 'scroll', k: 'key', a: 'animal', t: 'trumpet' } as const;

const ENEMIES = {
  h: { kind: 'patrol', facing: 'right' },
  H: { kind: 'patrol', facing: 'left' },
  v: { kind: 'patrol', facing: 'down' },
  V: { kind: 'patrol', facing: 'up' },
  c: { kind: 'chaser', facing: 'down' },
  r: { kind: 'charger', facing: 'down' },
  w: { kind: 'watchman', facing: 'down' },
  W: { kind: 'watchman', facing: 'up' },
  z: { kind: 'sleeper', facing: 'left' },
  B: { kind: 'boss', facing: 'down' },
} as const;

export type Tile = (typeof TILES)[keyof typeof TILES] | 'tide';
export type ItemKind = (typeof ITEMS)[keyof typeof ITEMS];
export type EnemyKind = (typeof ENEMIES)[keyof typeof ENEMIES]['kind'];
export type Item = { kind: ItemKind; cell: Cell };

/** A level as `content/sanctuary` stores it. */
export type LevelSource = {
  title: Record<Language, string>;
  /** Each is shown once the hero has come as far up as its row. */
  tips: ({ row: number } & Record<Language, string>)[];
  scroll: Quotation;
  map: string[];
  /** For a boss: the `[column, row]` places that each phase sends the hero to. */
  phases?: number[][][];
};

export type Level = Pick<LevelSource, 'title' | 'tips' | 'scroll'> & {
  /** From 1, across all stories. */
  number: number;
  story: Story;
  start: Cell;
  tiles: readonly Tile[];
  /** For tides and fires: how many turns each cell runs behind the level's rhythm. */
  delays: readonly number[];
  items: readonly Item[];
  stones: readonly Cell[];
  enemies: readonly { kind: EnemyKind; cell: Cell; facing: Direction }[];
  /** Empty unless the level is a boss fight. */
  phases: readonly (readonly Cell[])[];
};

const LATE_FIRE_TURNS = 4;

const isIn = <Table extends object>(table: Table, key: PropertyKey): key is keyof Table =>
  key in table;

const isTide = (symbol: string) => /\d/.test(symbol);

export const isBossLevel = (level: Level) => level.phases.length > 0;

/** Throws on a malformed map, since levels ship with the app. */
export function parseLevel(source: LevelSource, story: Story, number: number): Level {
  const { map, phases = [], ...texts } = source;
  if (map.length !== ROWS || map.some((row) => row.length !== COLUMNS)) {
    throw new Error(`Level ${number} is not ${COLUMNS} by ${ROWS}`);
  }
  const symbols = [...map.join('')];
  if (!symbols.includes('@')) throw new Error(`Level ${number} has no start`);

  function tileOf(symbol: string): Tile {
    if (isIn(TILES, symbol)) return TILES[symbol];
    if (isTide(symbol)) return 'tide';
    if (symbol in ITEMS || symbol in ENEMIES || '@o'.includes(symbol)) return 'floor';
    throw new Error(`Level ${number} has the unknown symbol "${symbol}"`);
  }

  return {
    ...texts,
    number,
    story,
    start: symbols.indexOf('@'),
    tiles: symbols.map(tileOf),
    delays: symbols.map((symbol) =>
      isTide(symbol) ? Number(symbol) : symbol === 'F' ? LATE_FIRE_TURNS : 0,
    ),
    items: symbols.flatMap((symbol, cell) =>
      isIn(ITEMS, symbol) ? { kind: ITEMS[symbol], cell } : [],
    ),
    stones: symbols.flatMap((symbol, cell) => (symbol === 'o' ? cell : [])),
    enemies: symbols.flatMap((symbol, cell) =>
      isIn(ENEMIES, symbol) ? { ...ENEMIES[symbol], cell } : [],
    ),
    phases: phases.map((places) => places.map(([column, row]) => cellAt(column, row))),
  };
}

/** Every level, in playing order. */
export function parseLevels(sourcesOf: (story: Story) => LevelSource[]): Level[] {
  return STORIES.flatMap((story) => sourcesOf(story).map((source) => ({ source, story }))).map(
    ({ source, story }, index) => parseLevel(source, story, index + 1),
  );
}
