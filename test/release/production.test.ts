import { encodeWav } from '@salterio/core/audio/wav';
import { accountCalls, authCalls } from '@salterio/core/contracts/accounts';
import { harmonizerCalls } from '@salterio/core/contracts/harmonizer';
import { setlistEntity, setlistItemEntity } from '@salterio/core/contracts/setlists';
import { songCalls } from '@salterio/core/contracts/songs';
import { stageEvents } from '@salterio/core/contracts/stage';
import { triviaEvents } from '@salterio/core/contracts/trivia';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { deckSaying, joinAsScreen, startCast } from '../support/cast';
import { connectSocket, createClient } from '../support/client';
import { createScratchFolder, npm } from '../support/command';
import { samplePhoto, sampleVideo, uploadFile } from '../support/media';
import { createScratchSettings } from '../support/server';
import { spawnServer } from '../support/server-process';
import { invitationTo, itemOf, setlistOf } from '../support/setlists';
import { sing } from '../support/singer';
import { startSmtpServer } from '../support/smtp';
import { pushRecords } from '../support/sync';

// What docs/running.md tells an operator to copy.
const SHIPPED = ['package.json', 'package-lock.json', 'core', 'server', 'content', 'dist'];
const EMAIL = 'ana@example.test';

const { path: cwd, remove } = await createScratchFolder();
const smtp = await startSmtpServer();
afterAll(() => Promise.all([remove(), smtp.stop()]));

beforeAll(async () => {
  const filter = (path) => basename(path) !== 'node_modules';
  for (const name of SHIPPED) await cp(name, join(cwd, name), { recursive: true, filter });
  await npm(['ci', '-w', 'server', '--omit=dev', '--no-audit'], { cwd });
});

async function newSettings() {
  const settings = await createScratchSettings();
  onTestFinished(settings.remove);
  return { ...settings.env, SMTP_URL: smtp.url };
}

async function start(env) {
  const server = spawnServer({ env, cwd });
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, url: await server.listening };
}

async function signIn(url) {
  const { call } = createClient(url);
  await call(authCalls.sendCode, { body: { email: EMAIL } });
  const { token } = await call(authCalls.verify, { body: { email: EMAIL, code: smtp.lastCode() } });
  await createClient(url, token).http.patch('/me', { displayName: 'Ana', instrument: 'voice' });
  return token;
}

test('the install holds no React Native, and names each missing setting', async () => {
  expect(
    ['react-native', 'expo'].filter((name) => existsSync(join(cwd, 'node_modules', name))),
  ).toEqual([]);
  await expect(start({})).rejects.toThrow(/DATABASE_URL.*SMTP_URL.*SECRET.*PUBLIC_URL.*MEDIA_DIR/s);
});

test('two processes start on an empty database, serve everything and stop cleanly', async () => {
  const env = await newSettings();
  const [first, second] = await Promise.all([start(env), start(env)]);
  const token = await signIn(first.url);
  const ana = createClient(second.url, token);

  expect((await ana.http.get('/')).data).toContain('<title>Salterio</title>');
  expect((await ana.http.get('/cast')).headers['content-type']).toContain('text/html');
  const { items } = await ana.call(songCalls.search, { query: { q: 'noche de paz' } });
  expect(items.filter(({ title }) => title === 'Noche de paz')).toHaveLength(1);
  expect(await uploadFile(ana, await sampleVideo())).toMatchObject({ kind: 'video' });
  const { id } = await uploadFile(ana, encodeWav(sing()), '/ai/harmonize');
  await expect
    .poll(() => ana.call(harmonizerCalls.read, { params: { id } }), { timeout: 120_000 })
    .toMatchObject({ status: 'done' });

  const admin = (...args) =>
    npm(['run', 'admin', '--', ...args], { cwd, env: { ...process.env, ...env } });
  await admin('users', 'role', EMAIL, 'moderator');
  expect(await ana.call(accountCalls.read)).toMatchObject({ role: 'moderator' });
  await expect(admin('users', 'show', 'pro@salterio.test')).rejects.toMatchObject({ code: 1 });
  expect((await ana.http.put('/dev/plan', { plan: 'pro' })).status).toBe(404);

  await expect(start({ ...env, PORT: new URL(first.url).port })).rejects.toThrow(/HOST and PORT/);
  const { socket } = await connectSocket(first.url, token);
  onTestFinished(() => void socket.close());
  expect(await Promise.all([first.stop(), second.stop()])).toEqual([0, 0]);
  const log = first.output() + second.output();
  expect(log).not.toMatch(new RegExp(`\\b${smtp.lastCode()}\\b|"level":[456]0`));
  for (const secret of [token, EMAIL]) expect(log).not.toContain(secret);
});

test('two processes share a Stage, a cast and a trivia room, and log no code', async () => {
  const env = await newSettings();
  const servers = await Promise.all([start(env), start(env)]);
  const token = await signIn(servers[0].url);
  const ana = createClient(servers[0].url, token);
  const [here, there] = await Promise.all(servers.map(({ url }) => connectSocket(url, token)));
  onTestFinished(() => [here, there].forEach(({ socket }) => socket.close()));

  const [song] = (await ana.call(songCalls.search, { query: { q: 'noche de paz' } })).items;
  const setlist = setlistOf((await ana.call(accountCalls.read)).id);
  const item = itemOf(setlist.id, song);
  const { setlistId } = item;
  await pushRecords(ana, setlistEntity, [setlist]);
  await pushRecords(ana, setlistItemEntity, [item]);
  const invitation = await invitationTo(setlistId, ana);
  await there.send(stageEvents.join, { token: invitation });
  const move = { setlistId, seq: 1, itemId: item.id, itemIndex: 0, sectionIndex: 1, chordIndex: 0 };
  const [state] = await Promise.all([
    there.next(stageEvents.state),
    here.send(stageEvents.update, move),
  ]);
  expect(state).toMatchObject(move);

  const cast = await startCast(ana);
  const screen = await joinAsScreen(servers[1].url, cast.code);
  const [slide] = await Promise.all([
    screen.next(),
    cast.push({ deck: deckSaying('Bienvenidos') }),
  ]);
  expect(slide.text).toBe('Bienvenidos');

  const { code } = await here.send(triviaEvents.create, { difficulty: 'easy' });
  await there.send(triviaEvents.join, { code });
  const [room] = await Promise.all([
    there.next(triviaEvents.question),
    here.send(triviaEvents.start, { code, difficulty: 'easy' }),
  ]);
  expect(room).toMatchObject({ code, questionIndex: 0 });

  const email = 'nadie@example.test';
  await expect(ana.call(authCalls.sendCode, { body: { email } })).rejects.toThrow('mail-failed');
  expect(await Promise.all(servers.map(({ stop }) => stop()))).toEqual([0, 0]);
  const log = servers.map(({ output }) => output()).join();
  expect(log).toContain('No such mailbox');
  for (const secret of [token, invitation, cast.code, screen.token, code, email]) {
    expect(log).not.toContain(secret);
  }
});

test('a backup restores accounts, sessions, songs and media', async () => {
  const [lost, fresh] = [await newSettings(), await newSettings()];
  const before = await start(lost);
  const token = await signIn(before.url);
  const photo = await uploadFile(createClient(before.url, token), await samplePhoto());
  async function holdings({ url }) {
    const { call, http } = createClient(url, token);
    const { status, data } = await http.get(photo.url, { responseType: 'arraybuffer' });
    expect(status).toBe(200);
    const query = { mode: 'lyrics', q: 'todo duerme en derredor' };
    return [await call(accountCalls.read), await call(songCalls.search, { query }), data];
  }
  const held = await holdings(before);

  const dump = join(cwd, 'salterio.dump');
  execFileSync('pg_dump', ['--format=custom', '--file', dump, lost.DATABASE_URL]);
  await cp(lost.MEDIA_DIR, fresh.MEDIA_DIR, { recursive: true });
  await before.stop();
  execFileSync('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    '--dbname',
    fresh.DATABASE_URL,
    dump,
  ]);

  expect(await holdings(await start(fresh))).toEqual(held);
});
