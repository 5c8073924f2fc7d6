import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import type { VisualProps } from './visual';
import { CentsReadout, NoteReadout, useVerdictTone } from '../readouts';

/** As on a strobe's disc, each band has twice the stripes of the one before. */
const PERIODS = [160, 80, 40, 20];
/** One cent off is a slow but plain drift. Fifty must stay under half the finest period a frame. */
const POINTS_PER_CENT_SECOND = 9;

type BandProps = { drift: SharedValue<number>; period: number; width: number; height: number };

function Band({ drift, period, width, height }: BandProps) {
  const colors = useColors();
  const tone = useVerdictTone();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (drift.get() % period) - period }],
  }));
  const length = width + 2 * period;
  return (
    <Animated.View style={[{ width: length }, slide]}>
      <Svg width={length} height={height}>
        <Line
          x1={0}
          x2={length}
          y1={height / 2}
          y2={height / 2}
          stroke={tone === 'tertiary' ? colors.hairline : colors[tone]}
          strokeWidth={height}
          strokeDasharray={[period / 2, period / 2]}
        />
      </Svg>
    </Animated.View>
  );
}

/** Stripes that run left when flat and right when sharp, and stand still in tune. */
export function Strobe({ cents, width, height }: VisualProps) {
  const colors = useColors();
  const drift = useSharedValue(0);
  useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const seconds = (timeSincePreviousFrame ?? 0) / 1000;
    drift.set((drift.get() + cents.get() * POINTS_PER_CENT_SECOND * seconds) % PERIODS[0]);
  });

  return (
    <>
      <View aria-hidden style={[styles.window, { width, backgroundColor: colors.inset }]}>
        {PERIODS.map((period) => (
          <Band
            key={period}
            drift={drift}
            period={period}
            width={width}
            height={Math.round(0.115 * height)}
          />
        ))}
      </View>
      <View>
        <NoteReadout size={Math.min(132, 0.3 * height)} />
        <CentsReadout />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  window: { gap: 3, borderRadius: RADIUS.field, overflow: 'hidden' },
});
