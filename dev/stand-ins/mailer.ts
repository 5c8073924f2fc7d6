import type { Mailer } from '@salterio/server/features/accounts/mailer';

export const printingMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
  },
};
