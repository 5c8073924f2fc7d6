import { OPEN_TO_ALL, type RouteTable, type Scene } from '../../support/access';
import { deckSaying, joinAsScreen, startCast } from '../../support/cast';

async function ownSession({ owner }: Scene) {
  const { code, push } = await startCast(owner);
  await push({ deck: deckSaying('Bienvenidos') });
  return { params: { code }, body: { blackout: true }, secret: code };
}

export const routes: RouteTable = {
  'GET /cast': OPEN_TO_ALL,
  'GET /cast/': OPEN_TO_ALL,
  'GET /cast/screen.css': OPEN_TO_ALL,
  'GET /cast/screen.js': OPEN_TO_ALL,
  'GET /cast/sessions': { arrange: ownSession, other: 200 },
  'POST /cast/sessions': { arrange: ownSession, other: 200 },
  'PATCH /cast/sessions/:code': { arrange: ownSession, other: 404 },
  'DELETE /cast/sessions/:code': { arrange: ownSession, other: 404 },
  'POST /cast/join': {
    ...OPEN_TO_ALL,
    arrange: async (scene) => ({
      body: (await ownSession(scene)).params,
      secret: scene.owner.user.id,
    }),
  },
  'POST /cast/watch': {
    ...OPEN_TO_ALL,
    altersOwner: true,
    async arrange(scene) {
      const { params } = await ownSession(scene);
      const { token } = await joinAsScreen(scene.server.url, params.code);
      return { body: { token }, secret: scene.owner.user.id };
    },
  },
};
