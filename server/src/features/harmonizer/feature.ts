import type { Feature } from '../../context';

export const harmonizerFeature: Feature = {};
