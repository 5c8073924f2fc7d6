import type { Feature } from '../../context';

export const plansFeature: Feature = {};
