export type BibleSource = object;

export const createBibleSource = (): BibleSource => ({});
