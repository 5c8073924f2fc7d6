import type { trivia as spanish } from '../es/trivia';

export const trivia: typeof spanish = {};
