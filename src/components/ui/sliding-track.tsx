import { useEffect } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRINGS } from '@/constants/motion';

import { DRAG_FROM, thumbFrame, type SlidingTrackProps } from './sliding-track-props';

/** A row of equal slots over a thumb, which rests on one and can be dragged to another. */
export function SlidingTrack(props: SlidingTrackProps) {
  const { count, index, onChoose, spring, swell, thumbStyle, children, ...row } = props;
  const config = SPRINGS[spring];
  const slot = useSharedValue(index);
  const slotWidth = useSharedValue(1);
  const scale = useSharedValue(1);

  useEffect(() => {
    slot.set(withSpring(index, config));
  }, [index, slot, config]);

  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_FROM, DRAG_FROM])
    .failOffsetY([-2 * DRAG_FROM, 2 * DRAG_FROM])
    .onStart(() => scale.set(withSpring(swell, config)))
    .onUpdate(({ x }) => slot.set(clamp(x / slotWidth.get() - 0.5, 0, count - 1)))
    .onEnd(() => {
      const nearest = Math.round(slot.get());
      scale.set(withSpring(1, config));
      // It heads back until the parent accepts the choice.
      slot.set(withSpring(index, config));
      if (nearest !== index) scheduleOnRN(onChoose, nearest);
    });

  const motion = useAnimatedStyle(() => ({
    transform: [{ translateX: `${slot.get() * 100}%` }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        {...row}
        onLayout={({ nativeEvent }) => slotWidth.set(nativeEvent.layout.width / count)}>
        <Animated.View style={[thumbFrame(count, index), thumbStyle, motion]} />
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
