import { randomUUID } from 'node:crypto';

import type { RouteTable, Scene } from '../../support/access';
import { comment, publish, uploadPhoto } from '../../support/community';

async function ownPost({ owner }: Scene) {
  const { id } = await publish(owner, { imageId: (await uploadPhoto(owner)).id });
  return { params: { id } };
}

const withBody = (body: unknown) => async (scene: Scene) => ({ ...(await ownPost(scene)), body });

export const routes: RouteTable = {
  'GET /feed': {
    other: 200,
    arrange: async ({ owner }) => ({ secret: (await publish(owner)).id }),
  },
  'GET /people/:id/posts': {
    other: 200,
    arrange: async ({ owner }) => ({ params: { id: (await publish(owner)).authorId } }),
  },
  'GET /churches/:id/posts': { other: 200, arrange: () => ({ params: { id: randomUUID() } }) },
  'POST /posts': {
    other: 200,
    arrange: () => ({ body: () => ({ id: randomUUID(), type: 'prayer', text: 'Por la lluvia' }) }),
  },
  'GET /posts/:id': { other: 200, arrange: ownPost },
  'DELETE /posts/:id': { other: 404, arrange: ownPost },
  'PUT /posts/:id/reaction': { other: 200, arrange: withBody({ kind: 'amen' }) },
  'GET /posts/:id/comments': {
    other: 200,
    arrange: async ({ owner }) => ({
      params: { id: (await comment(owner, await publish(owner))).postId },
    }),
  },
  'POST /posts/:id/comments': {
    other: 200,
    arrange: withBody(() => ({ id: randomUUID(), text: 'Amén' })),
  },
  'DELETE /comments/:id': {
    other: 404,
    arrange: async ({ server, owner }) => ({
      params: { id: (await comment(owner, await publish(await server.signUp()))).id },
    }),
  },
};
