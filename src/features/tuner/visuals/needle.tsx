import { IN_TUNE_CENTS, SCALE_CENTS } from '@salterio/core/rules/tuner';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

import { polar, topArc, type VisualProps } from './visual';
import { CentsReadout, NoteReadout, useVerdictTone } from '../readouts';

const DEGREES_PER_CENT = 1.1;
const TICKS = Array.from({ length: 41 }, (_, tick) => 2.5 * tick - SCALE_CENTS);
const LABELS = { '−50': -50, '−25': -25, '0': 0, '+25': 25, '+50': 50 };
const LABEL_ROOM = 24;
const HUB = 16;

export function Needle({ cents, width, height }: VisualProps) {
  const colors = useColors();
  const paint = { backgroundColor: colors[useVerdictTone()] };
  const noteSize = Math.min(132, 0.3 * height);
  const radius = Math.min(0.61 * width - 30, height - noteSize - LABEL_ROOM - HUB - 24);
  const pivot = LABEL_ROOM + radius;
  const swing = useAnimatedStyle(() => ({
    transform: [{ rotate: `${cents.get() * DEGREES_PER_CENT}deg` }],
  }));

  return (
    <>
      <View aria-hidden style={{ width, height: pivot + HUB, overflow: 'hidden' }}>
        <Svg width={width} height={pivot} viewBox={`${-width / 2} ${-pivot} ${width} ${pivot}`}>
          <Path
            d={topArc(radius - 14, IN_TUNE_CENTS * DEGREES_PER_CENT)}
            fill="none"
            stroke={colors.success}
            strokeOpacity={0.25}
            strokeWidth={32}
          />
          {TICKS.map((tick) => {
            const isMajor = tick % 25 === 0;
            const outer = polar(radius, tick * DEGREES_PER_CENT);
            const inner = polar(
              radius - (isMajor ? 24 : tick % 5 === 0 ? 14 : 8),
              tick * DEGREES_PER_CENT,
            );
            return (
              <Line
                key={tick}
                x1={inner.x}
                y1={inner.y}
                x2={outer.x}
                y2={outer.y}
                stroke={colors.tertiary}
                strokeOpacity={isMajor ? 1 : 0.55}
                strokeWidth={isMajor ? 2.5 : 1.5}
                strokeLinecap="round"
              />
            );
          })}
        </Svg>
        {Object.entries(LABELS).map(([label, value]) => {
          const { x, y } = polar(radius + 15, value * DEGREES_PER_CENT);
          return (
            <Text
              key={label}
              variant="caption"
              tone="tertiary"
              allowFontScaling={false}
              position="absolute"
              left={width / 2 + x - 16}
              top={pivot + y - 8}
              width={32}
              textAlign="center">
              {label}
            </Text>
          );
        })}
        <Animated.View
          testID="needle"
          style={[styles.arm, { left: width / 2 - 2, height: 2 * radius }, swing]}>
          <View style={[styles.needle, paint]} />
        </Animated.View>
        <View style={[styles.hub, paint, { left: (width - HUB) / 2, top: pivot - HUB / 2 }]} />
      </View>
      <View>
        <NoteReadout size={noteSize} />
        <CentsReadout />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  arm: { position: 'absolute', top: LABEL_ROOM, width: 4 },
  needle: { height: '50%', borderRadius: 2 },
  hub: { position: 'absolute', width: HUB, height: HUB, borderRadius: HUB / 2 },
});
