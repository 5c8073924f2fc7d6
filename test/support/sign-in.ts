import { randomUUID } from 'node:crypto';

import type { TestServer } from './server';

export const newEmail = () => `${randomUUID()}@example.test`;

export const anotherCode = (code: string) => (code === '000000' ? '000001' : '000000');

/** The sign-in calls, as a trusted proxy would pass them on from `ip`. They return the status. */
export function signInFrom(server: TestServer, ip: string, attemptId?: string) {
  async function post(path: string, body: object) {
    const headers = { 'x-forwarded-for': ip };
    return (await server.anonymous.http.post(path, { ...body, attemptId }, { headers })).status;
  }
  const send = (email: string) => post('/auth/code', { email });

  return {
    send,
    verify: (email: string, code: string) => post('/auth/verify', { email, code }),
    async askCode(email: string) {
      const status = await send(email);
      if (status !== 200) throw new Error(`Asking for a code got ${status}`);
      return server.mailer.lastCode(email);
    },
  };
}
