import { disc, type Drawing, line, PAINT, shape } from '@/features/games/drawing';

const { white, gold, deepGold, ink } = PAINT;

export const NIGHT_SKY = ['#17124A', '#5B3AA8'] as const;
export const NIGHT_GROUND = '#140F38';

export const DOVE: Drawing = [
  shape('#C9CBF2', 'M22 20Q20 9 25 3Q29 11 27 20Z'),
  shape('#E4E5FB', 'M12 22L1 21L3 25L1 29L13 28Z'),
  shape(white, 'M8 24Q16 17 25 17Q26 11 31 11.5Q36 12 36 18Q35 31 22 31Q13 31 8 24Z'),
  shape('#E4E5FB', 'M24 23Q22 8 8 4Q7 9 10 12Q8 13 11 17Q10 19 14 22Q19 27 24 23Z'),
  shape('#FF9F43', 'M35.5 16L40 18L35.5 20Z'),
  disc('#FFC2D1', 31, 20.5, 1.8, 1.3),
  disc(ink, 32, 16.3, 1.2),
  line('#5FCB7B', 1, 'M38 19Q38 24 36 27'),
  disc('#5FCB7B', 38.4, 24.5, 1.3, 2),
];

export const HARP: Drawing = [
  line('#FFF3D1', 0.8, 'M14.5 9V30M18.2 9V32M21.8 9V32M25.5 9V30'),
  line(deepGold, 3, 'M8 9H32M14 37H26'),
  line(gold, 4, 'M7 4Q12 5 11 12Q4 33 20 34Q36 33 29 12Q28 5 33 4'),
];

export const QUAVER: Drawing = [
  disc(gold, 14, 30, 7.5, 6),
  line(gold, 3.5, 'M20 29V6Q22 13 29 15Q32 18 30 23'),
];

export const MOON: Drawing = [
  disc('#FFF3D11A', 20, 20, 20),
  shape('#FFF3D1', 'M23 7A13.3 13.3 0 1 0 33 25A11.5 11.5 0 0 1 23 7Z'),
];
