import type { songView as spanish } from '../es/song-view';

export const songView: typeof spanish = {};
