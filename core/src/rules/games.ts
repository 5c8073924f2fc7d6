export const MAX_STARS = 3;
/** Far above any game's count of levels, which the server checks exactly. */
export const MAX_LEVELS = 200;
/** Room for this week beside the last, and one that a wrong clock made up. */
export const KEPT_WEEKS = 3;
export const BOARD_ROWS = 50;
