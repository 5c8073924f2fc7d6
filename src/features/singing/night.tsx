import { seededRandom } from '@salterio/core/random';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Art, Shapes } from '@/features/games/art';
import { disc, type Drawing, shape } from '@/features/games/drawing';
import { SHEEP } from '@/features/sanctuary/art/animals';
import { DAVID } from '@/features/sanctuary/art/people';

import { HARP, MOON, NIGHT_GROUND, NIGHT_SKY } from './art';

const HILLS_HEIGHT = 56;

const random = seededRandom(23);
const STARS: Drawing = Array.from({ length: 70 }, () =>
  disc('#FFFFFF70', 600 * random(), 600 * random(), 0.6 + random()),
);
const HILLS: Drawing = [
  shape('#33277A', 'M0 14Q70 -8 170 18T400 8V57H0Z'),
  shape(NIGHT_GROUND, 'M0 36Q120 22 240 38T400 34V57H0Z'),
];

/** The sky over David's flock, with its content above the hills. */
export function Night({ children }: { children: ReactNode }) {
  return (
    <LinearGradient colors={NIGHT_SKY} style={styles.sky}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 600 600" preserveAspectRatio="xMidYMid slice">
          <Shapes drawing={STARS} />
        </Svg>
        <View style={styles.moon}>
          <Art drawing={MOON} size={52} />
        </View>
        <Svg
          style={styles.hills}
          width="100%"
          height={HILLS_HEIGHT}
          viewBox={`0 0 400 ${HILLS_HEIGHT}`}
          preserveAspectRatio="none">
          <Shapes drawing={HILLS} />
        </Svg>
        <View style={styles.flock}>
          <Art drawing={SHEEP} size={30} />
          <Art drawing={DAVID} size={48} />
          <Art drawing={HARP} size={30} />
        </View>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, paddingBottom: HILLS_HEIGHT },
  hills: { position: 'absolute', bottom: -1 },
  moon: { position: 'absolute', bottom: 34, right: '7%' },
  flock: {
    position: 'absolute',
    left: '8%',
    bottom: 16,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
});
