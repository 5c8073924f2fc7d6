export const MAX_CAPO = 11;

/** A long chart with tablature is about 20 KB. */
export const MAX_CHART_BYTES = 200 * 1024;
export const MAX_SONGS_PER_FILE = 500;

export const MAX_ZIP_BYTES = 20 * 1024 * 1024;
export const MAX_ZIP_UNPACKED_BYTES = 50 * 1024 * 1024;
export const MAX_ZIP_ENTRIES = 10_000;

export const MIN_TEMPO = 20;
export const MAX_TEMPO = 400;
