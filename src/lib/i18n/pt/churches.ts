import type { churches as spanish } from '../es/churches';

export const churches: typeof spanish = {};
