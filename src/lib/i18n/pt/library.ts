import type { library as spanish } from '../es/library';

export const library: typeof spanish = {};
