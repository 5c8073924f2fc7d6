import { type Cell, columnOf, COLUMNS, rowOf, ROWS } from '@salterio/core/sanctuary/grid';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Art } from '@/features/games/art';
import { CANVAS, type Drawing } from '@/features/games/drawing';
import { Glide } from '@/features/games/glide';

import { STEP_MS } from '../play';

/** The side of one tile, in points. */
export const TileSize = createContext(CANVAS);

export const offsetOf = (cell: Cell, tile: number) => [
  { translateX: columnOf(cell) * tile },
  { translateY: rowOf(cell) * tile },
];

type PieceProps = { cell: Cell; children: ReactNode };

/** Centres its content, which may be larger than a tile, on a cell. */
export function Piece({ cell, children }: PieceProps) {
  const tile = use(TileSize);
  const place = { width: tile, height: tile, left: columnOf(cell) * tile, top: rowOf(cell) * tile };
  return <View style={[styles.piece, place]}>{children}</View>;
}

/** A piece that glides when its cell changes. */
export function MovingPiece({ cell, children }: PieceProps) {
  const tile = use(TileSize);
  return (
    <Glide
      x={columnOf(cell) * tile}
      y={rowOf(cell) * tile}
      ms={STEP_MS}
      style={[styles.piece, { width: tile, height: tile }]}>
      {children}
    </Glide>
  );
}

export function Sprite({ drawing, tiles = 1 }: { drawing: Drawing; tiles?: number }) {
  const size = use(TileSize) * tiles;
  return (
    <View style={{ width: size, height: size }}>
      <Art drawing={drawing} size={size} />
    </View>
  );
}

/** One picture over the whole board, at `CANVAS` units a tile. */
export function BoardPicture({ children }: { children: ReactNode }) {
  const tile = use(TileSize);
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width={COLUMNS * tile}
      height={ROWS * tile}
      viewBox={`0 0 ${COLUMNS * CANVAS} ${ROWS * CANVAS}`}>
      {children}
    </Svg>
  );
}

/** One path that repeats a relative one in each cell: far cheaper than a view for each. */
export const stamped = (cells: readonly Cell[], path: string) =>
  cells.map((cell) => `M${columnOf(cell) * CANVAS} ${rowOf(cell) * CANVAS}${path}`).join('');

export const ROUNDED_TILE = 'm8 2h24q6 0 6 6v24q0 6-6 6h-24q-6 0-6-6v-24q0-6 6-6z';

const styles = StyleSheet.create({
  piece: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
