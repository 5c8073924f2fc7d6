import { HOUR_MS } from '../time';

export const QUESTIONS_PER_GAME = 10;
export const OPTIONS_PER_QUESTION = 4;

export const COUNTDOWN_MS = 3000;
export const QUESTION_MS = 15_000;
export const REVEAL_MS = 9000;
/** A room waits this long past the 15 s for answers that are still on their way. */
export const LATE_ANSWER_MS = 750;

/** How many past questions a device or a room remembers, so as not to ask them again. */
export const REMEMBERED_QUESTIONS = 200;

export const MAX_ROOM_PLAYERS = 100;
export const ROOM_CODE_LENGTH = 5;
/** A room goes this long after its last change. */
export const ROOM_LIFETIME_MS = 12 * HOUR_MS;

/** A phone joins again this often, and counts as away once it has missed two. */
export const HEARTBEAT_MS = 12_000;
export const AWAY_AFTER_MS = 30_000;

export const NEW_ROOM_RATE = { points: 30, seconds: 3600 };
/** Tries at rooms that the user is not in yet, which bounds the guessing of codes. */
export const ROOM_ENTRY_RATE = { points: 30, seconds: 600 };
