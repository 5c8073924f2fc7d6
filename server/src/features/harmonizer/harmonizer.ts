export type Harmonizer = object;

export const createHarmonizer = (): Harmonizer => ({});
