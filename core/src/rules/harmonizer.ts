import { MB } from '../bytes';

export const MAX_CLIP_SECONDS = 30;
/** Encoders pad a recording, and a recorder stops a moment late. */
export const CLIP_GRACE_SECONDS = 0.5;
/** Thirty seconds of 24-bit stereo WAV at 96 kHz fit. */
export const MAX_CLIP_MEGABYTES = 20;
export const MAX_CLIP_BYTES = MAX_CLIP_MEGABYTES * MB;
export const MIN_CLIP_SAMPLE_RATE = 8000;
export const MAX_CLIP_SAMPLE_RATE = 192_000;
export const MAX_CLIP_TITLE_LENGTH = 80;

export const FREE_HARMONIES_PER_MONTH = 3;
/** Generations and key corrections together, on any plan. */
export const HARMONY_REQUESTS_PER_HOUR = 60;
export const MAX_CLIPS = 500;
export const UNSAVED_CLIP_DAYS = 7;
