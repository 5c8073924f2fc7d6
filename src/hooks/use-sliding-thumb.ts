import { useEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type WithSpringConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { haptics } from '@/lib/haptics';

type Options = {
  count: number;
  index: number;
  onChoose: (index: number) => void;
  spring: WithSpringConfig;
  /** The thumb's scale while it is dragged. */
  swell?: number;
};

/** A thumb that rests on one of a row's equal slots, and can be dragged to another. */
export function useSlidingThumb({ count, index, onChoose, spring, swell = 1.04 }: Options) {
  const slot = useSharedValue(index);
  const slotWidth = useSharedValue(1);
  const scale = useSharedValue(1);

  useEffect(() => {
    slot.set(withSpring(index, spring));
  }, [index, slot, spring]);

  function choose(chosen: number) {
    haptics.select();
    onChoose(chosen);
  }

  const drag = Gesture.Pan()
    .activeOffsetX([-8, 8])
    .failOffsetY([-16, 16])
    .onStart(() => scale.set(withSpring(swell, spring)))
    .onUpdate(({ x }) => slot.set(clamp(x / slotWidth.get() - 0.5, 0, count - 1)))
    .onEnd(() => {
      const nearest = Math.round(slot.get());
      scale.set(withSpring(1, spring));
      // It heads back until the parent accepts the choice.
      slot.set(withSpring(index, spring));
      if (nearest !== index) scheduleOnRN(choose, nearest);
    });

  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: `${slot.get() * 100}%` }, { scale: scale.get() }],
  }));

  return {
    drag,
    choose,
    thumbStyle: [{ width: `${100 / count}%`, opacity: index < 0 ? 0 : 1 } as const, motion],
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      slotWidth.set(nativeEvent.layout.width / count),
  };
}
