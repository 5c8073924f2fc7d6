/** Characters in one section's `x_melody`. The catalog's longest has about 350. */
export const MAX_MELODY_LENGTH = 4000;

/** The sound is rendered whole, so this bounds its memory: about 9 MB. */
export const MAX_MELODY_SECONDS = 180;
