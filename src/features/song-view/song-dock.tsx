import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { atOpacity } from '@/constants/colors';
import { DOCK_SPACING, FORM_WIDTH } from '@/constants/metrics';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { useColors } from '@/hooks/use-colors';

type Props = { onHeightChange: (height: number) => void; children: ReactNode };

/** Floats the controls over the chart, which fades out beneath them. */
export function SongDock({ onHeightChange, children }: Props) {
  const { page } = useColors();
  const bottom = useBottomSpace() - 4;
  return (
    <View
      style={styles.foot}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
      <LinearGradient
        colors={[atOpacity(page, 0), page]}
        locations={[0, 0.45]}
        style={styles.fade}
      />
      <View style={[styles.dock, { paddingBottom: bottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dock: {
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
    gap: DOCK_SPACING,
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
});
