import { randomUUID } from 'node:crypto';

import type { RouteTable } from '../../support/access';
import { publishStory, uploadPhoto } from '../../support/community';

export const routes: RouteTable = {
  'GET /stories': {
    other: 200,
    arrange: async ({ owner }) => ({ secret: (await publishStory(owner)).id }),
  },
  'POST /stories': {
    other: 400,
    arrange: async ({ owner }) => ({
      body: { id: randomUUID(), mediaId: (await uploadPhoto(owner)).id },
    }),
  },
  'DELETE /stories/:id': {
    other: 404,
    arrange: async ({ owner }) => ({ params: { id: (await publishStory(owner)).id } }),
  },
};
