import type { cast as spanish } from '../es/cast';

export const cast: typeof spanish = {};
