import { accountCalls, authCalls } from '@salterio/core/contracts/accounts';
import { MINUTE_MS } from '@salterio/core/time';
import { sweepExpiredCodes } from '@salterio/server/features/accounts/codes';
import { signInCodes } from '@salterio/server/features/accounts/tables';
import { createHash } from 'node:crypto';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { startTestServer } from '../support/server';
import { anotherCode, newEmail, signInFrom } from '../support/sign-in';
import { storedRows } from '../support/stored-rows';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const { send, verify, askCode } = signInFrom(server, '192.0.2.1');

async function signIn(email, language = undefined) {
  await server.anonymous.call(authCalls.sendCode, { body: { email, language } });
  const code = server.mailer.lastCode(email.trim().toLowerCase());
  return server.anonymous.call(authCalls.verify, { body: { email, code } });
}

test('the first sign-in creates a free account without a profile', async () => {
  const email = newEmail();
  const { token, account } = await signIn(email, 'pt');
  expect(server.mailer.sent.at(-1).subject).toMatch(/^\d{6} é o seu código do Salterio$/);
  expect(account).toMatchObject({
    authSubject: email,
    displayName: '',
    language: 'pt',
    plan: 'free',
    role: 'user',
    churchId: null,
  });
  expect(await server.clientFor(token).call(accountCalls.read)).toEqual(account);
});

test('an address reaches the same account however it is typed', async () => {
  const email = newEmail();
  const first = await signIn(email, 'pt');
  const second = await signIn(` ${email.toUpperCase()} `);
  expect(second.account).toEqual(first.account);
  expect(second.token).not.toBe(first.token);
});

test.each([
  '',
  'ana',
  'ana@example',
  'ana@example.test, eva@example.test',
  'Ana <ana@example.test>',
  'ana@example.test\r\nBcc: eva@example.test',
  `${'a'.repeat(100_000)}@example.test`,
])('sends nothing to what is not one address (%#)', async (email) => {
  const before = server.mailer.sent.length;
  expect(await send(email)).toBe(400);
  expect(server.mailer.sent).toHaveLength(before);
});

test('the database holds no code, no token and no address that never signed in', async () => {
  const { token } = await signIn(newEmail());
  const email = newEmail();
  const code = await askCode(email);
  const plainHash = createHash('sha256').update(code).digest('base64url');
  expect(await storedRows(server, [token, email, plainHash])).toEqual([]);
  expect(JSON.stringify(await server.db.select().from(signInCodes))).not.toContain(code);
});

test('a code works once, also when sent ten times at once', async () => {
  const email = newEmail();
  const code = await askCode(email);
  const answers = await Promise.all(Array.from({ length: 10 }, () => verify(email, code)));
  expect(answers.sort()).toEqual([200, ...Array(9).fill(401)]);
});

test("a code opens only its own address's account", async () => {
  const [mine, theirs] = [newEmail(), newEmail()];
  expect(await verify(theirs, await askCode(mine))).toBe(401);
});

test.each([
  [9, 200],
  [10, 401],
])('after %i minutes a code gets %i', async (minutes, status) => {
  const email = newEmail();
  const code = await askCode(email);
  server.clock.advance(minutes * MINUTE_MS);
  expect(await verify(email, code)).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i simultaneous wrong tries the right code gets %i', async (tries, status) => {
  const email = newEmail();
  const code = await askCode(email);
  await Promise.all(Array.from({ length: tries }, () => verify(email, anotherCode(code))));
  expect(await verify(email, code)).toBe(status);
});

test('a new code starts with five tries of its own', async () => {
  const email = newEmail();
  const dead = await askCode(email);
  await Promise.all(Array.from({ length: 5 }, () => verify(email, anotherCode(dead))));
  expect(await verify(email, await askCode(email))).toBe(200);
});

test('while mail fails, the earlier code works and no send is used up', async () => {
  const email = newEmail();
  const code = await askCode(email);
  const outage = vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('SMTP is down'));
  for (let tries = 0; tries < 10; tries++) expect(await send(email)).toBe(503);
  outage.mockRestore();
  expect(await verify(email, code)).toBe(200);
  expect(await send(email)).toBe(200);
});

test('the sweep removes expired codes and no others', async () => {
  await askCode(newEmail());
  server.clock.advance(11 * MINUTE_MS);
  await askCode(newEmail());
  await sweepExpiredCodes(server.context);
  expect(await server.db.$count(signInCodes)).toBe(1);
});
