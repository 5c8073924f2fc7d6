import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_PIXELS,
  MAX_VIDEO_SECONDS,
  STORED_IMAGE_SIDE,
} from '@salterio/core/rules/media';
import { takeTurns } from '@salterio/core/storage/turns';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

import type { CleanFile } from './files';
import type { RemuxResult, RemuxTask } from './remux';
import { Refusal } from '../../refusal';
import { runWorker } from '../../workers';

const IMAGE_TYPES = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif'];
const VIDEO_TYPES = ['mp4', 'm4v', 'mov', '3gp', 'webm'];
const REMUX_TIMEOUT_MS = 60_000;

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
    .toFile(to)
    .catch(() => Promise.reject(unsupported()));
  return { path: to, kind: 'image', contentType: 'image/webp', width, height };
}

// Each takes a process, so a burst of uploads could otherwise use up the machine's memory.
const inRemuxTurn = takeTurns();

async function cleanVideo(from: string, to: string): Promise<CleanFile> {
  const limits = { timeoutMs: REMUX_TIMEOUT_MS };
  const result = await inRemuxTurn(() =>
    runWorker<RemuxTask, RemuxResult>('video', { from, to }, limits),
  );
  if (result === 'unreadable') throw unsupported();
  if (result === 'tooLong') {
    throw new Refusal(413, 'video-too-long', `A video may last ${MAX_VIDEO_SECONDS} s`);
  }
  return result;
}

/** Goes by what an upload's bytes are, and writes it anew beside itself with no metadata. */
export async function cleanUpload(upload: { path: string; bytes: number }): Promise<CleanFile> {
  const type = (await fileTypeFromFile(upload.path).catch(() => undefined))?.ext ?? '';
  const target = `${upload.path}-clean`;
  if (VIDEO_TYPES.includes(type)) return cleanVideo(upload.path, target);
  if (!IMAGE_TYPES.includes(type)) throw unsupported();
  if (upload.bytes > MAX_IMAGE_BYTES) {
    throw new Refusal(413, 'image-too-large', `An image may have ${MAX_IMAGE_BYTES} bytes`);
  }
  return cleanImage(upload.path, target);
}
