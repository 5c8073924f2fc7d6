import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { atOpacity } from '@/constants/colors';
import { DOCK_SPACING, FORM_WIDTH, TAB_BAR_HEIGHT } from '@/constants/metrics';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { useColors } from '@/hooks/use-colors';

type Props = { onHeightChange: (height: number) => void; children: ReactNode };

/** Floats the controls over the chart, which fades out beneath them. */
export function SongDock({ onHeightChange, children }: Props) {
  const { page } = useColors();
  const bottom = useBottomSpace() - 4;
  return (
    <>
      <LinearGradient
        colors={[atOpacity(page, 0), page]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT + DOCK_SPACING }]}
      />
      <View
        style={[styles.dock, { paddingBottom: bottom }]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  dock: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
    gap: DOCK_SPACING,
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
});
