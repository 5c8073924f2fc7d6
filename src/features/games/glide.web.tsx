import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import type { GlideProps, Point } from './glide';

type Leg = { from: Point; to: Point; animation?: Animation };

const transformOf = ({ x, y }: Point) => `translate3d(${x}px, ${y}px, 0)`;

function placeOn({ from, to, animation }: Leg): Point {
  const share = animation?.effect?.getComputedTiming().progress ?? 1;
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/**
 * A Web Animation. A CSS transition would send three events through React for each step of each
 * piece, all in the frame that draws the turn.
 */
export function Glide({ x, y, ms, style, children }: GlideProps) {
  const view = useRef<View & HTMLElement>(null);
  const leg = useRef<Leg>(null);

  useLayoutEffect(() => {
    const [element, last, to] = [view.current, leg.current, { x, y }];
    if (!element) return;
    const from = last ? placeOn(last) : to;
    last?.animation?.cancel();
    element.style.transform = transformOf(to);
    const animation = last
      ? element.animate({ transform: [from, to].map(transformOf) }, ms)
      : undefined;
    leg.current = { from, to, animation };
  }, [x, y, ms]);

  return (
    <View ref={view} style={style}>
      {children}
    </View>
  );
}
