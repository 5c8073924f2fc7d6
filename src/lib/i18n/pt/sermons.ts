import type { sermons as spanish } from '../es/sermons';

export const sermons: typeof spanish = {};
