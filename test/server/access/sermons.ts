import { outlineEntity } from '@salterio/core/contracts/sermons';
import { randomUUID } from 'node:crypto';

import type { RouteTable } from '../../support/access';
import { openDevice } from '../../support/sync';

export const routes: RouteTable = {
  // This server has no model, which only a signed-in caller gets to learn.
  'POST /ai/outline': {
    other: 503,
    owner: 503,
    async arrange({ owner }) {
      const outline = { id: randomUUID(), title: 'Solo mío', passage: 'Juan 3:16', points: [] };
      const device = await openDevice(owner);
      await device.save(outlineEntity, [outline]);
      await device.sync();
      return { body: { passage: outline.passage }, secret: outline.title };
    },
  },
};
