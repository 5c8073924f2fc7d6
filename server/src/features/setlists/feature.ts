import type { Feature } from '../../context';

export const setlistsFeature: Feature = {};
