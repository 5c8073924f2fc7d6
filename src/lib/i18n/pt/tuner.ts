import type { tuner as spanish } from '../es/tuner';

export const tuner: typeof spanish = {};
