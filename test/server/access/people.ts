import type { RouteTable, Scene } from '../../support/access';
import { follow, restrict, uploadPhoto } from '../../support/community';
import { insertChurch } from '../../support/people';

const aboutStranger =
  (body: object, params = {}) =>
  async ({ server }: Scene) => ({
    params: { id: (await server.signUp()).user.id, ...params },
    body,
  });

const aboutChurch = async ({ server }: Scene) => ({
  params: { id: (await insertChurch(server.db)).id },
  body: { followed: true },
});

export const routes: RouteTable = {
  'GET /people': { other: 200, arrange: ({ owner }) => ({ query: { q: owner.user.displayName } }) },
  'GET /people/:id': {
    other: 200,
    arrange: ({ owner }) => ({ params: { id: owner.user.id }, secret: owner.user.inviteCode }),
  },
  'GET /people/:id/connections/:kind': {
    other: 200,
    async arrange({ owner, other }) {
      await follow(owner, other);
      return { params: { id: other.user.id, kind: 'followers' } };
    },
  },
  'PUT /people/:id/follow': { other: 200, arrange: aboutStranger({ followed: true }) },
  'PUT /people/:id/restrictions/:kind': {
    other: 200,
    arrange: aboutStranger({ active: true }, { kind: 'block' }),
  },
  'GET /me/restrictions': {
    other: 200,
    async arrange({ server, owner }) {
      const muted = await server.signUp();
      await restrict(owner, 'mute', muted);
      return { secret: muted.user.id };
    },
  },
  'PUT /me/avatar': {
    other: 400,
    arrange: async ({ owner }) => ({ body: { mediaId: (await uploadPhoto(owner)).id } }),
  },
  'GET /churches/:id': {
    other: 200,
    async arrange({ server }) {
      const { id, joinCode } = await insertChurch(server.db);
      return { params: { id }, secret: joinCode };
    },
  },
  'PUT /churches/:id/follow': { other: 200, arrange: aboutChurch },
};
