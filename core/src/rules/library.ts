import { isPaidPlan } from './plans';
import { MB } from '../bytes';
import type { Plan } from '../contracts/common';

export const FREE_DOWNLOADS = 50;
export const PRO_DOWNLOADS = 1_000;

export const downloadLimit = (plan: Plan | undefined) =>
  isPaidPlan(plan) ? PRO_DOWNLOADS : FREE_DOWNLOADS;

export const MAX_FAVORITES = 5_000;
export const MAX_OWN_SONGS = 5_000;
/** All of a user's charts together, which keeps their zip small enough to import again. */
export const MAX_OWN_SONG_BYTES = 40 * MB;

export const MAX_TITLE_LENGTH = 200;
export const MAX_THEMES = 50;

export const SONGS_PER_DOWNLOAD = 25;
export const SONGS_PER_VERSION_CHECK = 1_000;

/** How many unsent edits of one song are told apart from another device's. */
export const MAX_REPLACED_TEXTS = 100;
