import { UNSAVED_CLIP_DAYS } from '@salterio/core/rules/harmonizer';
import { DAY_MS, earlierBy } from '@salterio/core/time';
import { lt, sql } from 'drizzle-orm';

import { clipHolder, deleteClips } from './clips';
import { harmonizeJob } from './job';
import { harmonizerRoutes } from './routes';
import { harmonyClips } from './tables';
import type { Feature } from '../../context';
import type { Job } from '../../jobs';

export const sweepClipsJob: Job = {
  name: 'harmony-sweep',
  schedule: '43 4 * * *',
  async run({ db, clock }) {
    const before = earlierBy(clock.now(), UNSAVED_CLIP_DAYS * DAY_MS);
    await db.transaction((tx) =>
      deleteClips(tx, sql`not ${harmonyClips.saved} and ${lt(harmonyClips.createdAt, before)}`),
    );
  },
};

export const harmonizerFeature: Feature = {
  routes: harmonizerRoutes,
  jobs: [harmonizeJob, sweepClipsJob],
  mediaHolders: [clipHolder],
};
