import type { GameName } from '@salterio/core/contracts/games';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { Gradient } from '@/constants/colors';
import { ELEPHANT, GIRAFFE, TAME_LION, RABBIT, SHEEP } from '@/features/sanctuary/art/animals';
import { DAVID, NOAH } from '@/features/sanctuary/art/people';
import { ARK, SCROLL, SPARK } from '@/features/sanctuary/art/things';
import { OAK, OLIVE } from '@/features/sanctuary/art/tiles';
import { DOVE, HARP, MOON, NIGHT_SKY, QUAVER } from '@/features/singing/art';

import { Shapes } from './art';
import { box, disc, type Drawing, line, PAINT, shape } from './drawing';

/** Wide, with its subject in the middle square, so that it can be cropped to any card. */
const VIEW_BOX = '0 0 360 160';

type Scene = {
  sky: Gradient;
  land: Drawing;
  cast: [Drawing, x: number, y: number, scale: number][];
};

const cloud = (x: number, y: number): Drawing => [
  box(PAINT.white, x, y, 52, 14, 7),
  disc(PAINT.white, x + 20, y + 1, 11),
  disc(PAINT.white, x + 34, y + 3, 8),
];

const RAINBOW = ['#F0616B', '#FFA544', '#FFDD57', '#6FD08C', '#7C8CF5'].map((color, band) => {
  const radius = 112 - 8 * band;
  return line(color, 8.4, `M${180 - radius} 134a${radius} ${radius} 0 0 1 ${2 * radius} 0`);
});

const question = (color: string): Drawing => [
  disc(PAINT.white, 20, 18, 16),
  shape(PAINT.white, 'M14 31L20 40L26 31Z'),
  line(color, 4, 'M14.5 13Q15 8 20 8Q26 8 26 13Q26 16 22 18Q20 19 20 21'),
  disc(color, 20, 27.5, 2.4),
];

const SCENES: Record<GameName, Scene> = {
  sanctuary: {
    sky: ['#4FB2F2', '#D5F1FF'],
    land: [
      ...RAINBOW,
      ...cloud(18, 34),
      ...cloud(288, 46),
      shape('#6DBB58', 'M0 112Q60 88 130 116T360 102V160H0Z'),
      shape('#A5D96A', 'M0 138Q180 104 360 138V160H0Z'),
    ],
    cast: [
      [OAK, 6, 78, 1.1],
      [OAK, 316, 76, 1.1],
      [ARK, 124, 26, 2.8],
      [NOAH, 88, 90, 1.6],
      [RABBIT, 52, 116, 0.95],
      [GIRAFFE, 216, 84, 1.7],
      [ELEPHANT, 264, 102, 1.35],
    ],
  },
  psalmist: {
    sky: NIGHT_SKY,
    land: [
      ...[
        [22, 30],
        [64, 62],
        [92, 18],
        [160, 14],
        [186, 48],
        [250, 84],
        [282, 24],
        [330, 56],
      ].map(([x, y]) => disc('#FFFFFFB0', x, y, 1.3)),
      shape('#33277A', 'M0 120Q80 96 170 124T360 112V160H0Z'),
      shape('#2C6B62', 'M0 146Q180 116 360 146V160H0Z'),
    ],
    cast: [
      [MOON, 110, 12, 0.8],
      [OLIVE, 12, 96, 1.2],
      [OLIVE, 310, 98, 1.1],
      [SHEEP, 52, 120, 0.9],
      [SHEEP, 272, 120, 0.9],
      [DAVID, 118, 72, 2],
      [HARP, 172, 88, 1.5],
      [QUAVER, 160, 44, 0.6],
      [QUAVER, 222, 70, 0.55],
      [DOVE, 194, 16, 1.3],
    ],
  },
  trivia: {
    sky: ['#FF8A5C', '#FFD36B'],
    land: [
      disc('#FFFFFF26', 180, 120, 130),
      disc('#FFFFFF26', 180, 120, 86),
      box('#7A52D6', 108, 122, 50, 50, 6),
      box('#7A52D6', 202, 132, 50, 40, 6),
      box('#5430B5', 154, 104, 52, 70, 6),
    ],
    cast: [
      [SCROLL, 40, 92, 1.2],
      [SPARK, 54, 28, 1],
      [SPARK, 286, 96, 1.1],
      [SPARK, 160, 112, 1],
      [SHEEP, 110, 82, 1.12],
      [TAME_LION, 150, 50, 1.5],
      [RABBIT, 206, 92, 1.1],
      [question('#D6336C'), 114, 38, 0.95],
      [question('#1746B0'), 162, 10, 0.95],
      [question('#0B7A55'), 210, 50, 0.9],
    ],
  },
};

/** A game's cover, which fills whatever size `style` gives it. */
export function Poster({ game, style }: { game: GameName; style: ViewStyle }) {
  const { sky, land, cast } = SCENES[game];
  return (
    <LinearGradient aria-hidden colors={sky} style={[styles.clipped, style]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        preserveAspectRatio="xMidYMax slice">
        <Shapes drawing={land} />
        {cast.map(([drawing, x, y, scale], index) => (
          <Shapes key={index} drawing={drawing} x={x} y={y} scale={scale} />
        ))}
      </Svg>
    </LinearGradient>
  );
}

/** The whole cover, uncropped. */
export const BANNER = { width: '100%', aspectRatio: 360 / 160 } as const;

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
