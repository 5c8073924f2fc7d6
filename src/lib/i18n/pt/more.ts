import type { more as spanish } from '../es/more';

export const more: typeof spanish = {};
