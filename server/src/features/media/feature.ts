import { UNATTACHED_MEDIA_HOURS } from '@salterio/core/rules/media';
import { earlierBy, HOUR_MS } from '@salterio/core/time';
import { eq, lt, sql } from 'drizzle-orm';

import { avatarHolder } from './avatars';
import { releaseMediaWhere, removeFilesJob } from './files';
import { serveMedia } from './serve';
import { media } from './tables';
import { acceptUploads } from './upload';
import type { Feature } from '../../context';
import type { Job } from '../../jobs';

export const sweepMediaJob: Job = {
  name: 'media-sweep',
  schedule: '17 * * * *',
  async run(context) {
    const before = earlierBy(context.clock.now(), UNATTACHED_MEDIA_HOURS * HOUR_MS);
    await context.db.transaction((tx) =>
      releaseMediaWhere(tx, sql`${media.holder} is null and ${lt(media.createdAt, before)}`),
    );
    await context.media.sweepScratch(before);
  },
};

export const mediaFeature: Feature = {
  routes(api, context) {
    acceptUploads(api, context);
    serveMedia(api, context);
  },
  jobs: [sweepMediaJob, removeFilesJob],
  mediaHolders: [avatarHolder],
  async eraseAccount(userId, context) {
    const rows = await context.db
      .select({ id: media.id })
      .from(media)
      .where(eq(media.ownerId, userId));
    await removeFilesJob.run(context, { ids: rows.map(({ id }) => id) });
  },
};
