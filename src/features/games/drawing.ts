/** A filled path or, given a width, a stroked one. */
export type Shape = { path: string; color: string; width?: number };

/** Shapes from back to front, on a square of `CANVAS` units. */
export type Drawing = readonly Shape[];

export const CANVAS = 40;

export const shape = (color: string, path: string): Shape => ({ color, path });

export const line = (color: string, width: number, path: string): Shape => ({ color, width, path });

export const disc = (color: string, x: number, y: number, rx: number, ry = rx): Shape =>
  shape(color, `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`);

export function box(
  color: string,
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 0,
) {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number) =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return shape(
    color,
    `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
      `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`,
  );
}

/** Colours that several drawings share. Artwork keeps them in light and dark alike. */
export const PAINT = {
  ink: '#2B2138',
  white: '#FFFFFF',
  shadow: '#1B12302E',
  gold: '#FFC93C',
  deepGold: '#C98410',
  wood: '#A9692F',
  darkWood: '#6E401C',
  red: '#E5484D',
  parchment: '#FFF3D1',
} as const;
