import type { Tile } from '@salterio/core/sanctuary/level';

import { box, disc, type Drawing, line, PAINT, shape } from '@/features/games/drawing';

import { FLAME } from './things';

const { ink, shadow, gold, deepGold, wood, darkWood } = PAINT;

/** A little oversize, so that no seam shows between neighbours. */
const fullTile = (color: string) => box(color, -0.3, -0.3, 40.6, 40.6);

const tree = (dark: string, leaf: string, light: string): Drawing => [
  disc(shadow, 20, 36, 15, 3.5),
  box(darkWood, 17, 27, 6, 10, 2),
  disc(dark, 11, 22, 10, 9),
  disc(dark, 29, 22, 10, 9),
  disc(dark, 20, 23, 11, 9),
  disc(leaf, 11.5, 18.5, 9, 8),
  disc(leaf, 28.5, 18.5, 9, 8),
  disc(leaf, 20, 13, 12, 11.5),
  line(light, 2, 'M12.5 11Q14.5 6.5 19 6M25 18Q28 19.5 31 17'),
];

export const OAK = tree('#1E7245', '#2F9B57', '#6CC97F');
export const OLIVE = tree('#4C6B45', '#6F9160', '#A9C497');

export const PYRAMID: Drawing = [
  shape('#E5AE4F', 'M20 8L39 34H1Z'),
  shape('#B98029', 'M20 8L39 34H25Z'),
];

export const PALM: Drawing = [
  line(wood, 3.5, 'M18 37Q22 26 20 14'),
  shape(
    '#2F9B57',
    'M20 14Q8 4 2 17Q11 12 20 14Q7 15 7 26Q13 17 20 14Q32 4 38 17Q29 12 20 14Q33 15 33 26Q27 17 20 14Q12 6 21 1Q25 8 20 14Z',
  ),
];

export const masonry = (side: string, top: string, joint: string): Drawing => [
  fullTile(side),
  box(top, 0.6, 0.6, 38.8, 31.5, 3),
  line(joint, 1.2, 'M2 11H38M2 21.5H38M14 2V11M27 11V21.5M12 21.5V31'),
];

const WATER: Drawing = [
  fullTile('#3AA0E8'),
  line('#9BD7FF', 1.6, 'M6 13q3.5 -3.5 7 0t7 0M20 29q3.5 -3.5 7 0t7 0'),
];

const WET_SAND: Drawing = [
  fullTile('#C9B98F'),
  line('#B0A078', 1.3, 'M6 12q4 -2.5 8 0M23 28q4 -2.5 8 0'),
  disc('#8CC9E0', 29, 11, 4, 1.8),
];

const LAMP: Drawing = [
  disc(shadow, 20, 34, 11, 2.6),
  box(deepGold, 15, 30, 10, 4, 1.5),
  line(deepGold, 2, 'M10 23Q3 20 5 26Q7 29 11 27'),
  shape(gold, 'M8 22H34Q31 31.5 20 31.5Q10 31.5 8 22Z'),
  line(ink, 1.4, 'M21 22V18.5'),
];

export const TILE_ART: Record<Exclude<Tile, 'wall' | 'floor' | 'exit'>, Drawing> = {
  water: WATER,
  tide: WET_SAND,
  seabed: WET_SAND,
  bridge: [
    WATER[0],
    box('#C8ECFF', 0, 0, 40, 40, 9),
    box('#B7BDC9', 2.5, 0.5, 35, 38, 8),
    line('#99A2B5', 1.3, 'M9 12H19M22 27H31'),
  ],
  gate: [
    box('#00000030', 0, 4, 40, 34),
    line('#3F4557', 3, 'M3 3V37M11.5 3V37M20 3V37M28.5 3V37M37 3V37M2 9H38M2 32H38'),
    box(gold, 12.5, 13, 15, 15, 3.5),
    disc(ink, 20, 19, 2.3),
    line(ink, 2, 'M20 20V24'),
  ],
  door: [
    box(darkWood, 0, 1, 40, 38, 2),
    box(wood, 2.5, 3, 35, 32, 1.5),
    line(darkWood, 1.2, 'M11 3V35M20 3V35M29 3V35'),
    disc('#4A2A8C', 20, 19, 8),
    disc('#B794FF', 20, 19, 5),
  ],
  plate: [
    box('#6E7488', 3, 4, 34, 34, 7),
    box('#D4D8E3', 3, 2.5, 34, 33, 7),
    disc('#4A2A8C', 20, 19, 10),
    disc('#B794FF', 20, 19, 6.5),
  ],
  thorns: [
    disc('#4B2248', 20, 27, 16, 9),
    shape('#7B3570', 'M3 28L3 15L10 21L12 7L18 18L23 4L26 18L34 9L32 21L39 19L36 30Q20 37 3 28Z'),
    line('#F5D0EC', 1.2, 'M12 8L12.7 13M23 5.5L22.7 11M33.5 10L31.3 14.5M3.5 16L5.5 20'),
  ],
  fire: [
    disc('#7C7585', 20, 23, 16, 13),
    disc('#2E2430', 20, 23, 12, 9.5),
    disc('#8F3524', 17, 24, 3, 2),
    disc('#8F3524', 24, 22, 2.5, 1.8),
  ],
  cracked: [
    ...masonry('#B08F62', '#F3E2BC', '#D5BC8C'),
    line('#5A3420', 1.7, 'M21 1L16 10L24 16L17 24L21 32M24 16L33 19M16 10L8 13'),
  ],
  rubble: [
    box('#A8906A', 5, 24, 9, 6, 2),
    box('#BFA880', 24, 9, 8, 6, 2),
    box('#A8906A', 25, 28, 6, 4, 1.5),
    disc('#BFA880', 11, 11, 2),
  ],
  pebbles: [
    disc('#8CC9E0', 20, 24, 18, 12),
    ...[
      [12, 26],
      [27, 27],
      [20, 18],
    ].flatMap(([x, y]) => [disc('#5E6678', x, y + 1, 7, 5.6), disc('#EEF1F7', x, y, 6.3, 4.8)]),
  ],
  jar: [
    disc(shadow, 20, 36, 12, 3),
    box('#A8451F', 14, 5, 12, 9),
    disc('#D5632F', 20, 24, 13, 12.5),
    box('#E88A55', 11.5, 3, 17, 4.5, 2),
    disc('#4A2A8C', 20, 24, 7),
    disc('#B794FF', 20, 24, 4.2),
  ],
  lamp: LAMP,
  light: [
    ...LAMP,
    shape('#FF8A1F', 'M21 3Q29 13 26 18Q21 24 16 18Q13 13 21 3Z'),
    shape('#FFF3A6', 'M21 10Q25 16 23 19Q21 21 19 19Q17 16 21 10Z'),
  ],
  straw: [
    disc('#B8923A66', 20, 21, 18, 15),
    line(
      '#F2D16B',
      1.6,
      'M6 14L18 10M12 19L27 15M22 8L33 13M5 26L16 29M19 24L34 22M15 34L28 29M27 34L35 28M9 21L13 9',
    ),
  ],
};

const FLOOD = {
  warning: [
    fullTile('#8FD3FF99'),
    line('#FFFFFF', 2, 'M3 12q4 -4 8.5 0t8.5 0t8.5 0t8.5 0M3 28q4 -4 8.5 0t8.5 0t8.5 0t8.5 0'),
  ],
  harmful: [fullTile('#2387D6'), line('#FFFFFF', 1.6, WATER[1].path)],
};

/** What covers a tile while it warns, and while it hurts. */
export const HAZARD_ART: Partial<Record<Tile, Record<'warning' | 'harmful', Drawing>>> = {
  tide: FLOOD,
  seabed: FLOOD,
  fire: {
    warning: [
      disc('#FF6A2B', 20, 23, 12, 9.5),
      disc(gold, 17, 24, 3.5, 2.5),
      disc(gold, 24.5, 21.5, 3, 2),
    ],
    harmful: FLAME,
  },
};
