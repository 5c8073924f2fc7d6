import { UNATTACHED_MEDIA_HOURS } from '@salterio/core/rules/media';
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
    const before = new Date(context.clock.now().getTime() - UNATTACHED_MEDIA_HOURS * 3_600_000);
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
