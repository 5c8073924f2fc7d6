import { box, disc, type Drawing, line, PAINT, shape } from '@/features/games/drawing';

import { horseAndCart } from './animals';
import { FROWN, helmet, person } from './people';

const { ink, white, gold, deepGold, red, darkWood } = PAINT;

const cloud = (color: string, y: number): Drawing => [
  disc(color, 8.5, y + 3, 6.5),
  disc(color, 16, y - 2, 8),
  disc(color, 25, y - 1, 7.5),
  disc(color, 32, y + 3.5, 6),
  box(color, 8, y + 1, 24, 8.5),
];

export const STORM: Drawing = [
  shape(gold, 'M9 30L5.5 36H8.5L7.5 40L13 34H10L12 30ZM31 30L27.5 36H30.5L29.5 40L35 34H32L34 30Z'),
  ...cloud('#363C5E', 23.5),
  ...cloud('#5C6591', 22),
  disc(white, 15.5, 23, 2.6),
  disc(white, 24.5, 23, 2.6),
  disc(ink, 16, 23.7, 1.3),
  disc(ink, 24, 23.7, 1.3),
  line(ink, 1.4, 'M12 19L18.3 21.5M28 19L21.7 21.5M17 29Q20 26.6 23 29'),
];

export const PHARAOH: Drawing = [
  disc(PAINT.shadow, 20, 36, 18, 2.8),
  box('#12A5A0', 5, 15, 12, 8, 3),
  shape(gold, 'M1.5 19L4 6Q11 -0.5 18 6L20.5 19Z'),
  line('#1F3F9F', 1.3, 'M3.2 16H19M4 12H18M5 8H17M8 4.6H14'),
  disc('#B97846', 11.3, 12.3, 5.2),
  box(ink, 10.3, 16.8, 2, 4, 0.8),
  disc(red, 11.2, 5.8, 1.3),
  disc(ink, 9.3, 12.3, 0.9),
  disc(ink, 13.6, 12.3, 0.9),
  line(ink, 0.8, 'M7.8 10L10.4 11M15 10L12.5 11M10 15.2H12.7'),
  ...horseAndCart(gold, '#241A22'),
];

const tower = (x: number): Drawing => [
  shape('#C98B56', `M${x} 37V5h2.5v2.5h2.5V5h2.5v2.5h1.5V37Z`),
  box('#5A3420', x + 3, 12, 3, 5, 1.5),
  line('#A56A3C', 0.6, `M${x + 1} 22h4M${x + 4} 27h4M${x + 1} 32h4`),
];

const WHOLE_FORTRESS: Drawing = [
  line(darkWood, 0.8, 'M20 10V1.5'),
  shape(red, 'M20 1.5L27 3.7L20 6Z'),
  shape('#B0723F', 'M9 37V9h4v2.5h3V9h8v2.5h3V9h4V37Z'),
  ...tower(2),
  ...tower(29),
  box('#8A5630', 2, 35.5, 36, 2.5),
  shape('#FFE27A', 'M13 16L18.5 18.5V21H13ZM27 16L21.5 18.5V21H27Z'),
  disc(ink, 16.3, 19.6, 1.1),
  disc(ink, 23.7, 19.6, 1.1),
  shape('#3B2114', 'M14 38V30Q14 24.5 20 24.5Q26 24.5 26 30V38Z'),
  line('#C9CED9', 0.9, 'M17 26V32M20 25V33M23 26V32M14.6 29H25.4'),
];

const CRACKED_FORTRESS: Drawing = [
  ...WHOLE_FORTRESS,
  line('#3B2114', 0.8, 'M7 8L5 19L8.5 23L5.5 30M27 10L24.5 13L26 15'),
];

/** By the number of trumpet blasts that it has taken. */
export const FORTRESS: readonly Drawing[] = [
  WHOLE_FORTRESS,
  CRACKED_FORTRESS,
  [
    ...CRACKED_FORTRESS,
    line('#3B2114', 1.2, 'M34 7L36 19L31 24L35 29L32 36M15 11L18 14L16.5 16M11 23L13 27L10 35'),
  ],
];

const GIANT: Drawing = [
  line(darkWood, 1.8, 'M32 36V8'),
  shape('#D5DBE6', 'M32 0.5L35 9H29Z'),
  ...person({ robe: '#B9792B', sash: '#5A1F1F', skin: '#D99A66', hair: ink, beard: ink }),
  disc(deepGold, 11.5, 22.5, 3.8, 3),
  disc(deepGold, 28.5, 22.5, 3.8, 3),
  ...helmet(deepGold, red),
  FROWN,
];

export const GOLIATH: Drawing = [
  ...GIANT,
  disc('#59627A', 20, 27, 10),
  disc('#A9B3C9', 20, 27, 8.2),
  disc('#59627A', 20, 27, 2.8),
];

export const BOASTING_GOLIATH: Drawing = [
  ...GIANT,
  disc('#59627A', 5.5, 31, 3.2, 6.5),
  disc('#A8281F', 20, 20.3, 3.2, 2.5),
  box(white, 17.8, 18, 4.4, 1.3, 0.5),
];
