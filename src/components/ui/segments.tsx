import { clamp } from '@salterio/core/clamp';
import { longestWordLength } from '@salterio/core/text/longest-word';
import { View } from '@tamagui/core';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { GUTTER, RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

import { SlidingTrack } from './sliding-track';
import { Tap } from './tap';
import { Text } from './text';

const LETTER_WIDTH = 8.5;

/** How far large text may grow before the longest word would break in two. */
function useTextGrowth(labels: string[]): number {
  const room = (useWindowDimensions().width - 2 * GUTTER) / labels.length - 10;
  const letters = longestWordLength(labels);
  return clamp(room / (letters * LETTER_WIDTH), 1, 1.3);
}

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
  const growth = useTextGrowth(options.map((option) => option.label));

  function choose(place: number) {
    haptics.select();
    onChange(options[place].value);
  }

  return (
    <View
      paddingHorizontal={3}
      paddingVertical={2}
      borderRadius={24}
      backgroundColor={colors.inset}>
      <SlidingTrack
        role="radiogroup"
        aria-label={label}
        count={options.length}
        index={options.findIndex((option) => option.value === value)}
        spring="segment"
        swell={1.04}
        style={styles.track}
        thumbStyle={[styles.thumb, { backgroundColor: colors.raised }]}
        onChoose={choose}>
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
              maxFontSizeMultiplier={growth}
              {...(option.value === value
                ? { tone: 'accent', fontWeight: '700' }
                : { tone: 'secondary' })}>
              {option.label}
            </Text>
          </Tap>
        ))}
      </SlidingTrack>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  thumb: {
    top: 1,
    bottom: 1,
    borderRadius: RADIUS.pill,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.1)',
  },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
});
