import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  FadeInDown,
  FadeOutDown,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { PULSE_MS, RISE_MS, SINK_MS } from '@/constants/motion';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { useReducedMotion } from 'react-native-reanimated';

/** Fades between half and full opacity, for as long as it is shown. */
export function Pulsing(props: ViewProps) {
  const opacity = useSharedValue(0.5);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  return <Animated.View {...props} style={[props.style, { opacity }]} />;
}

/** Fades in from below. */
export function Rising(props: ViewProps) {
  return (
    <Animated.View
      {...props}
      entering={FadeInDown.duration(RISE_MS)}
      exiting={FadeOutDown.duration(SINK_MS)}
    />
  );
}
