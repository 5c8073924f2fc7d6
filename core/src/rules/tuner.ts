export const A4_HERTZ = { min: 415, max: 466 } as const;

export const IN_TUNE_CENTS = 5;
/** Each visual spans this much on either side of the note. */
export const SCALE_CENTS = 50;

/** The drone plays any note of these octaves. */
export const DRONE_OCTAVES = { min: 0, max: 7 } as const;
