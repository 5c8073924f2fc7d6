import type { Feature } from '../../context';

export const mediaFeature: Feature = {};
