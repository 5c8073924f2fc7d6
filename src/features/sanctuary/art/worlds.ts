import type { EnemyKind, Item, Level, Story } from '@salterio/core/sanctuary/level';
import type { Enemy } from '@salterio/core/sanctuary/state';

import { disc, type Drawing, line } from '@/features/games/drawing';

import * as animals from './animals';
import { BOASTING_GOLIATH, FORTRESS, GOLIATH, PHARAOH, STORM } from './bosses';
import * as people from './people';
import { ARCH, ARK, KEY, SCROLL, SPARK, TRUMPET } from './things';
import { masonry, OAK, OLIVE, PALM, PYRAMID, TILE_ART } from './tiles';

type Cast = Record<Exclude<EnemyKind, 'boss'>, Drawing>;

export type World = {
  /** The two colours of the chequered floor. */
  ground: readonly [string, string];
  /** Behind the board, and dark enough for white text. */
  backdrop: string;
  wall: Drawing;
  /** Scattered on a few floor tiles. */
  ornament: Drawing;
  /** These two decorate the story on the map. */
  landmark: Drawing;
  mascot: Drawing;
  exit: Drawing;
  hero: Drawing;
  cast: Cast;
  boss: Drawing;
  /** In tiles. */
  bossSize: number;
  isDark?: boolean;
};

const CAST: Cast = {
  patrol: animals.BOAR,
  chaser: animals.WOLF,
  charger: animals.CHARIOT,
  watchman: people.WATCHMAN,
  sleeper: animals.LION,
};

const meadow = (grass: string, petal: string): Drawing => [
  line(grass, 1.3, 'M9 31L7.5 27M11.5 31V26M14 31L15.5 27'),
  disc(petal, 29, 12, 2.2),
  disc('#FFC93C', 29, 12, 0.9),
];

const gravel = (color: string): Drawing => [
  disc(color, 10, 29, 2.2, 1.4),
  disc(color, 15, 32, 1.2, 0.9),
  disc(color, 30, 11, 1.6, 1.1),
];

export const WORLDS: Record<Story, World> = {
  ark: {
    ground: ['#A5D96A', '#9AD060'],
    backdrop: '#123B2E',
    wall: OAK,
    landmark: OAK,
    mascot: animals.GIRAFFE,
    ornament: meadow('#6FAE43', '#FFFFFF'),
    exit: ARK,
    hero: people.NOAH,
    cast: CAST,
    boss: STORM,
    bossSize: 3,
  },
  exodus: {
    ground: ['#FBE3A6', '#F5D995'],
    backdrop: '#12345A',
    wall: masonry('#A8702A', '#DDA548', '#C08A35'),
    landmark: PYRAMID,
    mascot: animals.CRAB,
    ornament: gravel('#DDBB72'),
    exit: ARCH,
    hero: people.MOSES,
    cast: { ...CAST, patrol: animals.CRAB, chaser: people.EGYPTIAN },
    boss: PHARAOH,
    bossSize: 1.55,
  },
  jericho: {
    ground: ['#E3C3A0', '#DBB892'],
    backdrop: '#4A1F1C',
    wall: masonry('#7D3B28', '#B65F3F', '#984B31'),
    landmark: PALM,
    mascot: people.WATCHMAN,
    ornament: gravel('#C29C74'),
    exit: ARCH,
    hero: people.JOSHUA,
    cast: { ...CAST, patrol: people.GUARD, chaser: animals.DOG },
    boss: FORTRESS[0],
    bossSize: 3.35,
  },
  david: {
    ground: ['#CFDB7E', '#C5D273'],
    backdrop: '#2E3818',
    wall: OLIVE,
    landmark: OLIVE,
    mascot: animals.SHEEP,
    ornament: meadow('#9BAB4E', '#E5484D'),
    exit: ARCH,
    hero: people.DAVID,
    cast: { ...CAST, chaser: animals.BEAR, charger: animals.RAM },
    boss: GOLIATH,
    bossSize: 2.3,
  },
  daniel: {
    ground: ['#8E89B0', '#8580A8'],
    backdrop: '#17143A',
    wall: masonry('#1B2A6B', '#2F4BA8', '#5673CF'),
    landmark: TILE_ART.light,
    mascot: animals.SLEEPING_LION,
    ornament: gravel('#706B94'),
    exit: ARCH,
    hero: people.DANIEL,
    cast: { ...CAST, patrol: people.GUARD, chaser: people.CAPTAIN },
    boss: animals.GREAT_LION,
    bossSize: 1.65,
    isDark: true,
  },
};

const ARK_PAIRS = [animals.GIRAFFE, animals.ELEPHANT, animals.RABBIT];
const ITEM_ART = { spark: SPARK, key: KEY, scroll: SCROLL, trumpet: TRUMPET };

export function itemArt(level: Level, { kind, cell }: Item): Drawing {
  if (kind !== 'animal') return ITEM_ART[kind];
  if (level.story !== 'ark') return animals.SHEEP;
  const firstHerd = level.items.filter((item) => item.kind === 'animal').map((item) => item.cell);
  const pair = Math.floor([...firstHerd, ...level.phases.flat()].indexOf(cell) / 2);
  return ARK_PAIRS[(level.number + pair) % ARK_PAIRS.length];
}

export function enemyArt(
  story: Story,
  { kind, mood }: Pick<Enemy, 'kind' | 'mood'>,
  phase: number,
) {
  if (kind !== 'boss') return mood === 'asleep' ? animals.SLEEPING_LION : WORLDS[story].cast[kind];
  if (story === 'jericho') return FORTRESS[Math.min(phase, FORTRESS.length - 1)];
  return mood === 'exposed' ? BOASTING_GOLIATH : WORLDS[story].boss;
}
