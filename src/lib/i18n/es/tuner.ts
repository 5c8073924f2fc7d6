export const tuner = {};
