import type { StyleProp, ViewProps, ViewStyle } from 'react-native';

import type { SPRINGS } from '@/constants/motion';

/** How far a finger moves sideways before a press becomes a drag. */
export const DRAG_FROM = 8;

export type SlidingTrackProps = ViewProps & {
  count: number;
  index: number;
  /** Tells of a drag that ended on another slot. */
  onChoose: (index: number) => void;
  spring: keyof typeof SPRINGS;
  /** The thumb's scale while it is dragged. */
  swell: number;
  thumbStyle: StyleProp<ViewStyle>;
};

export const thumbFrame = (count: number, index: number): ViewStyle => ({
  position: 'absolute',
  width: `${100 / count}%`,
  opacity: index < 0 ? 0 : 1,
});
