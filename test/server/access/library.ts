import { ownSongEntity, favoriteEntity } from '@salterio/core/contracts/library';
import { users } from '@salterio/server/features/accounts/tables';
import { eq } from 'drizzle-orm';

import type { RouteTable, Scene } from '../../support/access';
import { favoriteOf, ownSong } from '../../support/library';
import { insertChurch } from '../../support/people';
import { openDevice } from '../../support/sync';

async function privateSong({ owner }: Scene) {
  const song = ownSong('Solo para el ensayo');
  const device = await openDevice(owner);
  await device.save(ownSongEntity, [song]);
  await device.save(favoriteEntity, [favoriteOf({ ...song, ownerId: owner.user.id })]);
  await device.sync();
  return song;
}

const askingForIt = async (scene: Scene) => {
  const { id } = await privateSong(scene);
  return { body: { ids: [id] }, secret: id };
};

export const routes: RouteTable = {
  'GET /library/church-songs': {
    other: 200,
    async arrange({ server, owner, other }) {
      const [church, otherChurch] = [await insertChurch(server.db), await insertChurch(server.db)];
      await server.db.update(users).set({ churchId: church.id }).where(eq(users.id, owner.user.id));
      await server.db
        .update(users)
        .set({ churchId: otherChurch.id })
        .where(eq(users.id, other.user.id));
      const song = ownSong('Solo para nuestra iglesia', { churchId: church.id });
      const device = await openDevice(owner);
      await device.save(ownSongEntity, [song]);
      await device.sync();
      return { secret: song.title };
    },
  },
  'POST /library/versions': { other: 200, arrange: askingForIt },
  'POST /library/songs': { other: 200, arrange: askingForIt },
  'POST /sync': {
    other: 200,
    async arrange(scene) {
      const song = await privateSong(scene);
      const change = { entity: 'ownSong', recordId: song.id, changedAt: 0, seenAt: 0 };
      const changes = [
        {
          ...change,
          id: crypto.randomUUID(),
          op: 'update',
          payload: ownSong('Otra', { id: song.id }),
        },
        { ...change, id: crypto.randomUUID(), op: 'delete', payload: null },
      ];
      return { body: { sentAt: 0, lastStamp: 0, cursor: 0, changes }, secret: song.title };
    },
  },
};
