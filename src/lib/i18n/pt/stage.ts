import type { stage as spanish } from '../es/stage';

export const stage: typeof spanish = {};
