export const STORY_HOURS = 24;
export const PHOTO_STORY_SECONDS = 6;
/** How many stories one person may have up at a time. */
export const MAX_LIVE_STORIES = 30;
/** The strip holds this many of the newest stories. */
export const MAX_STRIP_STORIES = 500;
