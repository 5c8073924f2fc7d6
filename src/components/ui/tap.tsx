import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { MIN_TARGET } from '@/constants/metrics';
import { PRESS_MS, SPRINGS } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SHRINK = { row: 0.015, button: 0.03, icon: 0.1 };

export type TapProps = Omit<PressableProps, 'style'> & {
  feel?: keyof typeof SHRINK;
  style?: StyleProp<ViewStyle>;
};

/** Anything that can be pressed: at least a thumb wide, and springing under it. */
export function Tap({ feel = 'button', style, onPressIn, onPressOut, ...props }: TapProps) {
  const pressed = useSharedValue(0);
  const shrink = SHRINK[feel];
  const resting = props.disabled ? 0.4 : 1;
  const motion = useAnimatedStyle(() => ({
    opacity: resting * (1 - 0.25 * Math.max(0, pressed.get())),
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

const TARGET = { minHeight: MIN_TARGET, minWidth: MIN_TARGET };
