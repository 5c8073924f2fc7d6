import type { singing as spanish } from '../es/singing';

export const singing: typeof spanish = {};
