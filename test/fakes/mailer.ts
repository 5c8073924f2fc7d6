import type { Mail } from '@salterio/server/features/accounts/mailer';

/** Keeps mail instead of sending it. */
export function createOutbox() {
  const sent: Mail[] = [];
  return {
    sent,
    send: async (mail: Mail) => void sent.push(mail),
    lastCode: (to: string) => sent.findLast((mail) => mail.to === to)!.text.match(/\d{6}/)![0],
  };
}
