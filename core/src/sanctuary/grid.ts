/** Every level has this size, so that the whole of it fits a small phone with no scrolling. */
export const COLUMNS = 9;
export const ROWS = 11;

/** A square of the board, counted along the rows from the top left. */
export type Cell = number;

/** Clockwise. */
export const DIRECTIONS = ['up', 'right', 'down', 'left'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const ALL_CELLS: readonly Cell[] = Array.from({ length: COLUMNS * ROWS }, (_, cell) => cell);

export const cellAt = (column: number, row: number): Cell => row * COLUMNS + column;
export const columnOf = (cell: Cell) => cell % COLUMNS;
export const rowOf = (cell: Cell) => Math.floor(cell / COLUMNS);

/** Null past the edge of the board. */
export function neighbour(cell: Cell, direction: Direction): Cell | null {
  switch (direction) {
    case 'up':
      return rowOf(cell) > 0 ? cell - COLUMNS : null;
    case 'down':
      return rowOf(cell) < ROWS - 1 ? cell + COLUMNS : null;
    case 'left':
      return columnOf(cell) > 0 ? cell - 1 : null;
    case 'right':
      return columnOf(cell) < COLUMNS - 1 ? cell + 1 : null;
  }
}

const NEIGHBOURS = ALL_CELLS.map((cell) =>
  DIRECTIONS.flatMap((direction) => neighbour(cell, direction) ?? []),
);

export const neighbours = (cell: Cell): readonly Cell[] => NEIGHBOURS[cell];

export function turned(direction: Direction, quarterTurns: number): Direction {
  return DIRECTIONS[(DIRECTIONS.indexOf(direction) + quarterTurns) % DIRECTIONS.length];
}

/** Steps between two cells on an empty board. */
export function stepsBetween(a: Cell, b: Cell): number {
  return Math.abs(columnOf(a) - columnOf(b)) + Math.abs(rowOf(a) - rowOf(b));
}

/** Which square ring around `centre` a cell lies on: 1 for the eight that touch it. */
export function ringOf(cell: Cell, centre: Cell): number {
  return Math.max(
    Math.abs(columnOf(cell) - columnOf(centre)),
    Math.abs(rowOf(cell) - rowOf(centre)),
  );
}

/** The cells straight ahead of `from`, for as long as they are clear. */
export function ray(from: Cell, direction: Direction, isClear: (cell: Cell) => boolean): Cell[] {
  const cells: Cell[] = [];
  let next = neighbour(from, direction);
  while (next !== null && isClear(next)) {
    cells.push(next);
    next = neighbour(next, direction);
  }
  return cells;
}

/** The number of steps from `from` to each cell that can be reached through clear ones. */
export function walkingDistances(from: Cell, isClear: (cell: Cell) => boolean): Map<Cell, number> {
  const distances = new Map([[from, 0]]);
  for (const [cell, distance] of distances) {
    for (const next of neighbours(cell)) {
      if (!distances.has(next) && isClear(next)) distances.set(next, distance + 1);
    }
  }
  return distances;
}
