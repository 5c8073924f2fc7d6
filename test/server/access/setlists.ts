import type { RouteTable, Scene } from '../../support/access';
import { createSetlist, joinSetlist } from '../../support/setlists';

async function band({ server, owner }: Scene) {
  const { setlistId } = await createSetlist(server, owner);
  const mate = await server.signUp();
  await joinSetlist(setlistId, owner, mate);
  const userId = mate.user.id;
  return { params: { id: setlistId, userId }, body: { userId }, secret: userId };
}

export const routes: RouteTable = {
  'GET /bandmates': { other: 200, arrange: band },
  'POST /setlists/:id/tokens': { other: 404, arrange: band },
  'DELETE /setlists/:id/tokens': { other: 404, arrange: band },
  'POST /setlists/:id/members': { other: 404, arrange: band },
  'DELETE /setlists/:id/members/:userId': { other: 404, arrange: band },
  'PUT /setlists/:id/leader': { other: 404, arrange: band },
};

export const lastingTables = { songs: 'The catalog belongs to no user' };
