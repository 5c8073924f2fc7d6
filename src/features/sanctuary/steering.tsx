import { ABILITIES } from '@salterio/core/sanctuary/abilities';
import type { Direction } from '@salterio/core/sanctuary/grid';
import type { Action } from '@salterio/core/sanctuary/state';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useKeys } from '@/hooks/use-keys';

import type { Play } from './play';

const SWIPE_POINTS = 20;

const DIRECTION_KEYS: Partial<Record<string, Direction>> = {
  ArrowUp: 'up',
  ArrowRight: 'right',
  ArrowDown: 'down',
  ArrowLeft: 'left',
};

const ACTION_KEYS: Partial<Record<string, Action>> = {
  ' ': 'use',
  '.': 'wait',
  ...Object.fromEntries(ABILITIES.map((ability, index) => [index + 1, ability])),
};

/** A flick is one step. A finger that stays down keeps walking, and turns as it moves. */
function fingerOf(play: Play) {
  let anchor = { x: 0, y: 0 };
  let heading: Direction | null = null;

  function steer(x: number, y: number) {
    const [across, down] = [x - anchor.x, y - anchor.y];
    if (Math.hypot(across, down) < SWIPE_POINTS) return;
    const sideways = across > 0 ? 'right' : 'left';
    const direction = Math.abs(across) > Math.abs(down) ? sideways : down > 0 ? 'down' : 'up';
    anchor = { x, y };
    if (direction !== heading) play.hold(direction);
    heading = direction;
  }

  function land() {
    anchor = { x: 0, y: 0 };
    heading = null;
  }

  return { land, steer };
}

// A gesture's callbacks become worklets, each with its own copy of any outer variable.
function swipeOf(play: Play) {
  const finger = fingerOf(play);
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onStart(finger.land)
    .onUpdate(({ translationX, translationY }) => finger.steer(translationX, translationY))
    .onFinalize(() => play.release());
}

type Props = { play: Play; active: boolean; children: ReactNode };

/** Takes swipes over its content, and the keyboard. */
export function Steering({ play, active, children }: Props) {
  useKeys(active, {
    onDown(key) {
      const [direction, action] = [DIRECTION_KEYS[key], ACTION_KEYS[key]];
      if (direction) play.hold(direction);
      if (action) play.press(action);
      return Boolean(direction ?? action);
    },
    onUp: (key) => DIRECTION_KEYS[key] && play.release(DIRECTION_KEYS[key]),
  });
  return (
    <GestureDetector gesture={swipeOf(play).enabled(active)}>
      <View collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, alignSelf: 'stretch', marginHorizontal: 4 },
});
