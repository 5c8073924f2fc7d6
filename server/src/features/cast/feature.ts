import type { Feature } from '../../context';

export const castFeature: Feature = {};
