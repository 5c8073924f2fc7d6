import { encodeWav } from '@salterio/core/audio/wav';
import { HARMONY_VOICES } from '@salterio/core/harmonizer/voices';
import { runWorker, WorkerOverrun } from '@salterio/server/workers';
import { fork } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';

import { createScratchFolder } from '../support/command';
import { sing } from '../support/singer';

vi.mock('node:child_process', { spy: true });

const { path: folder, remove } = await createScratchFolder();
afterAll(remove);

const sourcePath = join(folder, 'melody.wav');
await writeFile(sourcePath, encodeWav(sing([60, 62, 64])));

const harmonize = (onProgress?: () => void) =>
  runWorker(
    'harmony',
    { sourcePath, folder, voices: HARMONY_VOICES, key: null },
    { timeoutMs: 60_000, onProgress },
  );
const signalWorker = (signal: string) => vi.mocked(fork).mock.results.at(-1).value.kill(signal);

// systemd and a terminal signal every process of a server, not only the first.
test.each(['SIGTERM', 'SIGINT'])(
  'a worker finishes through the %s of a stop',
  async (signal) => {
    expect(await harmonize(() => signalWorker(signal))).toHaveProperty('mixPath');
  },
  60_000,
);

test('a worker that is stopped while it loads has not overrun', async () => {
  const work = harmonize();
  signalWorker('SIGTERM');
  await expect(work).rejects.not.toBeInstanceOf(WorkerOverrun);
});
