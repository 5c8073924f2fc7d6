import type { Config } from '../../config';

export type MediaStore = object;

export const createMediaStore = (_config: Config): MediaStore => ({});
