import { accountCalls } from '@salterio/core/contracts/accounts';
import { churchCalls } from '@salterio/core/contracts/churches';
import { favoriteEntity, ownSongEntity } from '@salterio/core/contracts/library';
import { moderationCalls } from '@salterio/core/contracts/moderation';
import { peopleCalls } from '@salterio/core/contracts/people';
import { setlistCalls, setlistEntity, setlistItemEntity } from '@salterio/core/contracts/setlists';
import { triviaEvents } from '@salterio/core/contracts/trivia';
import { postCalls } from '@salterio/core/contracts/wall';
import { WRITE_RATE } from '@salterio/core/rules/accounts';
import { ADD_BANDMATE_RATE } from '@salterio/core/rules/setlists';
import { HOUR_MS } from '@salterio/core/time';
import { lockOf } from '@salterio/server/features/setlists/access';
import { lockKey } from '@salterio/server/features/sync/lock';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import {
  decide,
  notificationsOf,
  publish,
  report,
  signUpMany,
  targetOf,
  uploadPhoto,
} from '../support/community';
import { favoriteOf, ownSong } from '../support/library';
import { insertChurch } from '../support/people';
import { startTestServer } from '../support/server';
import { createSetlist, itemOf, joinSetlist } from '../support/setlists';
import { openDevice, pushRecords } from '../support/sync';

const server = await startTestServer();
afterAll(() => server.stop());

async function bandOfTwo() {
  const [owner, mate] = await signUpMany(server, 2);
  const list = await createSetlist(server, owner);
  await joinSetlist(list.setlistId, owner, mate);
  return { owner, mate, ...list };
}

const takeOut = (caller, id, { user }) =>
  caller.call(setlistCalls.removeMember, { params: { id, userId: user.id } });

describe("a favorite of someone else's song", () => {
  /** Returns a function that syncs the mate's device and lists its favorites. */
  async function favor({ owner, mate }, song) {
    const device = await openDevice(mate);
    await device.save(favoriteEntity, [favoriteOf({ ...song, ownerId: owner.user.id })]);
    async function titles() {
      await device.sync();
      return device.list(favoriteEntity).map(({ title }) => title);
    }
    expect(await titles()).toEqual([song.title]);
    return titles;
  }

  async function sharedInChurch() {
    const { id: churchId, joinCode } = await insertChurch(server.db);
    const people = {
      owner: await server.signUp({ churchId }),
      mate: await server.signUp({ churchId }),
    };
    const song = ownSong('De la casa', { churchId });
    await pushRecords(people.owner, ownSongEntity, [song]);
    return { ...people, song, joinCode, titles: await favor(people, song) };
  }

  async function lentToBand() {
    const band = await bandOfTwo();
    const song = ownSong('Prestada');
    const item = itemOf(band.setlistId, song);
    await band.device.save(ownSongEntity, [song]);
    await band.device.save(setlistItemEntity, [item]);
    await band.device.sync();
    return { ...band, item, titles: await favor(band, song) };
  }

  test.each(['owner', 'mate'])('is away while the %s is out of the church', async (who) => {
    const { titles, joinCode, [who]: person } = await sharedInChurch();
    await person.call(churchCalls.leave);
    expect(await titles()).toEqual([]);
    await person.call(churchCalls.join, { body: { code: joinCode } });
    expect(await titles()).toEqual(['De la casa']);
  });

  test.each([
    ['before', []],
    ['after', ['De la casa']],
  ])(
    'made %s an offline unfavorite that arrives while it is away leaves %j',
    async (when, left) => {
      const { mate, song, joinCode, titles } = await sharedInChurch();
      const offline = await openDevice(mate, { now: () => server.clock.now().getTime() });
      await offline.sync();
      const favorite = offline.get(favoriteEntity, song.id);
      await offline.remove(favoriteEntity, [song.id]);
      server.clock.advance(HOUR_MS);
      onTestFinished(server.clock.reset);
      if (when === 'after') await pushRecords(mate, favoriteEntity, [favorite]);

      await mate.call(churchCalls.leave);
      await offline.sync();
      await mate.call(churchCalls.join, { body: { code: joinCode } });
      expect(await titles()).toEqual(left);
    },
  );

  test("goes with its owner's account", async () => {
    const { owner, titles } = await sharedInChurch();
    await owner.call(accountCalls.remove);
    expect(await titles()).toEqual([]);
  });

  test.each(
    Object.entries({
      'its holder is removed': ({ owner, setlistId, mate }) => takeOut(owner, setlistId, mate),
      'its lender leaves': ({ owner, setlistId }) => takeOut(owner, setlistId, owner),
      'the list is deleted': ({ device, setlistId }) => device.remove(setlistEntity, [setlistId]),
    }),
  )('in a setlist goes when %s', async (_, end) => {
    const band = await lentToBand();
    await end(band);
    await band.device.sync();
    expect(await band.titles()).toEqual([]);
  });

  test('is away while the song is out of the list', async () => {
    const { device, item, titles } = await lentToBand();
    await device.remove(setlistItemEntity, [item.id]);
    await device.sync();
    expect(await titles()).toEqual([]);
    await device.save(setlistItemEntity, [item]);
    await device.sync();
    expect(await titles()).toEqual(['Prestada']);
  });
});

test("a member's new name and picture reach the band's devices", async () => {
  const { mate, device, setlistId } = await bandOfTwo();
  async function mateAsSeen() {
    await device.sync();
    return device.get(setlistEntity, setlistId).members[1];
  }
  await mateAsSeen();

  await mate.call(accountCalls.update, { body: { displayName: 'Bajista' } });
  expect(await mateAsSeen()).toMatchObject({ displayName: 'Bajista' });
  const photo = await uploadPhoto(mate);
  await mate.call(peopleCalls.setAvatar, { body: { mediaId: photo.id } });
  expect(await mateAsSeen()).toMatchObject({ avatarUrl: photo.url });
});

test('deleting an account does not deadlock with its last push', async () => {
  const { owner, device, setlist } = await bandOfTwo();
  await device.save(setlistEntity, [{ ...setlist, name: 'Vigilia' }]);
  async function waiting() {
    const { rowCount } = await server.db.execute(
      "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'",
    );
    return rowCount;
  }

  const inLine = await server.db.transaction(async (tx) => {
    await lockKey(tx, lockOf(setlist.id));
    const deletion = owner.call(accountCalls.remove);
    await expect.poll(waiting, { timeout: 10_000 }).toBe(1);
    const push = device.sync();
    await expect.poll(waiting, { timeout: 10_000 }).toBe(2);
    return [deletion, push];
  });
  expect(await Promise.all(inLine)).toEqual([{ ok: true }, 'synced']);
});

describe('a suspension', () => {
  async function suspend({ user }) {
    const moderator = await server.signUp({ role: 'moderator' });
    await report(moderator, targetOf('user', user));
    await decide(moderator, 'suspend', targetOf('user', user));
  }
  const SUSPENDED = { status: 403, code: 'suspended' };

  test('holds on a socket that was open before it', async () => {
    const player = await server.signUp();
    const socket = await player.connect();
    const create = () => socket.send(triviaEvents.create, { difficulty: 'easy' });
    const room = await create();
    await suspend(player);
    await expect(create()).rejects.toMatchObject(SUSPENDED);
    await expect(socket.send(triviaEvents.join, room)).rejects.toMatchObject(SUSPENDED);
  });

  test('lets a player follow a Stage, but notifies nobody', async () => {
    const [owner, mate] = await signUpMany(server, 2);
    const { setlistId } = await createSetlist(server, owner);
    await suspend(mate);
    await joinSetlist(setlistId, owner, mate);
    expect(await notificationsOf(owner)).toEqual([]);
  });

  test('closes the queue and hidden pictures to a moderator', async () => {
    const [author, moderator] = [await server.signUp(), await server.signUp({ role: 'moderator' })];
    const photo = await uploadPhoto(author);
    const target = targetOf('post', await publish(author, { imageId: photo.id }));
    await report(moderator, target);
    await decide(moderator, 'hide', target);
    await suspend(moderator);
    await expect(
      moderator.call(moderationCalls.queue, { query: { view: 'decided' } }),
    ).rejects.toMatchObject(SUSPENDED);
    expect((await moderator.http.get(photo.url)).status).toBe(404);
  });
});

test('a trivia room shows the name that a player chose after connecting', async () => {
  const player = await server.signUp({ displayName: '' });
  const socket = await player.connect();
  await player.call(accountCalls.update, { body: { displayName: 'Pianista' } });
  const created = await socket.send(triviaEvents.create, { difficulty: 'easy' });
  const { room } = await socket.send(triviaEvents.join, created);
  expect(room.standings).toMatchObject([{ displayName: 'Pianista' }]);
});

describe('a flood', { timeout: 120_000 }, () => {
  async function refusalsAmong(length, send) {
    const results = await Promise.allSettled(Array.from({ length }, send));
    return results.flatMap(({ reason }) => (reason ? [reason.status] : []));
  }

  test('of writes is refused on a route with no limit of its own', async () => {
    const fan = await server.signUp();
    const post = await publish(fan);
    const react = () => fan.call(postCalls.react, { params: post, body: { kind: null } });
    for (let left = WRITE_RATE.points; left > 0; left -= 50) {
      expect(await refusalsAmong(Math.min(left, 50), react)).toEqual([]);
    }
    expect(await refusalsAmong(1, react)).toEqual([429]);
  });

  test('of leaving and joining again notifies the inviter once', async () => {
    const { owner, mate, setlistId } = await bandOfTwo();
    await takeOut(mate, setlistId, mate);
    await joinSetlist(setlistId, owner, mate);
    expect(await notificationsOf(owner)).toMatchObject([{ kind: 'setlist-joined' }]);
  });

  test('of invitations to a bandmate is refused', async () => {
    const { owner, mate, setlist } = await bandOfTwo();
    const add = () =>
      owner.call(setlistCalls.addMember, { params: setlist, body: { userId: mate.user.id } });
    expect(await refusalsAmong(ADD_BANDMATE_RATE.points + 1, add)).toEqual([429]);
  });
});
