import type { harmonizer as spanish } from '../es/harmonizer';

export const harmonizer: typeof spanish = {};
