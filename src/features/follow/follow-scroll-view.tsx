import { useEffect, useRef, useState } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

import { useReducedMotion } from '@/components/ui/motion';

import { FadedEdges } from './faded-edges';

const RESTING_SHARE = 0.42;
const FADED_SHARE = 0.18;
const DRAG_PAUSE_MS = 3500;

type Props = ScrollViewProps & {
  /** The middle of the current line, from the top of the content. Null leaves the view alone. */
  lineCentre: number | null;
};

/** Keeps the current line in one place, except while the reader is looking around. */
export function FollowScrollView({ lineCentre, onLayout, contentContainerStyle, ...props }: Props) {
  const view = useRef<ScrollView>(null);
  const resumeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [height, setHeight] = useState(0);
  const [paused, setPaused] = useState(false);
  const animated = !useReducedMotion();
  const following = lineCentre !== null;

  useEffect(() => {
    if (lineCentre === null || paused) return;
    view.current?.scrollTo({ y: Math.max(0, lineCentre - RESTING_SHARE * height), animated });
  }, [lineCentre, paused, height, animated]);
  useEffect(() => () => clearTimeout(resumeTimer.current), []);

  function hold() {
    clearTimeout(resumeTimer.current);
    setPaused(following);
  }

  function release() {
    hold();
    resumeTimer.current = setTimeout(() => setPaused(false), DRAG_PAUSE_MS);
  }

  // Browsers report no drag of a scrolling box, only what causes one.
  const dragging =
    Platform.OS === 'web'
      ? { onWheel: release, onTouchMove: release }
      : { onScrollBeginDrag: hold, onScrollEndDrag: release };

  return (
    <FadedEdges share={following ? FADED_SHARE : 0}>
      <ScrollView
        {...props}
        {...dragging}
        ref={view}
        // Room for the last line to rise clear of the fade.
        contentContainerStyle={[
          contentContainerStyle,
          following && { paddingBottom: RESTING_SHARE * height },
        ]}
        onLayout={(event) => {
          setHeight(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
      />
    </FadedEdges>
  );
}
