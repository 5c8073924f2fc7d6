/** Enough to send the largest video at half a megabit a second. */
export const MAX_REQUEST_MINUTES = 30;
