import { IN_TUNE_CENTS, SCALE_CENTS } from '@salterio/core/rules/tuner';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { atOpacity } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import type { VisualProps } from './visual';
import { CentsReadout, NoteReadout, useVerdictTone } from '../readouts';

const CELLS = Array.from({ length: (2 * SCALE_CENTS) / IN_TUNE_CENTS }, (_, cell) => cell);
const MARKER_WIDTH = 6;

/** A bar that grows from the middle, one cell for every five cents. */
export function Bar({ cents, width, height }: VisualProps) {
  const colors = useColors();
  const color = colors[useVerdictTone()];
  const reach = (width - MARKER_WIDTH) / 2;
  const zone = (2 * reach * IN_TUNE_CENTS) / SCALE_CENTS;
  const fill = useAnimatedStyle(() => {
    const share = cents.get() / SCALE_CENTS;
    return {
      transform: [{ translateX: (share * reach) / 2 }, { scaleX: Math.abs(share) + 0.001 }],
    };
  });
  const marker = useAnimatedStyle(() => ({
    transform: [{ translateX: (cents.get() / SCALE_CENTS) * reach }],
  }));

  return (
    <>
      <View>
        <NoteReadout size={Math.min(160, 0.38 * height)} />
        <CentsReadout />
      </View>
      <View aria-hidden style={{ width: 2 * reach, gap: 4 }}>
        <View style={styles.gauge}>
          <View
            style={[
              styles.track,
              { height: Math.min(84, 0.2 * height), backgroundColor: colors.inset },
            ]}>
            <View
              style={[
                styles.layer,
                { width: zone, backgroundColor: atOpacity(colors.success, 0.3) },
              ]}
            />
            <Animated.View
              style={[styles.layer, { width: reach, backgroundColor: atOpacity(color, 0.6) }, fill]}
            />
            {CELLS.map((cell) => (
              <View key={cell} style={[styles.cell, { borderColor: colors.card }]} />
            ))}
          </View>
          <Animated.View
            style={[styles.layer, styles.marker, { backgroundColor: color }, marker]}
          />
        </View>
        <View style={styles.scale}>
          {['♭ −50', '0', '+50 ♯'].map((label) => (
            <Text key={label} variant="caption" tone="tertiary" allowFontScaling={false}>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', paddingVertical: 9 },
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  layer: { position: 'absolute', top: 0, bottom: 0 },
  cell: { flex: 1, borderLeftWidth: 1, borderRightWidth: 1 },
  marker: { width: MARKER_WIDTH, borderRadius: RADIUS.pill },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});
