import { eq, not } from 'drizzle-orm';

import { remoteRoutes } from './remote-routes';
import { screenRoutes } from './screen-routes';
import { isLive } from './sessions';
import { castSessions } from './tables';
import type { Feature } from '../../context';
import type { Job } from '../../jobs';

export const sweepCasts: Job = {
  name: 'sweep-cast-sessions',
  schedule: '41 * * * *',
  async run({ db, clock }) {
    await db.delete(castSessions).where(not(isLive(clock.now())));
  },
};

export const castFeature: Feature = {
  jobs: [sweepCasts],
  routes(api, context) {
    context.cast.connect(context.io);
    remoteRoutes(api, context);
    screenRoutes(api, context);
  },
  async closeAccount(tx, userId) {
    await tx.delete(castSessions).where(eq(castSessions.ownerId, userId));
  },
};
