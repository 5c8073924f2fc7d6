import type { sanctuary as spanish } from '../es/sanctuary';

export const sanctuary: typeof spanish = {};
