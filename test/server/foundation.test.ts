import { accountCalls } from '@salterio/core/contracts/accounts';
import { healthCall } from '@salterio/core/contracts/health';
import { clientEvent, serverEvent } from '@salterio/core/contracts/socket';
import { startServer } from '@salterio/server/app';
import { readConfig } from '@salterio/server/config';
import { createLimiter } from '@salterio/server/features/limits/limiter';
import { enqueue } from '@salterio/server/jobs';
import { userRoom } from '@salterio/server/realtime/rooms';
import { emitEvent } from '@salterio/server/realtime/sockets';
import { realServices } from '@salterio/server/services';
import { SetupError } from '@salterio/server/setup-error';
import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';

import { startTestServer } from '../support/server';

const head = (line: string, ...headers: string[]) =>
  [`${line} HTTP/1.1`, 'Host: localhost', ...headers, '\r\n'].join('\r\n');
const WEBSOCKET_HANDSHAKE = head(
  'GET /socket.io/?EIO=4&transport=websocket',
  'Connection: Upgrade',
  'Upgrade: websocket',
  'Sec-WebSocket-Version: 13',
  `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
);
const HEADERS_OF_A_POST = head(
  'POST /cast/join',
  'Content-Type: application/json',
  'Content-Length: 12',
  'Expect: 100-continue',
);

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

test.each([
  ['TRUST_PROXY', 'true'],
  ['PUBLIC_URL', 'https://iglesia.example.org/salterio'],
  ['PUBLIC_URL', 'iglesia'],
  ['MEDIA_DIR', `${import.meta.filename}/media`],
])('a start names %s when it cannot be used', async (name, value) => {
  async function start() {
    const config = readConfig({ ...server.context.config, [name]: value });
    await startServer(config, realServices(config), []);
  }
  await expect(start()).rejects.toSatisfy(
    (error) => error instanceof SetupError && error.message.includes(name),
  );
});

test('a stop lets a request finish, and waits for no silent connection', async () => {
  const sibling = await server.startSibling();
  const open = (text: string) => {
    const socket = connect(sibling.port, '127.0.0.1');
    socket.write(text);
    return socket;
  };
  const silent = [open(''), open('GET /health HTTP/1.1\r\n'), open(WEBSOCKET_HANDSHAKE)];
  const request = open(HEADERS_OF_A_POST);
  await Promise.all([once(silent[2], 'data'), once(request, 'data')]);

  const stopping = sibling.stop();
  await Promise.all(silent.map((socket) => once(socket.resume(), 'close')));
  request.write('{"code":"x"}');
  expect(String(await once(request, 'data'))).toContain('"not-found"');
  await stopping;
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
  const member = await server.signUp();
  const sibling = await server.startSibling();
  const heard = (await member.connect()).next(news);
  emitEvent(sibling.context.io.to(userRoom(member.user.id)), news, 'a'.repeat(20_000));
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
