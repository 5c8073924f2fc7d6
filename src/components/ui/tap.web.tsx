import { Pressable, StyleSheet } from 'react-native';

import { PRESS_MS } from '@/constants/motion';

import { DISABLED_OPACITY, PRESSED_FADE, SHRINK, TARGET, type TapProps } from './tap-feel';

/** A browser animates the press by itself, which spares every row and button an animated style. */
export function Tap({ feel = 'button', style, ...props }: TapProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && { opacity: 1 - PRESSED_FADE, transform: [{ scale: 1 - SHRINK[feel] }] },
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const TRANSITION = {
  transitionProperty: 'opacity, transform',
  transitionDuration: `${PRESS_MS}ms`,
};

const styles = StyleSheet.create({
  target: { ...TARGET, ...TRANSITION },
  disabled: { opacity: DISABLED_OPACITY },
});
