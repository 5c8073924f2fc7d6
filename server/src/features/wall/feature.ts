import type { Feature } from '../../context';

export const wallFeature: Feature = {};
