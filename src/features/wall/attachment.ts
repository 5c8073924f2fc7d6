import type { LocalMedia } from '@/features/media/local-media';
import { uploadMedia } from '@/features/media/media-api';
import { hasErrorCode } from '@/lib/api-error';

/** A draft's file. With `mediaId`, the server has it already, and a retry need not send it again. */
export type Attachment = { local: LocalMedia; mediaId?: string };

type Steps<Result> = {
  onProgress: (share: number) => void;
  onUploaded: (attachment: Attachment) => void;
  send: (mediaId: string) => Promise<Result>;
};

export async function sendAttached<Result>({ local, mediaId }: Attachment, steps: Steps<Result>) {
  if (mediaId) {
    try {
      return await steps.send(mediaId);
    } catch (error) {
      // The server sweeps an upload that waits too long.
      if (!hasErrorCode(error, 'media-missing')) throw error;
    }
  }
  const { id } = await uploadMedia(local, steps);
  steps.onUploaded({ local, mediaId: id });
  return steps.send(id);
}
