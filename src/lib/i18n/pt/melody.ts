import type { melody as spanish } from '../es/melody';

export const melody: typeof spanish = {};
