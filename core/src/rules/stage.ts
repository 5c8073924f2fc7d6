export const LEADER_OFFLINE_MS = 60_000;

/** How often a leader who is not moving says that they are still there. */
export const PULSE_MS = 4_000;
/** A member who has heard nothing for this long asks for the state. */
export const SILENCE_MS = 7_000;
/** The beat at which a client tries again what failed. */
export const TICK_MS = 1_000;
/** A drop shorter than this does not rearrange a member's screen. */
export const BLIP_MS = 2_000;
/** How long the badge says "reconnecting" before it says "offline". */
export const RECONNECTING_MS = 10_000;

/** A Stage that has not moved for this long is not reopened when the app starts. */
export const STAGE_MEMORY_HOURS = 6;
export const MAX_REMEMBERED_CAPOS = 500;
