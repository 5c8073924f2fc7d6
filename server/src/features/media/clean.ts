import {
  IMAGES_CLEANED_AT_ONCE,
  MAX_CLEANING_SECONDS,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_VIDEO_SECONDS,
  STORED_IMAGE_SIDE,
  VIDEOS_CLEANED_AT_ONCE,
} from '@salterio/core/rules/media';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

import type { CleanFile } from './files';
import type { RemuxResult, RemuxTask } from './remux';
import { Refusal } from '../../refusal';
import { shareLanes } from '../../turns';
import { runWorker, WorkerOverrun } from '../../workers';

const IMAGE_TYPES = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];
const VIDEO_TYPES = ['mp4', 'm4v', 'mov', '3gp', 'webm'];

const inImageLane = shareLanes(IMAGES_CLEANED_AT_ONCE);
const inVideoLane = shareLanes(VIDEOS_CLEANED_AT_ONCE);

const unsupported = () =>
  new Refusal(415, 'media-unsupported', 'Send a JPEG, PNG, WebP, GIF, AVIF, MP4, MOV or WebM file');

async function cleanImage(from: string, to: string): Promise<CleanFile> {
  const { width, height } = await sharp(from, {
    limitInputPixels: MAX_IMAGE_PIXELS,
    failOn: 'error',
  })
    .autoOrient()
    .resize(STORED_IMAGE_SIDE, STORED_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp({ effort: 2 })
    .timeout({ seconds: MAX_CLEANING_SECONDS })
    .toFile(to)
    .catch(() => Promise.reject(unsupported()));
  return { path: to, kind: 'image', contentType: 'image/webp', width, height };
}

async function cleanVideo(from: string, to: string): Promise<CleanFile> {
  const limits = { timeoutMs: MAX_CLEANING_SECONDS * 1000 };
  const result = await runWorker<RemuxTask, RemuxResult>('video', { from, to }, limits).catch(
    (error: unknown) => Promise.reject(error instanceof WorkerOverrun ? unsupported() : error),
  );
  if (result === 'unreadable') throw unsupported();
  if (result === 'tooLong') {
    throw new Refusal(413, 'video-too-long', `A video may last ${MAX_VIDEO_SECONDS} s`);
  }
  return result;
}

/** Goes by what an upload's bytes are, and writes it anew beside itself with no metadata. */
export async function cleanUpload(
  upload: { path: string; bytes: number },
  userId: string,
): Promise<CleanFile> {
  const type = (await fileTypeFromFile(upload.path).catch(() => undefined))?.ext ?? '';
  const target = `${upload.path}-clean`;
  if (VIDEO_TYPES.includes(type)) return inVideoLane(userId, () => cleanVideo(upload.path, target));
  if (!IMAGE_TYPES.includes(type)) throw unsupported();
  if (upload.bytes > MAX_IMAGE_BYTES) {
    throw new Refusal(413, 'image-too-large', `An image may have ${MAX_IMAGE_BYTES} bytes`);
  }
  return inImageLane(userId, () => cleanImage(upload.path, target));
}
