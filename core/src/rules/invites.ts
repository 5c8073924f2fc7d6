/** The accepted invites that earn each badge. */
export const BADGE_INVITES = { seed: 1, sprout: 5, harvest: 20 } as const;

/** An account counts as new, and may name who invited it, for this long. */
export const INVITE_CLAIM_DAYS = 7;
export const INVITE_GUESS_RATE = { points: 20, seconds: 3600 };

/** The code in a pasted invite link or message. Anything else is taken as typed. */
export const inviteCodeIn = (text: string) => /\/invite\/(\w+)/i.exec(text)?.[1] ?? text;
