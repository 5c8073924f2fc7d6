export type CastRelay = object;

export const createCastRelay = (): CastRelay => ({});
