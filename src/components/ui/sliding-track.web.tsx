import { clamp } from '@salterio/core/clamp';
import { useRef, useState } from 'react';
import { View, type PointerEvent } from 'react-native';

import { useReducedMotion } from './motion';
import { DRAG_FROM, thumbFrame, type SlidingTrackProps } from './sliding-track-props';

const SLIDE = {
  transitionProperty: 'transform',
  transitionTimingFunction: 'cubic-bezier(0.3, 1.25, 0.5, 1)',
};

/** A browser's compositor slides the thumb, so a tab that is busy painting cannot hold it up. */
export function SlidingTrack(props: SlidingTrackProps) {
  const { count, index, onChoose, spring, swell, thumbStyle, children, ...row } = props;
  const pressedAt = useRef<number>(undefined);
  const [draggedTo, setDraggedTo] = useState<number>();
  const dragging = draggedTo !== undefined;
  const motion = {
    ...SLIDE,
    transitionDuration: useReducedMotion() || dragging ? '0ms' : '380ms',
    transform: `translateX(${(draggedTo ?? index) * 100}%) scale(${dragging ? swell : 1})`,
  };

  function follow({ currentTarget, nativeEvent: { buttons, clientX, pointerId } }: PointerEvent) {
    if (!buttons || pressedAt.current === undefined) return;
    if (!dragging && Math.abs(clientX - pressedAt.current) < DRAG_FROM) return;
    const track = currentTarget as unknown as HTMLElement;
    const { left, width } = track.getBoundingClientRect();
    track.setPointerCapture(pointerId);
    setDraggedTo(clamp(((clientX - left) / width) * count - 0.5, 0, count - 1));
  }

  function letGo() {
    pressedAt.current = undefined;
    setDraggedTo(undefined);
  }

  return (
    <View
      {...row}
      style={[row.style, { touchAction: 'pan-y' } as object]}
      onPointerDown={({ nativeEvent }) => (pressedAt.current = nativeEvent.clientX)}
      onPointerMove={follow}
      onPointerCancel={letGo}
      onPointerUp={() => {
        letGo();
        if (dragging && Math.round(draggedTo) !== index) onChoose(Math.round(draggedTo));
      }}>
      <View style={[thumbFrame(count, index), thumbStyle, motion]} />
      {children}
    </View>
  );
}
