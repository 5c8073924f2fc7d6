import type { Feature } from '../../context';

export const bibleFeature: Feature = {};
