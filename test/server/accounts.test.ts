import { accountCalls, accountChangedEvent, authCalls } from '@salterio/core/contracts/accounts';
import { DAY_MS } from '@salterio/core/time';
import { sweepAccountsJob } from '@salterio/server/features/accounts/jobs';
import { openSession } from '@salterio/server/features/accounts/sessions';
import { sessions, users } from '@salterio/server/features/accounts/tables';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import { startTestServer } from '../support/server';
import { signInFrom } from '../support/sign-in';

const SOON = { timeout: 30_000 };

const hooks = { closeAccount: vi.fn(), eraseAccount: vi.fn() };
const server = await startTestServer({ extraFeatures: [hooks], env: { LOG_LEVEL: 'silent' } });
afterEach(() => {
  server.clock.reset();
  vi.resetAllMocks();
});
afterAll(() => server.stop());

async function secondDevice({ user }) {
  const device = { deviceName: 'Tableta', lastUsedAt: new Date() };
  return server.clientFor(await openSession(server.db, user.id, device));
}
const expectSignedOut = (client) =>
  expect(client.call(accountCalls.read)).rejects.toMatchObject({ status: 401 });
const rowsOf = ({ user }) => server.db.$count(users, eq(users.id, user.id));

describe('profile', () => {
  test('a change is stored, and reaches the other devices', async () => {
    const phone = await server.signUp({ displayName: '' });
    const heard = (await (await secondDevice(phone)).connect()).next(accountChangedEvent);
    const account = await phone.call(accountCalls.update, {
      body: { displayName: '  João \n\u202eSilva ', language: 'pt', instrument: 'bass' },
    });
    expect(account).toMatchObject({
      displayName: 'João Silva',
      language: 'pt',
      instrument: 'bass',
    });
    expect(await heard).toEqual(account);
    expect(await phone.call(accountCalls.read)).toEqual(account);
  });

  test.each([
    { displayName: 'Ana', plan: 'pro' },
    { displayName: 'Ana', role: 'moderator' },
    { displayName: 'Ana', churchId: randomUUID() },
    { displayName: 'Ana', suspended: false },
    { displayName: ' \u200b ' },
    { displayName: 'a'.repeat(61) },
    { displayName: 'Ana\0' },
    { language: 'en' },
    {},
  ])('refuses a change that is not a valid profile (%#)', async (body) => {
    const { call } = await server.signUp();
    const before = await call(accountCalls.read);
    await expect(call(accountCalls.update, { body })).rejects.toMatchObject({ status: 400 });
    expect(await call(accountCalls.read)).toEqual(before);
  });
});

describe('sessions', () => {
  test('revoking one ends it and drops its socket, also on another server', async () => {
    const phone = await server.signUp();
    const tablet = await secondDevice(phone);
    const sibling = await server.startSibling();
    const [kept, lost] = [await phone.connect(), await tablet.connect(sibling.url)];

    const { items } = await phone.call(accountCalls.sessions);
    expect(items).toMatchObject([{ current: true }, { current: false, deviceName: 'Tableta' }]);
    await phone.call(accountCalls.revokeSession, { params: { id: items[1].id } });

    await expectSignedOut(tablet);
    await expect.poll(() => lost.socket.connected, SOON).toBe(false);
    expect(kept.socket.connected).toBe(true);
    await sibling.stop();
  });

  test('signing out leaves the other devices signed in', async () => {
    const phone = await server.signUp();
    const tablet = await secondDevice(phone);
    await phone.call(authCalls.signOut);
    await expectSignedOut(phone);
    expect((await tablet.call(accountCalls.sessions)).items).toHaveLength(1);
  });

  test('a session ends after a year without use, and not while it is used', async () => {
    const phone = await server.signUp();
    const forgotten = await secondDevice(phone);
    server.clock.advance(200 * DAY_MS);
    await phone.call(accountCalls.read);
    server.clock.advance(200 * DAY_MS);
    await expectSignedOut(forgotten);

    await sweepAccountsJob.run(server.context);
    expect((await phone.call(accountCalls.sessions)).items).toMatchObject([{ current: true }]);
  });
});

describe('deletion', () => {
  test('ends every session and socket at once, then erases the account', async () => {
    const phone = await server.signUp();
    const tablet = await secondDevice(phone);
    const { socket } = await tablet.connect();
    await phone.call(accountCalls.remove);

    expect(hooks.closeAccount.mock.calls.map(([, userId]) => userId)).toEqual([phone.user.id]);
    expect(await server.db.$count(sessions, eq(sessions.userId, phone.user.id))).toBe(0);
    await expectSignedOut(tablet);
    await expect.poll(() => socket.connected, SOON).toBe(false);
    await expect.poll(() => rowsOf(phone), SOON).toBe(0);
  });

  test('changes nothing when a feature cannot close its part', async () => {
    const { user, call } = await server.signUp();
    hooks.closeAccount.mockRejectedValue(new Error('Cannot close'));
    await expect(call(accountCalls.remove)).rejects.toMatchObject({ status: 500 });
    expect(await call(accountCalls.read)).toMatchObject({ authSubject: user.authSubject });
  });

  test('retries a failed erasure, while the address starts a new account', async () => {
    const leaver = await server.signUp({ plan: 'pro' });
    const email = leaver.user.authSubject;
    hooks.eraseAccount.mockRejectedValue(new Error('The disk is away'));
    await leaver.call(accountCalls.remove);
    await expect.poll(() => hooks.eraseAccount, SOON).toHaveBeenCalled();

    const code = await signInFrom(server, '192.0.2.1').askCode(email);
    const fresh = await server.anonymous.call(authCalls.verify, { body: { email, code } });
    expect(fresh.account).toMatchObject({ displayName: '', plan: 'free' });
    expect(await rowsOf(leaver)).toBe(1);

    hooks.eraseAccount.mockReset();
    await expect.poll(() => rowsOf(leaver), SOON).toBe(0);
    expect(await server.clientFor(fresh.token).call(accountCalls.read)).toEqual(fresh.account);
  });

  test('the daily sweep takes up an erasure that the queue gave up', async () => {
    const leaver = await server.signUp({ deletedAt: new Date() });
    await expectSignedOut(leaver);
    await sweepAccountsJob.run(server.context);
    await expect.poll(() => rowsOf(leaver), SOON).toBe(0);
  });
});
