import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const scaled = (scale: number, opacity = 1) => ({ opacity, transform: [{ scale }] });
const shifted = (translateX: number) => ({ transform: [{ translateX }] });
const lifted = (translateY: number, opacity = 1) => ({ opacity, transform: [{ translateY }] });

// Keyframes run off the JavaScript thread, which the games need for their rules and for pitch.
const MOTIONS = {
  pop: {
    ms: 420,
    frames: css.keyframes({ from: scaled(0.2, 0), '60%': scaled(1.15), to: scaled(1) }),
  },
  rise: { ms: 320, frames: css.keyframes({ from: lifted(18, 0), to: lifted(0) }) },
  burst: { ms: 420, frames: css.keyframes({ from: scaled(0.6), to: scaled(1.7, 0) }) },
  flash: {
    ms: 420,
    frames: css.keyframes({ from: scaled(1), '40%': scaled(1), to: scaled(1, 0) }),
  },
  shake: {
    ms: 320,
    frames: css.keyframes({
      from: shifted(0),
      '25%': shifted(-7),
      '55%': shifted(6),
      '80%': shifted(-3),
      to: shifted(0),
    }),
  },
  bob: { ms: 1300, frames: css.keyframes({ from: lifted(0), '50%': lifted(-3), to: lifted(0) }) },
  pulse: {
    ms: 1100,
    frames: css.keyframes({ from: scaled(1), '50%': scaled(1.1), to: scaled(1) }),
  },
};

type MotionName = keyof typeof MOTIONS;

const LOOPS: readonly MotionName[] = ['bob', 'pulse'];
const FADES_OUT: readonly MotionName[] = ['burst', 'flash'];

type Props = { name: MotionName | null; delayMs?: number; style?: ViewStyle; children?: ReactNode };

/** Plays when it appears. With reduced motion nothing moves, and what would vanish only fades. */
export function Motion({ name, delayMs = 0, style, children }: Props) {
  const still = name && FADES_OUT.includes(name) ? 'flash' : null;
  const played = useReducedMotion() ? still : name;
  return (
    <Animated.View
      style={[
        style,
        played && {
          animationName: MOTIONS[played].frames,
          animationDuration: MOTIONS[played].ms,
          animationDelay: delayMs,
          animationFillMode: 'both',
          animationIterationCount: LOOPS.includes(played) ? 'infinite' : 1,
        },
      ]}>
      {children}
    </Animated.View>
  );
}
