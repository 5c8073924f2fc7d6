import type { Feature } from '../../context';

export const songsFeature: Feature = {};
