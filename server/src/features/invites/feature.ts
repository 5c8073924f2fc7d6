import type { Feature } from '../../context';

export const invitesFeature: Feature = {};
