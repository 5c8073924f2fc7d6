import type { SharedValue } from 'react-native-reanimated';

export type VisualProps = {
  /** Within ±50, and 0 while nothing sounds. */
  cents: SharedValue<number>;
  width: number;
  height: number;
};

/** The point at `radius` from the origin, `degrees` clockwise from straight up. */
export function polar(radius: number, degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** An SVG path along a circle around the origin, this far on each side of straight up. */
export function topArc(radius: number, degrees: number): string {
  const { x, y } = polar(radius, degrees);
  return `M ${-x} ${y} A ${radius} ${radius} 0 ${degrees > 90 ? 1 : 0} 1 ${x} ${y}`;
}
