import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

export type Point = { x: number; y: number };
export type GlideProps = Point & { ms: number; style: StyleProp<ViewStyle>; children: ReactNode };

/** A view that moves at an even pace to each new point. */
export function Glide({ x, y, ms, style, children }: GlideProps) {
  const gliding = {
    transitionProperty: 'transform',
    transitionDuration: ms,
    transitionTimingFunction: 'linear',
  } as const;
  const transform = [{ translateX: x }, { translateY: y }];
  return <Animated.View style={[gliding, style, { transform }]}>{children}</Animated.View>;
}
