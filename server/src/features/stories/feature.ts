import type { Feature } from '../../context';

export const storiesFeature: Feature = {};
