import type { metronome as spanish } from '../es/metronome';

export const metronome: typeof spanish = {};
