import type { Feature } from '../../context';

export const triviaFeature: Feature = {};
