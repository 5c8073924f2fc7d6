// A browser does these by itself, so its first screen runs neither Reanimated nor Gesture Handler.
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { PULSE_MS, RISE_MS } from '@/constants/motion';

export { Fragment as GestureRoot } from 'react';

export const useReducedMotion = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

const animated = (animation: ViewStyle) =>
  function AnimatedView(props: ViewProps) {
    return <View {...props} style={[props.style, !useReducedMotion() && animation]} />;
  };

const styles = StyleSheet.create({
  pulsing: {
    animationKeyframes: { from: { opacity: 0.5 } },
    animationDuration: `${PULSE_MS}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
  rising: {
    animationKeyframes: { from: { opacity: 0, transform: 'translateY(25px)' } },
    animationDuration: `${RISE_MS}ms`,
  } as ViewStyle,
});

export const Pulsing = animated(styles.pulsing);
export const Rising = animated(styles.rising);
