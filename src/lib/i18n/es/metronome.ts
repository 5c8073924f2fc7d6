export const metronome = {};
