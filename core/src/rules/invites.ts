/** The accepted invites that earn each badge. */
export const BADGE_INVITES = { seed: 1, sprout: 5, harvest: 20 } as const;

/** An account counts as new, and may name who invited it, for this long. */
export const INVITE_CLAIM_DAYS = 7;
export const INVITE_GUESS_RATE = { points: 20, seconds: 3600 };
