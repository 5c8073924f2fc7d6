import { box, disc, type Drawing, line, PAINT, shape } from '@/features/games/drawing';

const { ink, white, shadow, gold, red, darkWood } = PAINT;

/** A body on four legs. Every animal faces right. */
const body = (coat: string, legs: string): Drawing => [
  disc(shadow, 19, 36, 14, 2.8),
  line(legs, 3.6, 'M10 28V34.3M15 29V34.3M21 29V34.3M26 28V34.3'),
  disc(coat, 17.5, 24, 12.5, 8.5),
];

const angryEye = (x: number, y: number): Drawing => [
  disc(white, x, y, 2),
  disc(ink, x + 0.6, y + 0.2, 1.1),
  line(ink, 1.2, `M${x - 2.4} ${y - 3}l4.8 1.8`),
];

export const BOAR: Drawing = [
  line('#4A2C22', 1.3, 'M6 22Q1 21 3 17'),
  shape('#3B221B', 'M8 19L9 13L13 16L15 11L18 15L22 11L25 17Z'),
  ...body('#7A4A36', '#4A2C22'),
  shape('#4A2C22', 'M23 18L24 10.5L29 16Z'),
  disc('#8B573F', 28, 23, 8, 7.5),
  disc('#F0A79B', 35.5, 25, 3, 3.4),
  shape(white, 'M30 29Q33.5 28 33 22.5Q31.5 26 29 26.5Z'),
  ...angryEye(29, 20.5),
];

const hound = (coat: string, dark: string): Drawing => [
  shape(dark, 'M8 25Q0 22 1.5 12Q6 16 10 19Z'),
  ...body(coat, dark),
  shape(dark, 'M21 15L21.5 5L27 11L31 5L33 15Z'),
  disc(coat, 27, 18, 8, 7.5),
  shape('#F1EEF5', 'M24 21Q30 16.5 38 19Q38 25 29 25.5Q25 25 24 21Z'),
  disc(ink, 37.5, 19.3, 1.8),
  ...angryEye(28.5, 16),
];

export const WOLF = hound('#707A91', '#485066');
export const DOG = hound('#5E4034', '#35231D');

export const BEAR: Drawing = [
  ...body('#6B4226', '#4A2C18'),
  disc('#6B4226', 16, 21, 12, 9),
  disc('#4A2C18', 22.5, 10, 3.2),
  disc('#4A2C18', 32, 10, 3.2),
  disc('#7D4F2E', 28, 18, 9, 8.5),
  disc('#E3BE94', 33, 21.5, 5, 3.8),
  disc(ink, 36.3, 20, 1.8, 1.5),
  ...angryEye(29, 16),
];

export const RAM: Drawing = [
  ...body('#8D8278', ink),
  disc('#4D4440', 30, 21, 7, 6.5),
  line('#F2C879', 3.6, 'M29 14.5Q24 8 19.5 13Q17 19 22 20.5Q25 20.5 24.5 17.5'),
  ...angryEye(31.5, 19.5),
];

export const CRAB: Drawing = [
  disc(shadow, 20, 34.5, 14, 2.8),
  line(
    '#A8281F',
    2,
    'M11 27L5 32M13 30L9 34.5M29 27L35 32M27 30L31 34.5M11 23L7 16M29 23L33 16M16 20V15M24 20V15',
  ),
  shape('#E8492F', 'M7 18Q0 15 3 7L7 12L10 7Q14 15 7 18ZM33 18Q40 15 37 7L33 12L30 7Q26 15 33 18Z'),
  disc('#E8492F', 20, 26, 11.5, 7.5),
  disc(white, 16, 14.5, 2.8),
  disc(white, 24, 14.5, 2.8),
  disc(ink, 16.5, 15, 1.3),
  disc(ink, 23.5, 15, 1.3),
  line(ink, 1.1, 'M17 27Q20 25 23 27'),
];

export const horseAndCart = (cart: string, horse: string): Drawing => [
  line(horse, 2.6, 'M22 28L20.5 35M31 28L34 34.5'),
  disc(horse, 26.5, 25.5, 7.5, 5),
  shape(horse, 'M27 23L30 11L33 12L39.5 18Q39 21.5 35 20L33.5 26Z'),
  line(red, 2.2, 'M30.5 10.5Q27 13 26.5 20'),
  disc(gold, 33.8, 15.6, 1),
  shape(cart, 'M2 21H16Q20 21 20 25V31H2Z'),
  disc(darkWood, 10, 31, 6),
  disc('#E9C88B', 10, 31, 4.2),
  line(darkWood, 1.2, 'M10 26V36M5 31H15'),
];

export const CHARIOT: Drawing = [
  disc(shadow, 20, 36, 17, 2.8),
  box(white, 6, 15, 10, 8, 3),
  shape('#1F5FBF', 'M3.5 17L5.5 7Q11 2 16.5 7L18 17Z'),
  disc('#B97846', 11.5, 12, 4.6),
  disc(ink, 10.7, 11.8, 0.9),
  disc(ink, 14, 11.8, 0.9),
  ...horseAndCart('#1F5FBF', '#4A3328'),
];

const lionWith = (mane: string): Drawing => [
  line('#C98A2B', 1.6, 'M6 23Q1 20 3 14'),
  disc(mane, 3.2, 13, 2.3),
  ...body('#EBAE45', '#C98A2B'),
  shape(
    mane,
    'M27 5L31 8L36 8L36.5 13L40 17L37.5 21L38 26L33 27.5L30 31.5L26 29L21 30.5L19.5 26L15 23L17 18.5L15.5 14L20 11.5L22 7Z',
  ),
  disc('#F7C566', 27.5, 18.5, 7.5),
  disc('#FFF0CC', 28, 22, 4, 3),
  shape(ink, 'M26.2 19.8H29.8L28 22Z'),
];

const LION_GLARE: Drawing = [
  disc(ink, 24.5, 17.3, 1.2),
  disc(ink, 31, 17.3, 1.2),
  line(ink, 1.1, 'M22.5 14.3L26 15.8M33 14.3L29.6 15.8'),
  disc('#A8281F', 28, 24, 1.8, 1.3),
];

export const LION: Drawing = [...lionWith('#B4561E'), ...LION_GLARE];
export const GREAT_LION: Drawing = [...lionWith('#6B2418'), ...LION_GLARE];
export const TAME_LION: Drawing = [
  ...lionWith('#B4561E'),
  disc(ink, 24.5, 16.8, 1.1, 1.5),
  disc(ink, 31, 16.8, 1.1, 1.5),
  line(ink, 0.8, 'M25.6 22.8Q28 25 30.4 22.8'),
];
export const SLEEPING_LION: Drawing = [
  ...lionWith('#B4561E'),
  line(ink, 1, 'M22.8 17Q24.5 18.6 26 17M29.5 17Q31 18.6 32.7 17'),
];

export const SHEEP: Drawing = [
  ...body(white, '#4D4440'),
  ...[8, 14, 20].flatMap((x) => [disc(white, x + 1, 17.5, 4.6), disc(white, x, 28, 4.4)]),
  disc(white, 5.5, 23, 4),
  disc('#5F5450', 30, 20, 6, 6.5),
  disc('#4D4440', 23.5, 19, 3, 1.8),
  disc(white, 29, 13.5, 4.6, 3),
  disc(white, 31.5, 19.3, 1.7),
  disc(ink, 32, 19.4, 1),
];

export const GIRAFFE: Drawing = [
  disc(shadow, 19, 36.5, 11, 2.5),
  line('#E0A030', 2.6, 'M11 28V35.5M15 29V35.5M20 29V35.5M24 28V35.5'),
  disc('#FFC94D', 17.5, 26, 9.5, 5.5),
  line('#FFC94D', 5.4, 'M23 25L26.5 9'),
  line('#8A4B1B', 1.5, 'M25.5 5L25 1.5M29 5L29.5 1.5'),
  disc('#FFC94D', 28.5, 8.5, 6, 4.3),
  disc('#FFE9B8', 33, 9.7, 3, 2.7),
  ...[disc('#B9671F', 13, 25, 2), disc('#B9671F', 19, 27.5, 2.1), disc('#B9671F', 24.6, 18, 1.6)],
  disc(ink, 28.7, 7.6, 1),
];

export const ELEPHANT: Drawing = [
  ...body('#9FB0D0', '#8193B8'),
  line('#AEBEDB', 4.2, 'M32 20Q37.5 22 36.5 30'),
  disc('#AEBEDB', 27.5, 18, 8),
  disc('#8193B8', 21, 18, 5.5, 7.5),
  disc('#F4BBCB', 21.3, 18, 3.2, 5),
  disc(ink, 30.5, 16.5, 1.2),
];

export const RABBIT: Drawing = [
  disc(shadow, 19, 36, 11, 2.5),
  disc(white, 8, 28, 3.4),
  disc('#F6E7DA', 18, 28, 9.5, 7.5),
  line('#F6E7DA', 4.4, 'M23 16L20.5 6M28 16L29 5.5'),
  line('#F4A3B8', 1.6, 'M22.6 14L20.7 6.8M28.2 14L28.9 6.5'),
  disc('#FFF5EC', 26, 21, 7, 6.3),
  disc(ink, 28, 20, 1.2),
  disc('#F4789A', 32.5, 22, 1.2),
];
