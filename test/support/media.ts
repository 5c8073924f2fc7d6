import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

import type { TestServer, TestUser } from './server';

/** A place in Bogotá, as cameras write it. */
export const SAMPLE_LOCATION = '+04.5981-074.0760/';

const canvas = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#3a7bd5' } });

/** A JPEG that says where it was taken. */
export function samplePhoto({ width = 640, height = 480, orientation = 1 } = {}) {
  return canvas(width, height)
    .withExif({ IFD0: { ImageDescription: SAMPLE_LOCATION }, IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** A playable VP8 video that says where it was taken. */
export async function sampleVideo({ seconds = 2, container = 'webm' } = {}) {
  const [codedWidth, codedHeight] = [180, 320];
  // After its 20-byte header, a plain WebP picture is one VP8 key frame.
  const frame = (await canvas(codedWidth, codedHeight).webp().toBuffer()).subarray(20);
  const format = container === 'webm' ? new WebMOutputFormat() : new Mp4OutputFormat();
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source, { frameRate: 2 });
  output.setMetadataTags({ comment: SAMPLE_LOCATION });
  await output.start();
  for (let time = 0; time < seconds; time += 0.5) {
    await source.add(new EncodedPacket(frame, 'key', time, 0.5), {
      decoderConfig: { codec: 'vp8', codedWidth, codedHeight },
    });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

export function formWith(bytes: Uint8Array, name = 'upload') {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)]), name);
  return form;
}

/** Posts a file, and rejects with `{ status, code }` as a client's `call` does. */
export async function uploadFile(
  { http }: Pick<TestUser, 'http'>,
  bytes: Uint8Array,
  to = '/media',
) {
  const { status, data } = await http.post(to, formWith(bytes));
  if (status >= 400) throw Object.assign(new Error(data.message), { status, code: data.code });
  return data;
}

/** The names of all files in the server's media folder. A stored file is named by its id. */
export async function storedFiles(server: TestServer) {
  const options = { recursive: true, withFileTypes: true } as const;
  const entries = await readdir(server.context.config.MEDIA_DIR, options);
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
