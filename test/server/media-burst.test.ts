import { VIDEOS_CLEANED_AT_ONCE } from '@salterio/core/rules/media';
import { shareLanes } from '@salterio/server/turns';
import { runWorker } from '@salterio/server/workers';
import { setImmediate } from 'node:timers/promises';
import { afterAll, expect, test, vi } from 'vitest';

import { sampleVideo, uploadFile } from '../support/media';
import { startTestServer } from '../support/server';

vi.mock('@salterio/server/workers', { spy: true });

const server = await startTestServer();
afterAll(() => server.stop());

const video = await sampleVideo();

test("one person's slow videos hold up nobody else's", { timeout: 120_000 }, async () => {
  const [slow, other] = [await server.signUp(), await server.signUp()];
  let giveUp;
  vi.mocked(runWorker).mockImplementationOnce(() => new Promise((resolve) => (giveUp = resolve)));
  const burst = Promise.allSettled(
    Array.from({ length: VIDEOS_CLEANED_AT_ONCE }, () => uploadFile(slow, video)),
  );
  await expect.poll(() => giveUp, { timeout: 20_000 }).toBeDefined();

  expect(await uploadFile(other, video)).toMatchObject({ kind: 'video' });
  expect(runWorker).toHaveBeenCalledTimes(2);
  giveUp('unreadable');
  expect((await burst).filter(({ status }) => status === 'rejected')).toHaveLength(1);
});

test('a video that overruns its time is refused, and is no fault of the server', async () => {
  vi.mocked(runWorker).mockImplementationOnce((name, task) =>
    runWorker(name, task, { timeoutMs: 1 }),
  );
  await expect(uploadFile(await server.signUp(), video)).rejects.toMatchObject({ status: 415 });
});

test('a free lane goes to whoever has waited longest without one', async () => {
  const inLane = shareLanes(2);
  const running = new Map();
  for (const name of ['a1', 'a2', 'b1', 'c1', 'd1']) {
    void inLane(name[0], () => new Promise((finish) => running.set(name, finish)));
  }
  async function after(name?: string) {
    running.get(name)?.();
    running.delete(name);
    await setImmediate();
    return [...running.keys()];
  }
  expect(await after()).toEqual(['a1', 'b1']);
  expect(await after('a1')).toEqual(['b1', 'c1']);
  expect(await after('c1')).toEqual(['b1', 'd1']);
  expect(await after('b1')).toEqual(['d1', 'a2']);
});
