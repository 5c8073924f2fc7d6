import { churchCalls } from '@salterio/core/contracts/churches';

import type { RouteTable } from '../../support/access';
import { insertChurch } from '../../support/people';

export const routes: RouteTable = {
  'PUT /me/church': {
    other: 200,
    async arrange({ server }) {
      const { joinCode } = await insertChurch(server.db);
      return { body: { code: joinCode }, secret: joinCode };
    },
  },
  'DELETE /me/church': {
    other: 200,
    async arrange({ server, owner }) {
      const { id, joinCode } = await insertChurch(server.db);
      await owner.call(churchCalls.join, { body: { code: joinCode } });
      return { secret: id };
    },
  },
};

export const lastingTables = { churches: 'The operator creates them' };
