import { favoriteEntity, libraryCalls, ownSongEntity } from '@salterio/core/contracts/library';
import { replacing } from '@salterio/core/library/collision';
import { FREE_DOWNLOADS } from '@salterio/core/rules/library';
import { HOUR_MS } from '@salterio/core/time';
import { users } from '@salterio/server/features/accounts/tables';
import { storeSongs } from '@salterio/server/features/songs/store';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';

import { catalogSong, favoriteOf, ownSong } from '../support/library';
import { insertChurch } from '../support/people';
import { startTestServer } from '../support/server';
import { openDevice } from '../support/sync';

const server = await startTestServer();
afterAll(() => server.stop());

const catalog = Array.from({ length: FREE_DOWNLOADS + 4 }, (_, at) => catalogSong(`Himno ${at}`));
await storeSongs(server.db, catalog);

async function deviceWith(user, entity, records) {
  const device = await openDevice(user, { now: () => server.clock.now().getTime() });
  await device.save(entity, records);
  await device.sync();
  return device;
}

const downloadsOn = (device) => device.list(favoriteEntity).filter((it) => it.downloadedAt);
const download = async (user, { id }) =>
  (await user.call(libraryCalls.download, { body: { ids: [id] } })).items;

describe('favorites', () => {
  test('past the limit stay favorites without a download, also from two devices at once', async () => {
    const user = await server.signUp();
    const halves = [catalog.slice(0, 27), catalog.slice(27)];
    const [device] = await Promise.all(
      halves.map((half) => deviceWith(user, favoriteEntity, half.map(favoriteOf))),
    );
    await device.sync();
    expect(device.list(favoriteEntity)).toHaveLength(catalog.length);
    expect(downloadsOn(device)).toHaveLength(FREE_DOWNLOADS);
  });

  test('keep their downloads after a downgrade, and get no new one by any claim', async () => {
    const user = await server.signUp({ plan: 'pro' });
    const [last, ...others] = catalog;
    const device = await deviceWith(user, favoriteEntity, others.map(favoriteOf));
    await server.db.update(users).set({ plan: 'free' }).where(eq(users.id, user.user.id));
    const disguised = favoriteOf({ ...last, ownerId: user.user.id, title: 'Mía' });
    await device.save(favoriteEntity, [favoriteOf(others[0]), disguised]);
    await device.sync();
    expect(downloadsOn(device)).toHaveLength(others.length);
    expect(device.get(favoriteEntity, last.id)).toMatchObject({
      title: last.title,
      downloadedAt: null,
    });
  });
});

describe('own songs', () => {
  test("cannot replace a catalog song or another user's", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const song = ownSong('Mi canto');
    await deviceWith(owner, ownSongEntity, [song]);
    const forged = [song, catalog[0]].map(({ id }) => ownSong('Pisada', { id }));
    const device = await deviceWith(other, ownSongEntity, forged);
    expect(device.changes().map(({ refusal }) => refusal.status)).toEqual([403, 403]);
    expect(await download(owner, song)).toMatchObject([{ title: 'Mi canto' }]);
    expect(await download(owner, catalog[0])).toMatchObject([{ title: 'Himno 0' }]);
  });

  test("reach the owner's church while they are shared, and no other", async () => {
    const [church, elsewhere] = [await insertChurch(server.db), await insertChurch(server.db)];
    const [owner, mate, stranger] = await Promise.all(
      [church, church, elsewhere].map(({ id }) => server.signUp({ churchId: id })),
    );
    const song = ownSong('De la casa', { churchId: church.id });
    const misdirected = ownSong('A otra iglesia', { churchId: elsewhere.id });
    const device = await deviceWith(owner, ownSongEntity, [song, misdirected]);
    expect(await download(stranger, song)).toEqual([]);
    expect(await download(stranger, misdirected)).toEqual([]);

    const [shared] = await download(mate, song);
    const matesDevice = await deviceWith(mate, favoriteEntity, [favoriteOf(shared)]);
    expect(downloadsOn(matesDevice)).toMatchObject([{ title: 'De la casa' }]);

    await device.save(ownSongEntity, [{ ...song, churchId: null, replaces: replacing(song) }]);
    await device.sync();
    await matesDevice.sync();
    expect(await download(mate, song)).toEqual([]);
    expect(matesDevice.list(favoriteEntity)).toEqual([]);
  });

  /** Two devices change one song offline, an hour apart, and then sync in the given order. */
  async function collide(earlier, later, order) {
    const { id: churchId } = await insertChurch(server.db);
    const user = await server.signUp({ churchId, language: 'pt' });
    const song = ownSong('Canto');
    const devices = [
      await deviceWith(user, ownSongEntity, [song]),
      await deviceWith(user, ownSongEntity, []),
    ];
    for (const [index, { lyrics, shared }] of [earlier, later].entries()) {
      server.clock.advance(HOUR_MS);
      const edit = {
        id: song.id,
        lyrics,
        replaces: replacing(song),
        churchId: shared ? churchId : null,
      };
      await devices[index].save(ownSongEntity, [ownSong('Canto', edit)]);
    }
    for (const index of [...order, 0]) await devices[index].sync();
    const whole = devices[0]
      .list(ownSongEntity)
      .map(({ id }) => devices[0].readWhole(ownSongEntity, id));
    return (await Promise.all(whole)).map(({ title, chordPro, churchId }) => ({
      title,
      lyrics: chordPro.match(/\[G\](.*)/)[1],
      shared: churchId !== null,
    }));
  }

  describe.each([[[0, 1]], [[1, 0]]])('arriving in the order %j', (order) => {
    test('the later edit wins, and the other is kept as a copy', async () => {
      expect(await collide({ lyrics: 'Antes' }, { lyrics: 'Después' }, order)).toEqual([
        { title: 'Canto', lyrics: 'Después', shared: false },
        { title: 'Canto (cópia)', lyrics: 'Antes', shared: false },
      ]);
    });

    test('sharing a song does not undo an edit of its text', async () => {
      expect(await collide({ lyrics: 'Corregida' }, { shared: true }, order)).toEqual([
        { title: 'Canto', lyrics: 'Corregida', shared: true },
      ]);
    });
  });
});
