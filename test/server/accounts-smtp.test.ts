import { authCalls } from '@salterio/core/contracts/accounts';
import { createSmtpMailer } from '@salterio/server/features/accounts/mailer';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/server';
import { startSmtpServer } from '../support/smtp';

const smtp = await startSmtpServer();
const mailer = createSmtpMailer({
  SMTP_URL: smtp.url,
  PUBLIC_URL: 'https://salterio.example.test',
});
const server = await startTestServer({ services: { mailer }, env: { LOG_LEVEL: 'silent' } });
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

test('a code that travels by SMTP signs its reader in', async () => {
  const email = 'ana@example.test';
  await server.anonymous.call(authCalls.sendCode, { body: { email } });
  expect(smtp.received).toMatchObject([
    { user: 'salterio', from: 'no-reply@salterio.example.test', to: [email] },
  ]);

  const code = smtp.lastCode();
  const { account } = await server.anonymous.call(authCalls.verify, { body: { email, code } });
  expect(account.authSubject).toBe(email);
});

test('a mail that the SMTP server refuses is reported as not sent', async () => {
  await expect(
    server.anonymous.call(authCalls.sendCode, { body: { email: 'nadie@example.test' } }),
  ).rejects.toMatchObject({ status: 503, code: 'mail-failed' });
});
