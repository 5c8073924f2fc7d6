import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

import { chromiumWith } from './chromium';

const [WIDTH, HEIGHT] = [640, 480];
const VIDEO = join(tmpdir(), `salterio-camera-${process.pid}.y4m`);

/** Options for `test.use`, at the top of a file. A context sees only with the camera permission. */
export const fakeCamera = {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async launchOptions({}, use: (options: ReturnType<typeof chromiumWith>) => Promise<void>) {
    await use(
      chromiumWith([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${VIDEO}`,
        '--deny-permission-prompts',
      ]),
    );
    await rm(VIDEO, { force: true });
  },
};

/** The camera sees this picture from the next time that it opens. */
export async function showToCamera(picture: Buffer): Promise<void> {
  const luma = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain' })
    .flatten()
    .greyscale()
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(VIDEO, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
}
