import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';

const RIPPLE_MS = 1600;

type Props = { size: number; active: boolean; icon?: IconName };

/** A round icon that sends out ripples while the microphone is open. */
export function ListeningBadge({ size, active, icon = 'mic' }: Props) {
  const colors = useColors();
  const spread = useSharedValue(0);
  useEffect(() => {
    if (!active) return;
    spread.set(
      withRepeat(withTiming(1, { duration: RIPPLE_MS, easing: Easing.out(Easing.quad) }), -1),
    );
    return () => spread.set(0);
  }, [active, spread]);
  const ripple = useAnimatedStyle(() => ({
    opacity: 0.35 * (1 - spread.get()),
    transform: [{ scale: 1 + 0.5 * spread.get() }],
  }));

  const fill = { backgroundColor: active ? colors.accent : colors.inset };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[styles.disc, fill, ripple]} />
      <View style={[styles.disc, fill]}>
        <Icon name={icon} size={Math.round(size * 0.46)} tone={active ? 'onAccent' : 'secondary'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
