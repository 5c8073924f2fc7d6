import { box, disc, type Drawing, line, PAINT, shape } from '@/features/games/drawing';

const { white, shadow, gold, deepGold, wood, darkWood, red, parchment } = PAINT;

const SPARK_OUTLINE = 'M20 9Q22.5 17.5 30 19.5Q22.5 22 20 30Q17.5 22 10 19.5Q17.5 17.5 20 9Z';
export const SPARK: Drawing = [
  line(deepGold, 2.4, SPARK_OUTLINE),
  shape('#FFE45C', SPARK_OUTLINE),
  disc(white, 20, 19.6, 1.8),
];

export const KEY: Drawing = [
  line(darkWood, 6, 'M17 20H33V26M27 20V25'),
  disc(darkWood, 12, 20, 8),
  line(gold, 3.4, 'M17 20H33V26M27 20V25'),
  disc(gold, 12, 20, 6.7),
  disc(darkWood, 12, 20, 2.7),
];

export const SCROLL: Drawing = [
  disc('#FFFFFF55', 20, 20, 18),
  box(parchment, 9, 11, 22, 18),
  line('#B08A57', 1.3, 'M15 16H25M15 20H25M15 24H22'),
  line(darkWood, 2.4, 'M9 6.5V33.5M31 6.5V33.5'),
  box('#EBCF94', 5.8, 9, 6.4, 22, 2),
  box('#EBCF94', 27.8, 9, 6.4, 22, 2),
];

export const TRUMPET: Drawing = [
  disc('#FFFFFF55', 20, 20, 17),
  shape(darkWood, 'M3 21Q17 29 23 8L37 15Q27 39 3 27Z'),
  shape(parchment, 'M4.5 23Q18 29.5 24 10.5L35 16Q26 36.5 4.5 26Z'),
  line(deepGold, 1.8, 'M13 25.5L13 28.5M20 21.5L24.5 26'),
  line(darkWood, 4, 'M24.5 9.5L35.5 15'),
];

export const PEBBLE: Drawing = [
  disc('#5E6678', 20, 21, 10, 8.5),
  disc('#E6EAF2', 20, 19.5, 9, 7.3),
];

export const SLING: Drawing = [
  line(darkWood, 2.4, 'M8 5Q7 20 15 29M24 4Q33 14 29 27'),
  shape(darkWood, 'M12 25Q22 31 32 22Q31 36 22 36Q14 35 12 25Z'),
  disc(white, 22, 25.5, 5.5, 5),
];

export const STONE: Drawing = [
  disc(shadow, 20, 34, 16, 4),
  disc('#646C80', 20, 21, 15.5, 15),
  disc('#99A2B5', 19.3, 19, 14, 12.7),
  line('#CDD3E0', 2.4, 'M11 16Q13 11 18 10.3'),
  disc('#7F889C', 26, 22, 2.4),
  disc('#7F889C', 19, 26, 1.5),
];

export const FLAME: Drawing = [
  shape('#F2451F', 'M20 0Q23 8 28 11L31 6Q39 22 32 30Q20 39 8 30Q1 21 10 8L13 13Q18 8 20 0Z'),
  shape('#FFA41F', 'M20 10Q31 22 27 29Q20 35 13 29Q9 22 20 10Z'),
  shape('#FFF3A6', 'M20 20Q25 27 23 30Q20 33 17 30Q15 27 20 20Z'),
];

export const HEART: Drawing = [
  shape('#FF5A6E', 'M20 35Q3 24 3 14Q3 6 11.5 6Q17 6 20 12Q23 6 28.5 6Q37 6 37 14Q37 24 20 35Z'),
  line('#FFC2CA', 2.2, 'M8.5 14Q8.5 11 11.5 10.7'),
];

export const ARK: Drawing = [
  box('#E3B071', 10, 13, 20, 11),
  shape('#B8402F', 'M6.5 15L12 8H28L33.5 15Z'),
  disc(darkWood, 13.5, 18, 1.4),
  disc(darkWood, 26.5, 18, 1.4),
  shape(wood, 'M0 19Q20 25 40 19Q38 33 29 33H11Q2 33 0 19Z'),
  line(darkWood, 0.7, 'M2.5 24.5Q20 29 37.5 24.5M5.5 29Q20 32 34.5 29'),
  shape(darkWood, 'M15 33V24Q15 19.5 20 19.5Q25 19.5 25 24V33Z'),
  shape('#FFE27A', 'M16.5 33V24.3Q16.5 21 20 21Q23.5 21 23.5 24.3V33Z'),
];

export const ARCH: Drawing = [
  shape('#FFF8E7', 'M7 33V18Q7 6 20 6Q33 6 33 18V33Z'),
  shape(deepGold, 'M11 33V19Q11 10 20 10Q29 10 29 19V33Z'),
  shape('#FFE27A', 'M13 33V19.5Q13 12 20 12Q27 12 27 19.5V33Z'),
  line(deepGold, 2, 'M20 28V19M16.5 22L20 18.5L23.5 22'),
];

export const MARK: Drawing = [
  disc(darkWood, 20, 20, 19),
  disc(gold, 20, 20, 17.5),
  disc('#FFF3A6', 20, 20, 13),
  line(darkWood, 1.8, 'M16 29V11'),
  shape(red, 'M16.8 10.5L28 15L16.8 19.5Z'),
];

export const ALARM: Drawing = [
  disc(white, 20, 20, 18),
  disc(red, 20, 20, 15),
  line(white, 5, 'M20 11.5V21M20 28.5V28.6'),
];

export const DIZZY: Drawing = [
  line(white, 3.5, 'M20 21Q25 17 20 14Q12 13 12 21Q13 30 23 29Q33 26 31 15Q28 6 17 6'),
];

export const SNORE: Drawing = [line(white, 3.5, 'M6 22H17L6 35H17M22 5H35L22 20H35')];

export const BUBBLE: Drawing = [
  disc('#8FD8FF55', 20, 20, 19),
  { ...disc('#DFF4FF', 20, 20, 18.5), width: 1.5 },
];

export const RING: Drawing = [{ ...disc('#FFF3A6', 20, 20, 18), width: 2 }];

export const puff = (color: string): Drawing => [
  disc(color, 9, 12, 5),
  disc(color, 29, 9, 4),
  disc(color, 33, 25, 5.5),
  disc(color, 19, 33, 4),
  disc(color, 6, 28, 3.5),
];
