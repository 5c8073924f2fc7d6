import type { songs as spanish } from '../es/songs';

export const songs: typeof spanish = {};
