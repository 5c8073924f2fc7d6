import type { stories as spanish } from '../es/stories';

export const stories: typeof spanish = {};
