import { MB } from '../bytes';
import { MINUTE_MS } from '../time';

export const MAX_CHANGES_PER_PUSH = 50;
export const MAX_RECORDS_PER_PULL = 200;

// Requests stay small enough to finish on a poor connection. One record always fits.
export const PUSH_BUDGET_CHARS = 100_000;
export const PULL_BUDGET_CHARS = 400_000;
export const MAX_PUSH_BYTES = 2 * MB;

export const SYNC_RATE = { points: 600, seconds: 60 };

export const FIRST_RETRY_MS = 2_000;
export const LONGEST_RETRY_MS = 5 * MINUTE_MS;

/** How long the server remembers that it has applied a change. */
export const RECEIPT_DAYS = 365;

export const SYNC_TIMEOUT_MS = 30_000;
