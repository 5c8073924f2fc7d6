import type { follow as spanish } from '../es/follow';

export const follow: typeof spanish = {};
