import type { bible as spanish } from '../es/bible';

export const bible: typeof spanish = {};
