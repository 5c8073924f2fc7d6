import { authCalls } from '@salterio/core/contracts/accounts';
import { createSmtpMailer } from '@salterio/server/features/accounts/mailer';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/server';

const received = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith('nadie@') ? new Error('No such mailbox') : undefined),
  async onData(stream, { envelope, user }, done) {
    const to = envelope.rcptTo.map(({ address }) => address);
    received.push({ user, from: envelope.mailFrom.address, to, message: await text(stream) });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');

const mailer = createSmtpMailer({
  SMTP_URL: `smtp://salterio:p%40ss@127.0.0.1:${smtp.server.address().port}`,
  PUBLIC_URL: 'https://salterio.example.test',
});
const server = await startTestServer({ services: { mailer }, env: { LOG_LEVEL: 'silent' } });
afterAll(async () => {
  await server.stop();
  await new Promise((resolve) => smtp.close(resolve));
});

test('a code that travels by SMTP signs its reader in', async () => {
  const email = 'ana@example.test';
  await server.anonymous.call(authCalls.sendCode, { body: { email } });
  expect(received).toMatchObject([
    { user: 'salterio', from: 'no-reply@salterio.example.test', to: [email] },
  ]);

  const [code] = received[0].message.match(/^\d{6}$/m);
  const { account } = await server.anonymous.call(authCalls.verify, { body: { email, code } });
  expect(account.authSubject).toBe(email);
});

test('a mail that the SMTP server refuses is reported as not sent', async () => {
  await expect(
    server.anonymous.call(authCalls.sendCode, { body: { email: 'nadie@example.test' } }),
  ).rejects.toMatchObject({ status: 503, code: 'mail-failed' });
});
