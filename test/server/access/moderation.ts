import type { RouteTable, Scene } from '../../support/access';
import { decide, notificationsOf, publish, report, targetOf } from '../../support/community';

const MODERATOR = { role: 'moderator' } as const;

const strangersPost = async ({ server }: Scene) =>
  targetOf('post', await publish(await server.signUp()));

export const routes: RouteTable = {
  'POST /reports': {
    other: 200,
    arrange: async (scene) => ({ body: { ...(await strangersPost(scene)), reason: 'spam' } }),
  },
  'GET /moderation/queue': { other: 403, ownerIs: MODERATOR },
  'POST /moderation/decisions': {
    other: 403,
    ownerIs: MODERATOR,
    async arrange(scene) {
      const target = await strangersPost(scene);
      await report(scene.other, target);
      return { body: { ...target, action: 'dismiss' } };
    },
  },
  'GET /decisions/:id': {
    other: 404,
    async arrange({ server, owner }) {
      const moderator = await server.signUp(MODERATOR);
      const target = targetOf('post', await publish(owner));
      await report(moderator, target);
      await decide(moderator, 'hide', target);
      return { params: { id: (await notificationsOf(owner))[0].refId } };
    },
  },
  'GET /me/suspension': { other: 200 },
};
