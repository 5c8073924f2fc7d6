/** One letter for each turn of a recorded game. */
export const MOVES = {
  U: 'up',
  R: 'right',
  D: 'down',
  L: 'left',
  '!': 'use',
  '.': 'wait',
} as const;
export type Move = keyof typeof MOVES;

export const actionsOf = (moves: string) => [...moves].map((move) => MOVES[move as Move]);
