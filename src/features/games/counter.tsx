import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';

import { Art } from './art';
import type { Drawing } from './drawing';

type Props = { label: string; drawing: Drawing; value: string | number; size?: number };

/** A small picture with a number beside it. */
export function Counter({ label, drawing, value, size = 24 }: Props) {
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={styles.counter}>
      <Art drawing={drawing} size={size} />
      <Text variant="button" tabular maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
