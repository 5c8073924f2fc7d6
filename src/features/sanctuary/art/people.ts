import { box, disc, type Drawing, line, PAINT, shape } from '@/features/games/drawing';

const { ink, gold, deepGold, red, darkWood } = PAINT;

type Looks = { robe: string; sash: string; skin: string; hair: string; beard?: string };

export function person({ robe, sash, skin, hair, beard }: Looks): Drawing {
  return [
    disc(PAINT.shadow, 20, 36.5, 11, 2.8),
    disc(darkWood, 16, 35.3, 3, 1.8),
    disc(darkWood, 24, 35.3, 3, 1.8),
    shape(robe, 'M13 21Q20 17 27 21L29.5 33Q20 36.5 10.5 33Z'),
    box(sash, 11.8, 27, 16.4, 2.6, 1),
    disc(skin, 10.4, 27, 2.4),
    disc(skin, 29.6, 27, 2.4),
    disc(hair, 20, 12.5, 10, 9.5),
    disc(skin, 20, 14.5, 8.2, 7.5),
    shape(hair, 'M11 13Q12 4 20 4Q28 4 29 13Q25 8.5 20 9.5Q15 8.5 11 13Z'),
    ...(beard
      ? [shape(beard, 'M12 16Q16 19 20 17.3Q24 19 28 16Q27.5 24 20 26Q12.5 24 12 16Z')]
      : []),
    disc(ink, 16.7, 14.2, 1.2, 1.6),
    disc(ink, 23.3, 14.2, 1.2, 1.6),
  ];
}

const SMILE = line('#8A3B2E', 1, 'M18 18.7Q20 20.5 22 18.7');
export const FROWN = line(
  ink,
  1.2,
  'M14.3 11L18.3 12.6M25.7 11L21.7 12.6M18.2 19.4Q20 18.2 21.8 19.4',
);
const headband = (color: string) => line(color, 2, 'M11 10.5Q20 6 29 10.5');

export const NOAH: Drawing = [
  ...person({ robe: '#2563C9', sash: gold, skin: '#F2BE8F', hair: '#F4F1EA', beard: '#FFFFFF' }),
  SMILE,
];

export const MOSES: Drawing = [
  line(darkWood, 1.9, 'M31.5 36V10Q31.5 5.5 35 6.5Q37 7.5 36 10'),
  ...person({
    robe: '#C62F3E',
    sash: '#FFF3D1',
    skin: '#D99A66',
    hair: '#8C8794',
    beard: '#B5B1BC',
  }),
  SMILE,
];

export const JOSHUA: Drawing = [
  ...person({ robe: '#0E8F83', sash: gold, skin: '#C98552', hair: '#3A2418', beard: '#4C2F1F' }),
  headband('#FFFFFF'),
  line('#FFFFFF', 1, 'M18 19.2Q20 20.8 22 19.2'),
];

export const DAVID: Drawing = [
  ...person({ robe: '#FFF8E7', sash: '#2563C9', skin: '#F2BE8F', hair: '#C4541D' }),
  headband('#2563C9'),
  line(darkWood, 1.1, 'M30 28Q35 29 34 34Q30 34 30 28'),
  SMILE,
];

export const DANIEL: Drawing = [
  ...person({ robe: '#F5F0FF', sash: '#8B45D9', skin: '#B97846', hair: '#241A22' }),
  headband(gold),
  SMILE,
];

export const helmet = (metal: string, plume: string): Drawing => [
  shape(plume, 'M15 5Q15 0 20 0Q25 0 25 5Z'),
  shape(metal, 'M9.5 17Q8 3 20 3Q32 3 30.5 17L27.5 16V10.3H12.5V16Z'),
];

const SPEAR: Drawing = [
  line(darkWood, 1.6, 'M31.5 36V9'),
  shape('#D5DBE6', 'M31.5 2L34.3 10H28.7Z'),
];

const headdress = (cloth: string, stripe: string): Drawing => [
  shape(cloth, 'M7 22L10 8Q13 2.5 20 2.5Q27 2.5 30 8L33 22H27.5V10.3H12.5V22Z'),
  line(stripe, 1.4, 'M9 19H11.8M9.8 15H11.8M28.2 19H31M28.2 15H30.2M12 8H28M15.5 5H24.5'),
];

export const EGYPTIAN: Drawing = [
  ...SPEAR,
  ...person({ robe: '#FFFFFF', sash: '#1F5FBF', skin: '#B97846', hair: ink }),
  ...headdress('#1F5FBF', '#FFFFFF'),
  FROWN,
];

const soldier = (robe: string): Drawing => [
  ...person({ robe, sash: ink, skin: '#D99A66', hair: ink }),
  ...helmet('#8E97A8', red),
  FROWN,
];

export const GUARD: Drawing = [...SPEAR, ...soldier('#A32638')];
export const CAPTAIN: Drawing = [...SPEAR, ...soldier('#E07B1A')];

export const WATCHMAN: Drawing = [
  ...soldier('#5B3B8C'),
  disc('#FFE27A66', 32.5, 28, 6.5),
  box(deepGold, 29.5, 23.5, 6, 9, 2),
  box('#FFF3A6', 30.8, 25.5, 3.4, 5, 1.2),
];
