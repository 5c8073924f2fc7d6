import type { people as spanish } from '../es/people';

export const people: typeof spanish = {};
