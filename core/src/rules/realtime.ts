import { KB } from '../bytes';

export const MAX_EVENT_BYTES = 64 * KB;
export const MAX_EVENTS_PER_SECOND = 100;

/** Together these bound how long a dead connection goes unnoticed. */
export const PING_INTERVAL_MS = 3000;
export const PING_TIMEOUT_MS = 4000;
