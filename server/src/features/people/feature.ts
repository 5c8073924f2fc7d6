import type { Feature } from '../../context';

export const peopleFeature: Feature = {};
