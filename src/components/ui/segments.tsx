import { View } from '@tamagui/core';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { RADIUS } from '@/constants/metrics';
import { SPRINGS } from '@/constants/motion';
import { useColors } from '@/hooks/use-colors';
import { useSlidingThumb } from '@/hooks/use-sliding-thumb';

import { Tap } from './tap';
import { Text } from './text';

type Props<Value> = {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, onChange } = props;
  const colors = useColors();
  const { drag, onLayout, thumbStyle, choose } = useSlidingThumb({
    count: options.length,
    index: options.findIndex((option) => option.value === value),
    onChoose: (index) => onChange(options[index].value),
    spring: SPRINGS.segment,
  });

  return (
    <View
      paddingHorizontal={3}
      paddingVertical={2}
      borderRadius={24}
      backgroundColor={colors.inset}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <Animated.View
          role="radiogroup"
          aria-label={label}
          style={styles.track}
          onLayout={onLayout}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.raised }, thumbStyle]} />
          {options.map((option, index) => (
            <Tap
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              style={styles.option}
              onPress={() => choose(index)}>
              <Text
                variant="link"
                textAlign="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                {...(option.value === value
                  ? { tone: 'accent', fontWeight: '700' }
                  : { tone: 'secondary' })}>
                {option.label}
              </Text>
            </Tap>
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    borderRadius: RADIUS.pill,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.1)',
  },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
});
