export const CAST_CODE_LENGTH = 6;

/** A session ends this long after its last change. */
export const CAST_IDLE_HOURS = 12;

/** Wrong codes from one network. */
export const CAST_GUESS_RATE = { points: 10, seconds: 600 };
export const CAST_CHANGE_RATE = { points: 600, seconds: 60 };

/** How long the server holds a screen's question before it answers that nothing changed. */
export const SCREEN_WAIT_MS = 15_000;
export const SCREEN_GONE_MS = 3 * SCREEN_WAIT_MS;

/** What reads well from the back row. */
export const SLIDE_CHARACTERS = 240;
export const SLIDE_LINES = 4;

/** A leader may move by whole sections, so a screen that follows Stage splits only long ones. */
export const STAGE_SLIDE_LINES = 10;

export const MAX_SLIDES = 1000;
export const MAX_SLIDE_LENGTH = 2000;
export const MAX_CAPTION_LENGTH = 300;
