import { runWorker } from '@salterio/server/workers';
import { afterAll, expect, test, vi } from 'vitest';

import { sampleVideo, uploadFile } from '../support/media';
import { startTestServer } from '../support/server';

vi.mock('@salterio/server/workers', { spy: true });

const server = await startTestServer();
afterAll(() => server.stop());

test('videos that arrive together take one process at a time', { timeout: 120_000 }, async () => {
  const [user, video] = [await server.signUp(), await sampleVideo()];
  const { settledResults } = vi.mocked(runWorker).mock;
  let mostAtOnce = 0;
  const watcher = setInterval(() => {
    const running = settledResults.filter(({ type }) => type === 'incomplete');
    mostAtOnce = Math.max(mostAtOnce, running.length);
  }, 5);

  await Promise.all([1, 2, 3].map(() => uploadFile(user, video))).finally(() =>
    clearInterval(watcher),
  );
  expect(mostAtOnce).toBe(1);
});
