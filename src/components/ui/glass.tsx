import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { atOpacity } from '@/constants/colors';
import { FLOATING_SHADOW } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

// Android only tints, so its fill must hide what passes beneath.
const FILL_OPACITY = Platform.OS === 'android' ? 0.96 : 0.55;

type Props = { radius: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A frosted surface that floats over content. */
export function Glass({ radius, style, children }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.surface, { borderRadius: radius }, style]}>
      <View style={[styles.pane, { borderRadius: radius, borderColor: colors.glassEdge }]}>
        <BlurView intensity={75} tint={colors.scheme} style={StyleSheet.absoluteFill} />
        <View style={{ flex: 1, backgroundColor: atOpacity(colors.card, FILL_OPACITY) }} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Without a zIndex here, a phone would sink the pane behind the whole screen.
  surface: { zIndex: 0, boxShadow: FLOATING_SHADOW },
  pane: { position: 'absolute', inset: 0, zIndex: -1, borderWidth: 1, overflow: 'hidden' },
});
