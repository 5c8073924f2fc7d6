import type { Feature } from '../../context';

export const churchesFeature: Feature = {};
