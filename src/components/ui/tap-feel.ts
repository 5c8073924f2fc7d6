import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { MIN_TARGET } from '@/constants/metrics';

export const SHRINK = { row: 0.015, button: 0.03, icon: 0.1 };
export const PRESSED_FADE = 0.25;
export const DISABLED_OPACITY = 0.4;
export const TARGET = { minHeight: MIN_TARGET, minWidth: MIN_TARGET };

export type TapProps = Omit<PressableProps, 'style'> & {
  feel?: keyof typeof SHRINK;
  style?: StyleProp<ViewStyle>;
};
