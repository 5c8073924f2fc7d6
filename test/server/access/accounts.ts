import { accountCalls, authCalls } from '@salterio/core/contracts/accounts';

import { OPEN_TO_ALL, type RouteTable } from '../../support/access';

const sessionIdOf = async (owner) => (await owner.call(accountCalls.sessions)).items[0].id;

export const routes: RouteTable = {
  'POST /auth/code': {
    ...OPEN_TO_ALL,
    arrange: ({ owner }) => ({ body: { email: owner.user.authSubject } }),
  },
  'POST /auth/verify': {
    ...OPEN_TO_ALL,
    arrange: ({ server }) => ({
      async body() {
        const email = 'nueva@example.test';
        await server.anonymous.call(authCalls.sendCode, { body: { email } });
        return { email, code: server.mailer.lastCode(email) };
      },
    }),
  },
  'DELETE /auth/session': { other: 200 },
  'GET /me': { other: 200, arrange: ({ owner }) => ({ secret: owner.user.id }) },
  'PATCH /me': { other: 200, arrange: () => ({ body: { instrument: 'piano' } }) },
  'DELETE /me': { other: 200 },
  'GET /me/sessions': {
    other: 200,
    arrange: async ({ owner }) => ({ secret: await sessionIdOf(owner) }),
  },
  'DELETE /me/sessions/:id': {
    other: 404,
    arrange: async ({ owner }) => ({ params: { id: await sessionIdOf(owner) } }),
  },
};

export const lastingTables = {
  sign_in_codes: 'Keyed hashes that exist before any account does, swept once expired',
};
