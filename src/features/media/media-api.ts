import { type Media, mediaCalls } from '@salterio/core/contracts/media';
import { MINUTE_MS } from '@salterio/core/time';
import axios, { type AxiosProgressEvent } from 'axios';

import { ApiError, noAnswer } from '@/lib/api-error';
import { callApi } from '@/lib/http';
import { mediaSource } from '@/lib/media-source';

import { keptForm } from './kept-files';
import type { LocalMedia } from './local-media';

/** The largest video at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 15 * MINUTE_MS;
const DOWNLOAD_TIMEOUT_MS = 90_000;

export type UploadOptions = { onProgress?: (share: number) => void; signal?: AbortSignal };

/** The options with which `callApi` sends a multipart form. */
export const sendingForm = (data: FormData, { onProgress, signal }: UploadOptions) => ({
  data,
  signal,
  timeout: UPLOAD_TIMEOUT_MS,
  onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress?.(progress),
});

export async function uploadMedia(local: LocalMedia, options: UploadOptions = {}): Promise<Media> {
  const form = await keptForm(local.name);
  if (!form) throw new ApiError(410, 'media-lost', 'The picked file is no longer on this device');
  return callApi(mediaCalls.upload, {}, sendingForm(form, options));
}

export async function downloadAudio(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const { uri, headers } = mediaSource(url);
  const response = await axios
    .get<ArrayBuffer>(uri, {
      headers,
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
      validateStatus: null,
    })
    .catch(() => Promise.reject(noAnswer()));
  if (response.status === 404) throw new ApiError(404, 'not-found', 'The file is gone');
  // A captive portal answers with its own page.
  if (!String(response.headers['content-type']).startsWith('audio/')) throw noAnswer();
  return new Uint8Array(response.data);
}
