import type { plans as spanish } from '../es/plans';

export const plans: typeof spanish = {};
