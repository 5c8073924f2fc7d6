import { storeSongs } from '@salterio/server/features/songs/store';

import { OPEN_TO_ALL, type RouteTable } from '../../support/access';
import { catalogSong } from '../../support/library';

async function privateSong({ server, owner }) {
  const song = catalogSong('Borrador privado', { ownerId: owner.user.id });
  await storeSongs(server.db, [song]);
  return { params: { id: song.id }, query: { q: 'borrador' }, secret: song.title };
}

export const routes: RouteTable = {
  'GET /songs': { ...OPEN_TO_ALL, arrange: privateSong },
  'GET /songs/:id': { signedOut: 404, other: 404, arrange: privateSong },
  'GET /shelves/:id': { ...OPEN_TO_ALL, arrange: () => ({ params: { id: 'worship' } }) },
};

export const lastingTables = { song_words: "The public catalog's words; no private song adds any" };
