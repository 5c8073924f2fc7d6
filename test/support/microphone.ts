import type { Pcm } from '@salterio/core/audio/pcm';
import { encodeWav } from '@salterio/core/audio/wav';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromiumWith } from './chromium';

/**
 * Options for `test.use`, at the top of a file: a Chromium whose microphone is allowed and hears
 * this audio, from its start each time that it opens.
 */
export function fakeMicrophone(name: string, render: () => Pcm, { loop = true } = {}) {
  return {
    permissions: ['microphone'],
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async launchOptions({}, use: (options: ReturnType<typeof chromiumWith>) => Promise<void>) {
      const folder = await mkdtemp(join(tmpdir(), 'salterio-microphone-'));
      const file = join(folder, `${name}.wav`);
      await writeFile(file, encodeWav(render()));
      await use(
        chromiumWith([
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${file}${loop ? '' : '%noloop'}`,
          // What a context without the permission gets when it asks.
          '--deny-permission-prompts',
        ]),
      );
      await rm(folder, { recursive: true });
    },
  };
}
