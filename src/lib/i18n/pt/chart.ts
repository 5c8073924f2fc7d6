import type { chart as spanish } from '../es/chart';

export const chart: typeof spanish = {};
