import type { Feature } from '../../context';

export const libraryFeature: Feature = {};
