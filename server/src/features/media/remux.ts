import { MAX_VIDEO_SECONDS, VIDEO_GRACE_SECONDS } from '@salterio/core/rules/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

import type { CleanFile } from './files';

export type RemuxTask = { from: string; to: string };
export type RemuxResult = CleanFile | 'unreadable' | 'tooLong';

async function copyTracks(input: Input, path: string): Promise<RemuxResult> {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) return 'unreadable';
  const seconds = (await input.computeDuration()) - Math.max(0, await input.getFirstTimestamp());
  if (seconds > MAX_VIDEO_SECONDS + VIDEO_GRACE_SECONDS) return 'tooLong';
  if (!(seconds > 0)) return 'unreadable';

  const format =
    (await input.getFormat()) === WEBM
      ? new WebMOutputFormat()
      : new Mp4OutputFormat({ fastStart: 'reserve' });
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: new FilePathTarget(path) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.includes(picture)) return 'unreadable';
  await conversion.execute();

  const [width, height] = [await picture.getDisplayWidth(), await picture.getDisplayHeight()];
  return { path, kind: 'video', contentType: format.mimeType, width, height, seconds };
}

/** Copies picture and sound into a new container, which leaves its tags and data tracks behind. */
export async function remuxVideo({ from, to }: RemuxTask): Promise<RemuxResult> {
  const input = new Input({ source: new FilePathSource(from), formats: [MP4, QTFF, WEBM] });
  try {
    return await copyTracks(input, to);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    return 'unreadable';
  } finally {
    input.dispose();
  }
}
