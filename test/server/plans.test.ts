import { accountCalls, authCalls } from '@salterio/core/contracts/accounts';
import { afterAll, expect, test } from 'vitest';

import { createTestLogins } from '../../dev/test-logins';
import { flipPlanCall } from '../fakes/billing-call';
import { fakeBillingFeature } from '../fakes/billing-feature';
import { startTestServer } from '../support/server';

const production = await startTestServer();
const development = await startTestServer({ extraFeatures: [fakeBillingFeature] });
afterAll(() => Promise.all([production.stop(), development.stop()]));

async function accountAt(server, email) {
  await server.anonymous.call(authCalls.sendCode, { body: { email } });
  const code = server.mailer.lastCode(email);
  return (await server.anonymous.call(authCalls.verify, { body: { email, code } })).account;
}

test('the fake store flips the plan only on a server that was handed it', async () => {
  const body = { plan: 'pro' };
  const tester = await development.signUp();
  await tester.call(flipPlanCall, { body });
  expect(await tester.call(accountCalls.read)).toMatchObject(body);

  const customer = await production.signUp();
  await expect(customer.call(flipPlanCall, { body })).rejects.toMatchObject({ status: 404 });
});

test.each([
  ['free@salterio.test', 'free', 'user'],
  ['pro@salterio.test', 'pro', 'user'],
  ['moderator@salterio.test', 'free', 'moderator'],
])('%s is a test login in development alone', async (email, plan, role) => {
  await createTestLogins(development.db);
  expect(await accountAt(development, email)).toMatchObject({
    plan,
    role,
    displayName: expect.stringMatching(/^Prueba/),
  });
  expect(await accountAt(production, email)).toMatchObject({
    plan: 'free',
    role: 'user',
    displayName: '',
  });
});
