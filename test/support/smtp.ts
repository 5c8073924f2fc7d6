import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that asks for a password, and has no mailbox called "nadie". */
export async function startSmtpServer() {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('nadie@') ? new Error(`<${address}>: No such mailbox`) : undefined),
    async onData(stream, { envelope, user }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({ user, from: envelope.mailFrom.address, to, message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://salterio:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    received,
    lastCode: () => received.at(-1).message.match(/^\d{6}$/m)[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
