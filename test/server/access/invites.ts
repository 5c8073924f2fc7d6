import { inviteCalls } from '@salterio/core/contracts/invites';

import type { RouteTable, Scene } from '../../support/access';

async function arrange({ server, owner }: Scene) {
  const invitee = await server.signUp();
  await invitee.call(inviteCalls.accept, { body: { code: owner.user.inviteCode } });
  return { secret: invitee.user.id };
}

export const routes: RouteTable = {
  'GET /invites': { other: 200, arrange },
  'GET /invites/progress': { other: 200, arrange },
  'POST /invites/accept': {
    other: 200,
    arrange: async ({ server }) => ({ body: { code: (await server.signUp()).user.inviteCode } }),
  },
};
