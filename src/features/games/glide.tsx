import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

export type GlideProps = { ms: number; style: StyleProp<ViewStyle>; children: ReactNode };

/** A view that moves at an even pace to each new `transform`. */
export function Glide({ ms, style, children }: GlideProps) {
  const gliding = {
    transitionProperty: 'transform',
    transitionDuration: ms,
    transitionTimingFunction: 'linear',
  } as const;
  return <Animated.View style={[gliding, style]}>{children}</Animated.View>;
}
