import type { Feature } from '../../context';

export const gamesFeature: Feature = {};
