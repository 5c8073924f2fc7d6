import { ownSongEntity } from '@salterio/core/contracts/library';
import { syncCall, syncNudge } from '@salterio/core/contracts/sync';
import { MAX_RECORDS_PER_PULL } from '@salterio/core/rules/sync';
import { users } from '@salterio/server/features/accounts/tables';
import { storeSongs } from '@salterio/server/features/songs/store';
import { collectNews, withSync } from '@salterio/server/features/sync/feed';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

import { catalogSong, favoriteOf, ownSong } from '../support/library';
import { startTestServer } from '../support/server';
import { openDevice, transportOf } from '../support/sync';

const server = await startTestServer();
afterAll(() => server.stop());

const titlesOn = (device) => device.list(ownSongEntity).map(({ title }) => title);

const saving = (record, values = {}) => ({
  id: randomUUID(),
  entity: 'ownSong',
  op: 'create',
  recordId: record.id,
  payload: record,
  changedAt: 0,
  seenAt: 0,
  ...values,
});
const push = (user, changes) =>
  user.call(syncCall, { body: { sentAt: 0, lastStamp: 0, cursor: 0, changes } });

test('a bad change is refused alone, and gets the same answer when it is repeated', async () => {
  const user = await server.signUp();
  const changes = [
    saving(ownSong('Nula', { artist: 'a\0b' })),
    saving(ownSong('Sin cuerpo'), { payload: 'text' }),
    saving(ownSong('Otro id'), { recordId: randomUUID() }),
    saving(ownSong('Id roto'), { op: 'delete', recordId: 'not-a-uuid' }),
    saving(ownSong('Otra clase'), { entity: 'constructor' }),
    saving(favoriteOf(catalogSong('No existe')), { entity: 'favorite' }),
    saving(ownSong('Buena')),
  ];
  const first = await push(user, changes);
  const statuses = first.receipts.map(({ refusal }) => refusal?.status);
  expect(statuses).toEqual([400, 400, 400, 400, 400, 404, undefined]);
  expect(first.records).toMatchObject([{ record: { title: 'Buena' } }]);
  expect((await push(user, changes)).receipts).toEqual(first.receipts);
});

test('no time that a device claims puts a change in the future', async () => {
  const farAhead = Number.MAX_SAFE_INTEGER;
  const change = saving(ownSong('Del futuro'), { changedAt: farAhead, seenAt: farAhead });
  const { receipts, serverTime } = await push(await server.signUp(), [change]);
  expect(receipts[0].stamp).toBeLessThanOrEqual(serverTime);
});

test('a slow request does not outrank the edit that its device made next', async () => {
  const user = await server.signUp();
  const song = ownSong('Primero');
  let slow = true;
  const device = await openDevice(user, {
    now: () => server.clock.now().getTime(),
    async transport(request) {
      if (slow) {
        slow = false;
        await device.remove(ownSongEntity, [song.id]);
        server.clock.advance(20_000);
      }
      return transportOf(user)(request);
    },
  });
  await device.save(ownSongEntity, [song]);
  await device.sync();
  expect((await push(user, [])).records).toMatchObject([{ record: null }]);
});

test("a suspended user's change is refused, and their records still arrive", async () => {
  const user = await server.signUp();
  await push(user, [saving(ownSong('De antes'))]);
  await server.db.update(users).set({ suspended: true }).where(eq(users.id, user.user.id));
  const device = await openDevice(user);
  await device.save(ownSongEntity, [ownSong('De ahora')]);
  expect(await device.sync()).toBe('synced');
  expect(titlesOn(device)).toEqual(['De antes']);
  expect(device.changes()).toMatchObject([{ refusal: { status: 403, code: 'suspended' } }]);
});

test('a pull misses no commit that was under way', async () => {
  const user = await server.signUp();
  const ownerId = user.user.id;
  const device = await openDevice(user);
  const slow = catalogSong('Lenta', { ownerId });
  const waiting = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;

  let quick;
  await server.db.transaction(async (tx) => {
    const { announce, write } = collectNews();
    await storeSongs(tx, [slow]);
    announce([ownerId], ownSongEntity, [slow.id]);
    await write(tx, server.clock.now());
    quick = push(user, [saving(ownSong('Rápida', { lyrics: 'Otra letra' }))]);
    await expect
      .poll(async () => (await server.db.execute(waiting)).rowCount, { timeout: 20_000 })
      .toBe(1);
    await device.sync();
  });
  await quick;
  await device.sync();
  expect(titlesOn(device)).toEqual(['Lenta', 'Rápida']);
});

test('a new device receives a library of several pages', async () => {
  const user = await server.signUp();
  const ownerId = user.user.id;
  const many = Array.from({ length: MAX_RECORDS_PER_PULL + 5 }, (_, number) =>
    catalogSong(`Canto ${number}`, { ownerId, lyrics: 'aleluya '.repeat(number < 4 ? 20_000 : 1) }),
  );
  await withSync(server.context, async (tx, announce) => {
    await storeSongs(tx, many);
    announce(
      [ownerId],
      ownSongEntity,
      many.map(({ id }) => id),
    );
  });
  const firstPage = await push(user, []);
  expect(firstPage).toMatchObject({ more: true, records: { length: 3 } });

  const device = await openDevice(user);
  await device.sync();
  expect(titlesOn(device)).toEqual(many.map(({ title }) => title));
});

test("a push nudges the user's other devices and nobody else's", async () => {
  const [user, stranger] = [await server.signUp(), await server.signUp()];
  const strangerSocket = await stranger.connect();
  const overheard = strangerSocket.collect(syncNudge);
  const heard = (await user.connect()).next(syncNudge);
  const { cursor } = await push(user, [saving(ownSong('Nueva'))]);
  expect(await heard).toEqual({ cursor });

  const ownNudge = strangerSocket.next(syncNudge);
  await push(stranger, [saving(ownSong('Suya'))]);
  await ownNudge;
  expect(overheard).toHaveLength(1);
});
