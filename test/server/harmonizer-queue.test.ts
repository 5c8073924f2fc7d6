import { encodeWav } from '@salterio/core/audio/wav';
import { harmonizerCalls } from '@salterio/core/contracts/harmonizer';
import { DAY_MS } from '@salterio/core/time';
import { sweepClipsJob } from '@salterio/server/features/harmonizer/feature';
import { harmonyClips } from '@salterio/server/features/harmonizer/tables';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test } from 'vitest';

import { createFakeHarmonizer } from '../fakes/harmonizer';
import { storedFiles, uploadFile } from '../support/media';
import { startTestServer } from '../support/server';
import { sing } from '../support/singer';

const PATIENT = { timeout: 40_000 };

const harmonizer = createFakeHarmonizer();
const server = await startTestServer({ services: { harmonizer }, env: { LOG_LEVEL: 'silent' } });
afterAll(() => server.stop());
afterEach(() => {
  server.clock.reset();
  harmonizer.before = async () => {};
});

const wav = encodeWav(sing([60]));
const send = (user, query = '') => uploadFile(user, wav, `/ai/harmonize?${query}`);
const read = (user, { id }) => user.call(harmonizerCalls.read, { params: { id } });
const remaining = async (user) => (await user.call(harmonizerCalls.list)).remaining;
const filesOf = ({ sourceUrl, resultUrl, arrangement }) => [
  ...[sourceUrl, resultUrl].map((url) => url.split('/').at(-1)),
  ...arrangement.parts.map(({ mediaId }) => mediaId),
];

async function settled(user, clip) {
  await expect.poll(async () => (await read(user, clip)).status, PATIENT).not.toBe('queued');
  return read(user, clip);
}

async function expectDeleted(ids) {
  const left = async () => (await storedFiles(server)).filter((name) => ids.includes(name));
  await expect.poll(left, PATIENT).toEqual([]);
}

function stall() {
  let resume;
  const stalled = new Promise((resolve) => (resume = resolve));
  harmonizer.before = () => stalled;
  return resume;
}

test('Free has three a month, however many ask at once', async () => {
  const user = await server.signUp();
  const tries = await Promise.allSettled(Array.from({ length: 20 }, () => send(user)));
  expect(tries.flatMap(({ reason }) => reason?.status ?? [])).toEqual(Array(17).fill(402));
  expect(await remaining(user)).toBe(0);

  server.clock.advance(32 * DAY_MS);
  await send(user);
  expect(await remaining(user)).toBe(2);
});

test.each(['pro', 'church'])('the %s plan has no monthly limit', async (plan) => {
  const user = await server.signUp({ plan });
  for (let made = 0; made < 4; made++) await send(user);
  expect(await remaining(user)).toBeNull();
});

test('sending again after a lost answer makes one clip and costs one use', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const query = `id=${randomUUID()}`;
  await Promise.all([send(user, query), send(user, query)]);
  expect(await user.call(harmonizerCalls.list)).toMatchObject({ clips: [{}], remaining: 2 });
  await expect(send(other, query)).rejects.toMatchObject({ status: 404 });
});

test.each(['voices=', 'voices=seventh', 'key=H', 'title=%00'])('refuses %s', async (query) => {
  await expect(send(await server.signUp(), query)).rejects.toMatchObject({ status: 400 });
});

test('a job that breaks gives its use back and keeps no audio', async () => {
  const user = await server.signUp();
  harmonizer.before = () => Promise.reject(new Error('out of memory'));
  const sent = await send(user);
  expect(await settled(user, sent)).toMatchObject({ status: 'failed', failure: 'internal' });
  expect(await remaining(user)).toBe(3);
  await expectDeleted([sent.sourceUrl.split('/').at(-1)]);
});

test('shows the progress of a job, and deleting it midway costs nothing', async () => {
  const user = await server.signUp();
  const resume = stall();
  const clip = await send(user);
  await expect
    .poll(() => read(user, clip), PATIENT)
    .toMatchObject({ status: 'queued', progress: 0.5 });
  await user.call(harmonizerCalls.remove, { params: clip });
  resume();
  expect(await user.call(harmonizerCalls.list)).toEqual({ clips: [], remaining: 3 });
});

test("one person's pile of clips does not hold up another's", async () => {
  const [eager, other] = [await server.signUp({ plan: 'pro' }), await server.signUp()];
  const begun = [];
  harmonizer.before = (key) => new Promise((finish) => begun.push({ key, finish }));
  const clips = [];
  for (let made = 0; made < 6; made++) clips.push(await send(eager, 'key=C'));
  await expect.poll(() => begun, PATIENT).toHaveLength(3);
  await send(other, 'key=G');

  begun[0].finish();
  await expect.poll(() => begun[3]?.key, PATIENT).toBe('G');
  harmonizer.before = async () => {};
  for (const { finish } of begun) finish();
  for (const clip of clips) await settled(eager, clip);
});

test('jobs that wait in the queue survive a restart', async () => {
  const user = await server.signUp({ plan: 'pro' });
  const resume = stall();
  const clips = await Promise.all(Array.from({ length: 8 }, () => send(user)));
  server.context.onStop(resume);
  await server.restart();
  for (const clip of clips) expect((await settled(user, clip)).status).toBe('done');
});

test('another run takes over from one that died, and the late one changes nothing', async () => {
  const user = await server.signUp();
  const resume = stall();
  const clip = await send(user);
  await expect.poll(async () => (await read(user, clip)).progress, PATIENT).toBe(0.5);

  // What a crash leaves once the lease is over: a locked job, and a clip that nobody renews.
  harmonizer.before = async () => {};
  await server.db
    .update(harmonyClips)
    .set({ runId: randomUUID(), leasedUntil: new Date(0) })
    .where(eq(harmonyClips.id, clip.id));
  await server.db.execute(sql`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where task_identifier = 'harmonize'), now())`);

  const rescued = await settled(user, clip);
  resume();
  await server.restart();
  expect(rescued.status).toBe('done');
  expect(await read(user, clip)).toEqual(rescued);
  expect(await remaining(user)).toBe(2);
});

test('correcting the key is free, and one that fails keeps the old voices', async () => {
  const user = await server.signUp();
  const first = await settled(user, await send(user));
  const correct = async (key) =>
    settled(user, await user.call(harmonizerCalls.correctKey, { params: first, body: { key } }));

  const second = await correct('Em');
  expect(second.arrangement.key).toBe('Em');
  await expectDeleted(filesOf(first).slice(1));

  harmonizer.before = () => Promise.reject(new Error('out of memory'));
  expect(await correct('D')).toEqual({ ...second, failure: 'internal' });
  expect(await remaining(user)).toBe(2);
});

test('only the owner reaches the audio, and deleting the clip deletes it', async () => {
  const [user, moderator] = [await server.signUp(), await server.signUp({ role: 'moderator' })];
  const clip = await settled(user, await send(user));
  for (const id of filesOf(clip)) {
    expect((await user.http.get(`/media/${id}`)).status).toBe(200);
    expect((await moderator.http.get(`/media/${id}`)).status).toBe(404);
  }

  await user.call(harmonizerCalls.remove, { params: clip });
  await expectDeleted(filesOf(clip));
  expect(await remaining(user)).toBe(2);
});

test('after a week, only saved clips are left', async () => {
  const user = await server.signUp();
  const [kept, dropped] = [await send(user), await settled(user, await send(user))];
  await user.call(harmonizerCalls.save, { params: kept, body: { title: ' Coro del domingo ' } });

  server.clock.advance(8 * DAY_MS);
  await sweepClipsJob.run(server.context);
  expect((await user.call(harmonizerCalls.list)).clips).toMatchObject([
    { title: 'Coro del domingo' },
  ]);
  await expectDeleted(filesOf(dropped));
});
