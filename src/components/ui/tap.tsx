import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { PRESS_MS, SPRINGS } from '@/constants/motion';

import { DISABLED_OPACITY, PRESSED_FADE, SHRINK, TARGET, type TapProps } from './tap-feel';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type { TapProps };

/** Anything that can be pressed: at least a thumb wide, and springing under it. */
export function Tap({ feel = 'button', style, onPressIn, onPressOut, ...props }: TapProps) {
  const pressed = useSharedValue(0);
  const shrink = SHRINK[feel];
  const resting = props.disabled ? DISABLED_OPACITY : 1;
  const motion = useAnimatedStyle(() => ({
    opacity: resting * (1 - PRESSED_FADE * Math.max(0, pressed.get())),
    transform: [{ scale: 1 - shrink * pressed.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={(event) => {
        pressed.set(withTiming(1, { duration: PRESS_MS }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressed.set(withSpring(0, SPRINGS.segment));
        onPressOut?.(event);
      }}
      style={[TARGET, style, motion]}
    />
  );
}
