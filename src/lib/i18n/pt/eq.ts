import type { eq as spanish } from '../es/eq';

export const eq: typeof spanish = {};
