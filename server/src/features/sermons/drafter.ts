import type { Config } from '../../config';

export type OutlineDrafter = object;

export const createOutlineDrafter = (_config: Config): OutlineDrafter => ({});
