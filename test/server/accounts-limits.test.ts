import { CODE_FAILURE_RATES, CODE_SEND_RATES } from '@salterio/core/rules/accounts';
import { createSignInLimit } from '@salterio/server/features/accounts/sign-in-limit';
import { networkOf } from '@salterio/server/features/limits/network';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/server';
import { anotherCode, newEmail, signInFrom } from '../support/sign-in';

const server = await startTestServer();
afterAll(() => server.stop());

const times = (length, act) => Promise.all(Array.from({ length }, (_, index) => act(index)));
const countOf = (status, answers) => answers.filter((answer) => answer === status).length;
const phoneAt = (ip) => signInFrom(server, ip, randomUUID());

test('a stranger who uses up every try cannot keep a leader out', async () => {
  const email = newEmail();
  const [stranger, leader] = [phoneAt('192.0.2.1'), phoneAt('192.0.2.2')];
  expect(countOf(200, await times(40, () => stranger.send(email)))).toBe(6);
  const guess = anotherCode(server.mailer.lastCode(email));
  expect(countOf(401, await times(80, () => stranger.verify(email, guess)))).toBe(15);

  expect(await leader.verify(email, await leader.askCode(email))).toBe(200);
});

test("a stranger on the same Wi-Fi can neither spend nor replace a leader's code", async () => {
  const email = newEmail();
  const [stranger, leader] = [signInFrom(server, '192.0.2.3'), phoneAt('192.0.2.3')];
  const code = await leader.askCode(email);
  expect(await times(6, () => stranger.verify(email, code))).toEqual(Array(6).fill(401));
  await stranger.askCode(email);

  expect(await leader.verify(email, code)).toBe(200);
});

test('a code survives a move from Wi-Fi to mobile data', async () => {
  const [email, attemptId] = [newEmail(), randomUUID()];
  const code = await signInFrom(server, '192.0.2.4', attemptId).askCode(email);
  expect(await signInFrom(server, '2001:db8::4', attemptId).verify(email, code)).toBe(200);
});

test('150 people behind one address sign in together, each after a typo', async () => {
  const answers = await times(30, async () => {
    const statuses = [];
    for (let person = 0; person < 5; person++) {
      const [email, phone] = [newEmail(), phoneAt('192.0.2.5')];
      const code = await phone.askCode(email);
      await phone.verify(email, anotherCode(code));
      statuses.push(await phone.verify(email, code));
    }
    return statuses;
  });
  expect(countOf(200, answers.flat())).toBe(150);
});

test('many networks together get 20 mails and 50 guesses at one address', async () => {
  const email = newEmail();
  const from = (index) => phoneAt(`198.51.100.${index}`);
  expect(countOf(200, await times(30, (index) => from(index).send(email)))).toBe(20);
  expect(countOf(401, await times(70, (index) => from(index).verify(email, '000000')))).toBe(50);
});

test('a refusal says how long to wait', async () => {
  const email = newEmail();
  const answers = await times(7, () => server.anonymous.http.post('/auth/code', { email }));
  const { data, headers } = answers.find(({ status }) => status === 429);
  expect(data.code).toBe('rate-limited');
  expect(Number(headers['retry-after'])).toBeGreaterThan(3000);
});

test('one network cannot use up the overall limit, which holds for all together', async () => {
  const rate = (points) => ({ points, seconds: 3600 });
  const limit = createSignInLimit(server.context, 'small', {
    emailFromNetwork: rate(1),
    network: rate(3),
    email: rate(3),
    overall: rate(7),
  });
  async function allowedFrom(ip) {
    const take = () => limit.take({ email: newEmail(), ip }).catch(({ status }) => status);
    return 10 - countOf(429, await times(10, take));
  }
  expect(await allowedFrom('203.0.113.1')).toBe(3);
  expect(await allowedFrom('203.0.113.2')).toBe(3);
  expect(await allowedFrom('203.0.113.3')).toBe(1);
});

test.each([CODE_SEND_RATES, CODE_FAILURE_RATES])(
  "two windows of one network's share stay under the shared limits (%#)",
  ({ emailFromNetwork, network, email, overall }) => {
    expect([emailFromNetwork.seconds, network.seconds]).toEqual([email.seconds, overall.seconds]);
    expect(2 * emailFromNetwork.points).toBeLessThan(email.points);
    expect(2 * network.points).toBeLessThan(overall.points);
  },
);

test("one customer's addresses count as one network", () => {
  expect(networkOf('2001:db8:0:1200::1')).toBe(networkOf('2001:db8:0:12ff:a:b:c:d'));
  expect(networkOf('2001:db8:0:1200::1')).not.toBe(networkOf('2001:db8:0:1300::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe(networkOf('192.0.2.1'));
  expect(networkOf('::ffff:192.0.2.1')).not.toBe(networkOf('::ffff:192.0.2.2'));
});
