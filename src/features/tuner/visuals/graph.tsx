import { IN_TUNE_CENTS, SCALE_CENTS } from '@salterio/core/rules/tuner';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { atOpacity } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

import type { VisualProps } from './visual';
import { CentsReadout, NoteReadout, useVerdictTone } from '../readouts';
import { useReading } from '../use-tuner';

const POINTS = 41;
const POINT_MS = 150;
const AXIS_WIDTH = 30;
const PEN = 14;
/** Room for the line's thickness at the top of the scale. */
const CHART_HEADROOM = 10;

/** The last six seconds of sound. It stands still in silence, so that it can be read. */
function Trace({ cents, width, height }: VisualProps) {
  const colors = useColors();
  const isSounding = useReading(() => true);
  const [points, setPoints] = useState<{ value: number }[]>([]);
  useEffect(() => {
    if (!isSounding) return;
    const timer = setInterval(() => {
      const value = cents.get() + SCALE_CENTS;
      setPoints((before) => [...before, { value }].slice(-POINTS));
    }, POINT_MS);
    return () => clearInterval(timer);
  }, [isSounding, cents]);
  if (points.length < 2) return null;

  const spacing = width / (POINTS - 1);
  return (
    <View style={styles.trace}>
      <LineChart
        data={points}
        width={width}
        height={height}
        maxValue={2 * SCALE_CENTS}
        spacing={spacing}
        initialSpacing={spacing * (POINTS - points.length)}
        endSpacing={0}
        color={colors.accent}
        thickness={3}
        yAxisLabelWidth={0}
        yAxisExtraHeight={CHART_HEADROOM}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
}

export function Graph({ cents, width, height }: VisualProps) {
  const colors = useColors();
  const color = colors[useVerdictTone()];
  const plot = { width: width - AXIS_WIDTH - PEN / 2, height: Math.round(0.68 * height - 44) };
  const pen = useAnimatedStyle(() => ({
    transform: [{ translateY: (-cents.get() * plot.height) / (2 * SCALE_CENTS) }],
  }));
  const zone = {
    height: (plot.height * IN_TUNE_CENTS) / SCALE_CENTS,
    backgroundColor: atOpacity(colors.success, 0.18),
  };

  return (
    <>
      <View>
        <NoteReadout size={Math.min(110, 0.26 * height)} />
        <CentsReadout />
      </View>
      <View aria-hidden style={[styles.graph, { width }]}>
        <View style={styles.axis}>
          {['+50', '0', '−50'].map((label) => (
            <Text key={label} variant="caption" tone="tertiary" allowFontScaling={false}>
              {label}
            </Text>
          ))}
        </View>
        <View style={[styles.plot, plot, { borderColor: colors.hairline }]}>
          <View style={zone} />
          <Trace cents={cents} {...plot} />
          <Animated.View style={[styles.pen, { backgroundColor: color }, pen]} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  graph: { flexDirection: 'row', pointerEvents: 'none' },
  axis: { width: AXIS_WIDTH, marginVertical: -7, justifyContent: 'space-between' },
  plot: { justifyContent: 'center', borderTopWidth: 1, borderBottomWidth: 1 },
  trace: {
    position: 'absolute',
    top: -CHART_HEADROOM,
    bottom: -2,
    left: 0,
    right: 0,
    overflow: 'hidden',
  },
  pen: { position: 'absolute', right: -PEN / 2, width: PEN, height: PEN, borderRadius: PEN / 2 },
});
