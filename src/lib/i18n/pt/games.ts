import type { games as spanish } from '../es/games';

export const games: typeof spanish = {};
