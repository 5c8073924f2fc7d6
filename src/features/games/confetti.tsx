import { randomItem, seededRandom } from '@salterio/core/random';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { GRADIENTS } from '@/constants/colors';

import { PAINT } from './drawing';

const FALLS = [-70, -25, 25, 70].map((drift) =>
  css.keyframes({
    from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
    '75%': { opacity: 1 },
    to: {
      opacity: 0,
      transform: [{ translateX: drift }, { translateY: 640 }, { rotate: `${drift * 12}deg` }],
    },
  }),
);

const COLORS = [PAINT.gold, ...Object.values(GRADIENTS).map(([light]) => light)];
const random = seededRandom(1);
const PIECES = Array.from({ length: 32 }, (_, index) => ({
  left: `${index * 3 + 2}%` as const,
  backgroundColor: randomItem(COLORS, random),
  animationName: randomItem(FALLS, random),
  animationDuration: 1500 + 1200 * random(),
  animationDelay: 700 * random(),
  animationFillMode: 'both' as const,
  animationTimingFunction: 'ease-in' as const,
}));

/** Falls once over its parent. */
export function Confetti() {
  if (useReducedMotion()) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.sky]}>
      {PIECES.map((piece) => (
        <Animated.View key={piece.left} style={[styles.piece, piece]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -16, width: 8, height: 13, borderRadius: 2 },
});
