import type { Feature } from '../../context';

export const sermonsFeature: Feature = {};
