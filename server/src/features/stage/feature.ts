import type { Feature } from '../../context';

export const stageFeature: Feature = {};
