import { accountCalls } from '@salterio/core/contracts/accounts';
import { healthCall } from '@salterio/core/contracts/health';
import { clientEvent, serverEvent } from '@salterio/core/contracts/socket';
import { readConfig } from '@salterio/server/config';
import { createLimiter } from '@salterio/server/features/limits/limiter';
import { enqueue } from '@salterio/server/jobs';
import { userRoom } from '@salterio/server/realtime/rooms';
import { emitEvent } from '@salterio/server/realtime/sockets';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';

import { startTestServer } from '../support/server';

const echo = clientEvent({ name: 'echo', summary: '', payload: z.string(), reply: z.string() });
const news = serverEvent({ name: 'news', summary: '', payload: z.string() });
const jobsDone = [];
const note = { name: 'note', run: async (_, { text }) => void jobsDone.push(text) };

const server = await startTestServer({
  extraFeatures: [
    { jobs: [note], sockets: (sockets) => sockets.handle(echo, async ({ payload }) => payload) },
  ],
});
afterAll(() => server.stop());

test('names every missing setting at once', () => {
  expect(() => readConfig({ SECRET: 'short' })).toThrow(
    /DATABASE_URL[^]*SMTP_URL[^]*SECRET[^]*PUBLIC_URL[^]*MEDIA_DIR/,
  );
});

test('is healthy, also after a restart', async () => {
  await server.restart();
  expect(await server.anonymous.call(healthCall)).toEqual({ ok: true });
});

test('asks for a session unless a route is public', async () => {
  const { user, call } = await server.signUp();
  expect(await call(accountCalls.read)).toMatchObject({ id: user.id });
  for (const stranger of [server.anonymous, server.clientFor('made-up')]) {
    await expect(stranger.call(accountCalls.read)).rejects.toMatchObject({ status: 401 });
  }
});

test('checks the session and the payload of a socket event', async () => {
  const member = await (await server.signUp()).connect();
  const stranger = await server.anonymous.connect();
  expect(await member.send(echo, 'amén')).toBe('amén');
  await expect(member.send(echo, 7)).rejects.toMatchObject({ status: 400 });
  await expect(stranger.send(echo, 'amén')).rejects.toMatchObject({ status: 401 });
});

test('an event of any size reaches a user on another server', async () => {
  const { user, connect } = await server.signUp();
  const sibling = await server.startSibling();
  const heard = (await connect()).next(news);
  emitEvent(sibling.context.io.to(userRoom(user.id)), news, 'a'.repeat(20_000));
  expect(await heard).toHaveLength(20_000);
  await sibling.stop();
});

test('runs a job only when its transaction commits', async () => {
  const undone = server.db.transaction(async (tx) => {
    await enqueue(tx, note, { text: 'undone' });
    tx.rollback();
  });
  await expect(undone).rejects.toThrow('Rollback');
  await enqueue(server.db, note, { text: 'kept' });
  await expect.poll(() => jobsDone, { timeout: 20_000 }).toEqual(['kept']);
});

test('a rate limit holds under simultaneous calls', async () => {
  const limiter = createLimiter(server.context, 'test', { points: 3, seconds: 60 });
  const tries = await Promise.allSettled(Array.from({ length: 20 }, () => limiter.take('key')));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
});
