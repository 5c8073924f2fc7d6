import { KB } from '@salterio/core/bytes';
import { mediaCalls } from '@salterio/core/contracts/media';
import { MAX_VIDEO_BYTES, UPLOAD_BYTES_PER_DAY, UPLOADS_PER_DAY } from '@salterio/core/rules/media';

import { cleanUpload } from './clean';
import { describeMedia, storeMedia } from './files';
import { receiveFile } from './receive';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { Refusal } from '../../refusal';
import { createLimiter } from '../limits/limiter';
import { refuseSuspended } from '../moderation/standing';

const DAY_SECONDS = 86_400;

// The limiter counts in 32 bits, which bytes would overflow.
const kilobytes = (bytes: number) => Math.max(1, Math.ceil(bytes / KB));

function asSpentAllowance(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  throw new Refusal(429, 'media-allowance', "Today's uploads are used up", error.retryAfterSeconds);
}

export function acceptUploads(api: Api, context: Context) {
  const daily = (name: string, points: number) =>
    createLimiter(context, name, { points, seconds: DAY_SECONDS });
  const count = daily('upload-count', UPLOADS_PER_DAY);
  const volume = daily('upload-volume', kilobytes(UPLOAD_BYTES_PER_DAY));

  api.handle(mediaCalls.upload, async ({ user, request }) => {
    refuseSuspended(user);
    await count.take(user.id).catch(asSpentAllowance);

    return context.media.withScratch(async (folder) => {
      const limit = { maxBytes: MAX_VIDEO_BYTES, tooLargeCode: 'video-too-large' };
      const upload = await receiveFile(request, folder, limit);
      try {
        await volume.take(user.id, kilobytes(upload.bytes)).catch(asSpentAllowance);
        const file = await cleanUpload(upload, user.id);
        return describeMedia(
          await context.db.transaction((tx) => storeMedia(tx, context, file, { ownerId: user.id })),
        );
      } catch (error) {
        await volume.refund(user.id, kilobytes(upload.bytes));
        throw error;
      }
    });
  });
}
