export const MAX_OUTLINES = 5000;
export const MAX_OUTLINE_TITLE_LENGTH = 200;
export const MAX_OUTLINE_POINTS = 50;
export const MAX_POINT_LENGTH = 3000;

export const DRAFT_RATE = { points: 20, seconds: 3600 };

/** A model on a church's own computer may need a minute. */
export const DRAFT_TIMEOUT_MS = 90_000;
export const MAX_DRAFT_POINTS = 10;
export const MAX_DRAFT_POINT_LENGTH = 1500;
export const MAX_DRAFT_POINT_REFERENCES = 5;
