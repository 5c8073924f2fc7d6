import { createTransport } from 'nodemailer';

import type { Config } from '../../config';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { send: (mail: Mail) => Promise<void> };

export function createSmtpMailer(config: Config): Mailer {
  const from = config.MAIL_FROM ?? `Salterio <no-reply@${new URL(config.PUBLIC_URL).hostname}>`;
  const transport = createTransport(config.SMTP_URL, { from });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}
