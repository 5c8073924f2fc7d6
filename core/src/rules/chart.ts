import { KB, MB } from '../bytes';

export const MAX_CAPO = 11;

/** A long chart with tablature is about 20 KB. */
export const MAX_CHART_BYTES = 200 * KB;
export const MAX_SONGS_PER_FILE = 500;
/** Past this, `{chorus}` shows only its label, so that a small file cannot unfold into a huge song. */
export const MAX_RECALLED_SEGMENTS = 5000;

export const MAX_ZIP_BYTES = 20 * MB;
export const MAX_ZIP_UNPACKED_BYTES = 50 * MB;
export const MAX_ZIP_ENTRIES = 10_000;

export const MIN_TEMPO = 20;
export const MAX_TEMPO = 400;

/** Songs whose key, capo and display the device remembers. */
export const MAX_REMEMBERED_SONGS = 2000;
export const MAX_STRIP_DIAGRAMS = 60;
