import { notify } from '@salterio/server/features/notifications/notify';
import { randomUUID } from 'node:crypto';

import type { RouteTable, Scene } from '../../support/access';

async function arrange({ server, owner }: Scene) {
  const id = randomUUID();
  await notify(server.context, { id, userId: owner.user.id, kind: 'badge', refId: 'seed' });
  return { body: { throughId: id }, secret: id };
}

export const routes: RouteTable = {
  'GET /notifications': { other: 200, arrange },
  'GET /notifications/unread': { other: 200, arrange },
  'POST /notifications/read': { other: 200, arrange },
};
