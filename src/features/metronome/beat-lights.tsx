import type { Stress } from '@salterio/core/metronome/clicks';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

const HEIGHTS = { bar: '100%', count: '68%', division: '40%' } as const;

type LightProps = { beat: SharedValue<number>; index: number; stress: Stress };

function Light({ beat, index, stress }: LightProps) {
  const colors = useColors();
  const glow = useAnimatedStyle(() => {
    const since = beat.get() - index;
    return { opacity: since >= 0 && since < 1 ? 1 - 0.6 * since : 0 };
  });
  return (
    <View style={[styles.light, { height: HEIGHTS[stress], backgroundColor: colors.inset }]}>
      <Animated.View
        testID="beat"
        style={[styles.fill, { backgroundColor: colors.accent }, glow]}
      />
    </View>
  );
}

type Props = { beat: SharedValue<number>; stresses: Stress[]; height: number };

/** A pillar for each beat, as tall as its click is loud. */
export function BeatLights({ beat, stresses, height }: Props) {
  return (
    <View aria-hidden style={[styles.row, { height, gap: stresses.length > 6 ? 4 : 8 }]}>
      {stresses.map((stress, index) => (
        <Light key={index} beat={beat} index={index} stress={stress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  light: { flex: 1, borderRadius: RADIUS.small, overflow: 'hidden' },
  fill: { flex: 1 },
});
