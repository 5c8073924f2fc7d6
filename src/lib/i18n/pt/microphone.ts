import type { microphone as spanish } from '../es/microphone';

export const microphone: typeof spanish = {};
