import {
  ALL_CELLS,
  type Cell,
  columnOf,
  COLUMNS,
  rowOf,
  ROWS,
} from '@salterio/core/sanctuary/grid';
import type { Level, Tile } from '@salterio/core/sanctuary/level';
import { tasksLeft } from '@salterio/core/sanctuary/terrain';
import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Shapes } from '@/features/games/art';
import { CANVAS, type Drawing } from '@/features/games/drawing';
import { Motion } from '@/features/games/motion';

import { BoardPicture, Piece, Sprite, stamped } from './piece';
import { TILE_ART } from '../art/tiles';
import { WORLDS } from '../art/worlds';
import { type Play, useGame } from '../play';

const CHEQUER = stamped(
  ALL_CELLS.filter((cell) => cell % 2 === 1),
  `h${CANVAS}v${CANVAS}h-${CANVAS}z`,
);

function artOf(level: Level, tile: Tile, cell: Cell): Drawing | null {
  const world = WORLDS[level.story];
  if (tile === 'wall') return world.wall;
  if (tile === 'exit') return null;
  if (tile === 'floor')
    return (cell * cell + cell * level.number) % 7 === 0 ? world.ornament : null;
  return TILE_ART[tile];
}

// The compiler does not memoize inside a list, and one opened gate must not redraw 99 tiles.
const TileShapes = memo(Shapes);

export function Terrain({ play }: { play: Play }) {
  const tiles = useGame(play, (game) => game.tiles);
  const [light, dark] = WORLDS[play.level.story].ground;
  return (
    <BoardPicture>
      <Rect width={COLUMNS * CANVAS} height={ROWS * CANVAS} fill={light} />
      <Path d={CHEQUER} fill={dark} />
      {tiles.map((tile, cell) => {
        const drawing = artOf(play.level, tile, cell);
        const [x, y] = [columnOf(cell) * CANVAS, rowOf(cell) * CANVAS];
        return drawing && <TileShapes key={cell} drawing={drawing} x={x} y={y} />;
      })}
    </BoardPicture>
  );
}

/** Faint until every animal is fetched and every lamp lit. */
export function Exit({ play }: { play: Play }) {
  const isOpen = useGame(play, (game) => tasksLeft(game) === 0);
  const cell = play.level.tiles.indexOf('exit');
  if (cell < 0) return null;
  return (
    <Piece cell={cell}>
      <Motion name={isOpen ? 'pulse' : null} style={{ opacity: isOpen ? 1 : 0.65 }}>
        <Sprite drawing={WORLDS[play.level.story].exit} tiles={1.5} />
      </Motion>
    </Piece>
  );
}
