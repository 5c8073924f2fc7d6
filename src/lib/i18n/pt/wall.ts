import type { wall as spanish } from '../es/wall';

export const wall: typeof spanish = {};
