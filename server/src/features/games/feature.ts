import { syncedProgress } from './progress';
import type { Feature } from '../../context';

export const gamesFeature: Feature = { synced: [syncedProgress] };
