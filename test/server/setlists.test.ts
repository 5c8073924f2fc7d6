import { ownSongEntity } from '@salterio/core/contracts/library';
import { setlistCalls, setlistEntity, setlistItemEntity } from '@salterio/core/contracts/setlists';
import { stageEvents } from '@salterio/core/contracts/stage';
import { MAX_SETLIST_SONGS } from '@salterio/core/rules/setlists';
import type { SyncEngine } from '@salterio/core/sync/engine';
import { closeAccount } from '@salterio/server/features/accounts/deletion';
import { users } from '@salterio/server/features/accounts/tables';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { ownSong } from '../support/library';
import { startTestServer, type TestUser } from '../support/server';
import { createSetlist, itemOf, joinSetlist, titlesOn } from '../support/setlists';
import { openDevice } from '../support/sync';

const server = await startTestServer();
afterAll(() => server.stop());

async function band() {
  const [owner, member] = [await server.signUp(), await server.signUp()];
  const { device: ours, ...made } = await createSetlist(server, owner);
  const socket = await joinSetlist(made.setlistId, owner, member);
  const theirs = await openDevice(member);
  const syncBoth = () => theirs.sync().then(ours.sync).then(theirs.sync);
  await syncBoth();
  return { ...made, owner, member, socket, ours, theirs, syncBoth };
}

const refusalsOn = (device: SyncEngine) => device.changes().map(({ refusal }) => refusal?.code);
const mayRead = async ({ http }: TestUser, { id }: { id: string }) =>
  (await http.get(`/songs/${id}`)).status === 200;

test('two people who edit offline both keep their work', async () => {
  const { setlistId, setlist, songs, items, ours, theirs, syncBoth } = await band();
  await ours.save(setlistItemEntity, [
    { ...items[0], position: 'a3' },
    { ...items[1], key: 'F' },
  ]);
  await theirs.save(setlistItemEntity, [
    { ...items[2], note: 'Oración' },
    itemOf(setlistId, songs[1]),
  ]);
  await theirs.save(setlistEntity, [{ ...setlist, name: 'Santa Cena' }]);
  await syncBoth();

  for (const device of [ours, theirs]) {
    expect(titlesOn(device)).toEqual([1, 2, 0, 1].map((index) => songs[index].title));
    expect(device.get(setlistItemEntity, items[1].id)?.key).toBe('F');
    expect(device.get(setlistItemEntity, items[2].id)?.note).toBe('Oración');
    expect(device.get(setlistEntity, setlistId)?.name).toBe('Santa Cena');
    expect(device.changes()).toEqual([]);
  }
});

test('only the owner deletes a list, and a late edit does not bring it back', async () => {
  const { setlistId, setlist, items, owner, member, ours, theirs, syncBoth } = await band();
  await theirs.save(setlistEntity, [{ ...setlist, ownerId: member.user.id }]);
  await theirs.remove(setlistEntity, [setlistId]);
  await syncBoth();
  expect(refusalsOn(theirs)).toEqual(['forbidden']);
  expect(theirs.get(setlistEntity, setlistId)).toMatchObject({ ownerId: owner.user.id });

  await ours.remove(setlistEntity, [setlistId]).then(ours.sync);
  await theirs.save(setlistEntity, [{ ...setlist, name: 'Otra vez' }]);
  await theirs.save(setlistItemEntity, [{ ...items[0], capo: 2 }]);
  await syncBoth();
  for (const device of [ours, theirs]) {
    expect([...device.list(setlistEntity), ...device.list(setlistItemEntity)]).toEqual([]);
  }
});

test('only the owner removes members, and the list leaves their device', async () => {
  const { setlistId: id, songs, owner, member, ours, theirs, syncBoth } = await band();
  const removing = ({ user }: TestUser) => ({ params: { id, userId: user.id } });
  await expect(member.call(setlistCalls.removeMember, removing(owner))).rejects.toMatchObject({
    status: 403,
  });

  await owner.call(setlistCalls.removeMember, removing(member));
  await theirs.save(setlistItemEntity, [itemOf(id, songs[0])]);
  await syncBoth();
  expect(refusalsOn(theirs)).toEqual(['not-found']);
  expect([...theirs.list(setlistEntity), ...titlesOn(theirs)]).toEqual([]);
  expect(ours.get(setlistEntity, id)?.members).toHaveLength(1);
  expect(titlesOn(ours)).toHaveLength(3);
});

test.each(['leaves', 'is deleted'])('the list passes on when its owner %s', async (how) => {
  const { setlistId, owner, member, socket, theirs } = await band();
  const userId = owner.user.id;
  if (how === 'leaves') {
    await owner.call(setlistCalls.removeMember, { params: { id: setlistId, userId } });
  } else {
    await closeAccount(server.context, userId);
    await expect
      .poll(() => server.db.$count(users, eq(users.id, userId)), { timeout: 30_000 })
      .toBe(0);
  }

  await theirs.sync();
  const heirId = member.user.id;
  expect(theirs.get(setlistEntity, setlistId)).toMatchObject({
    ownerId: heirId,
    members: [{ userId: heirId, role: 'leader' }],
  });
  expect(titlesOn(theirs)).toHaveLength(3);
  expect(await socket.send(stageEvents.join, { setlistId })).toMatchObject({ leaderId: heirId });
});

test('the limit on songs holds when two people add at once', async () => {
  const { setlistId, songs, ours, theirs, syncBoth } = await band();
  const half = () =>
    Array.from({ length: MAX_SETLIST_SONGS / 2 }, () => itemOf(setlistId, songs[0]));
  await Promise.all(
    [ours, theirs].map((each) => each.save(setlistItemEntity, half()).then(each.sync)),
  );
  await syncBoth();
  expect(titlesOn(ours)).toHaveLength(MAX_SETLIST_SONGS);
  expect([ours, theirs].flatMap(refusalsOn)).toEqual(songs.map(() => 'setlist-full'));
});

test('members read the private song that its owner put in the list, and no other', async () => {
  const { setlistId, member, ours, theirs, syncBoth } = await band();
  const [lent, kept] = [ownSong('Prestada'), ownSong('Guardada')];
  const item = itemOf(setlistId, lent);
  await ours.save(ownSongEntity, [lent, kept]);
  await ours.save(setlistItemEntity, [item]);
  await syncBoth();
  expect(await mayRead(member, lent)).toBe(true);

  await theirs.save(setlistItemEntity, [itemOf(setlistId, kept), { ...item, songId: kept.id }]);
  await syncBoth();
  expect(refusalsOn(theirs)).toEqual(['not-found', 'invalid']);
  expect(await mayRead(member, kept)).toBe(false);

  const outsider = await server.signUp();
  const other = await createSetlist(server, member);
  await joinSetlist(other.setlistId, member, outsider);
  await other.device
    .save(setlistItemEntity, [itemOf(other.setlistId, lent)])
    .then(other.device.sync);
  expect(await mayRead(outsider, lent), 'a member cannot lend it on').toBe(false);

  await theirs.remove(setlistItemEntity, [item.id]).then(theirs.sync);
  expect(await mayRead(member, lent)).toBe(false);
  await theirs.save(setlistItemEntity, [item]).then(syncBoth);
  expect(await mayRead(member, lent), 'a member undoes their own removal').toBe(true);

  await ours.remove(setlistItemEntity, [item.id]).then(syncBoth);
  await theirs.save(setlistItemEntity, [item]).then(theirs.sync);
  expect(await mayRead(member, lent), "but not the song's owner's").toBe(false);
});
