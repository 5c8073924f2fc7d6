export const MAX_SETLISTS = 1_000;
export const MAX_SETLIST_SONGS = 100;
export const MAX_MEMBERS = 30;

export const MAX_SETLIST_NAME_LENGTH = 80;
export const MAX_ITEM_NOTE_LENGTH = 500;
export const MAX_ORDERED_SECTIONS = 40;
export const MAX_POSITION_LENGTH = 200;

export const JOIN_TOKEN_HOURS = 24;
/** A member's older tokens for a list are forgotten, and then read as unknown. */
export const MAX_JOIN_TOKENS = 100;
export const MAX_BANDMATES_SHOWN = 100;
/** Each addition notifies someone, who has not asked for it. */
export const ADD_BANDMATE_RATE = { points: 200, seconds: 3600 };
