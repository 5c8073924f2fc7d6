import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

export const LEVEL_BARS = 40;
const [HEIGHT, BAR_WIDTH] = [48, 4];

/** A waveform of levels from 0 to 1. With more levels than bars, each bar shows its loudest. */
export function LevelBars({ levels }: { levels: readonly number[] }) {
  const colors = useColors();
  const perBar = levels.length / LEVEL_BARS;
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: LEVEL_BARS }, (_, bar) => {
        const own = levels.slice(Math.floor(bar * perBar), Math.ceil((bar + 1) * perBar));
        const level = Math.max(0, ...own);
        const height = Math.max(BAR_WIDTH, level * HEIGHT);
        const backgroundColor = level > 0 ? colors.accent : colors.accentOutline;
        return <View key={bar} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
