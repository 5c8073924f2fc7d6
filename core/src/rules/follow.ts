/** With no match for this long, follow mode scrolls by the song's tempo. */
export const NO_MATCH_SECONDS = 8;

/** The speed of timed scrolling, as a percentage of the song's tempo. */
export const SCROLL_SPEED = { min: 20, usual: 100, max: 300, step: 10 } as const;
