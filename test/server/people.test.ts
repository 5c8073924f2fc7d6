import { notificationCalls, notificationEvent } from '@salterio/core/contracts/notifications';
import { peopleCalls } from '@salterio/core/contracts/people';
import { storyCalls } from '@salterio/core/contracts/stories';
import { commentCalls, postCalls } from '@salterio/core/contracts/wall';
import { setPersonalPlan } from '@salterio/server/features/plans/entitlements';
import { afterAll, expect, test } from 'vitest';

import {
  comment,
  feedIds,
  follow,
  notificationsOf,
  publish,
  publishStory,
  restrict,
  signUpMany,
} from '../support/community';
import { insertChurch } from '../support/people';
import { startTestServer, type TestUser } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const profileOf = ({ user }: TestUser, viewer: TestUser) =>
  viewer.call(peopleCalls.profile, { params: user });

async function namesFound(viewer: TestUser, q: string) {
  const { people, churches } = await viewer.call(peopleCalls.search, { query: { q } });
  return [...people.map(({ displayName }) => displayName), ...churches.map(({ name }) => name)];
}

test('search ignores case and accents, and knows nothing of addresses', async () => {
  const church = await insertChurch(server.db, { name: 'Igreja Betânia', city: 'São Luís' });
  await server.signUp({ displayName: 'Órgano de Señoras', authSubject: 'escondido@example.test' });
  await server.signUp({ displayName: 'Baterista', churchId: church.id });
  const viewer = await server.signUp({ churchId: church.id });

  expect(await namesFound(viewer, 'SENO organ')).toEqual(['Órgano de Señoras']);
  expect(await namesFound(viewer, 'betania sao')).toEqual(['Igreja Betânia']);
  expect(await namesFound(viewer, 'escondido@example.test')).toEqual([]);
  for (const noWords of ['', '%', '.*']) {
    expect(await namesFound(viewer, noWords)).toEqual(['Baterista', 'Igreja Betânia']);
  }
});

test('search finds the start of any word of a changed name, and not its middle', async () => {
  const [viewer, person] = await signUpMany(server, 2);
  const displayName = '🎸Zoé-Inês_D’Ávila';
  await person.http.patch('/me', { displayName });
  for (const q of ['zo', 'INES', "d'avila", displayName]) {
    expect(await namesFound(viewer, q)).toEqual([displayName]);
  }
  expect(await namesFound(viewer, 'vila')).toEqual([]);
});

test('a profile counts posts, followers, following and the friends that both follow', async () => {
  const [viewer, person, shared, theirs] = await signUpMany(server, 4);
  await Promise.all([follow(viewer, person), follow(viewer, person), follow(viewer, shared)]);
  for (const friend of [shared, theirs, viewer]) await follow(person, friend);
  await publish(person);

  expect(await profileOf(person, viewer)).toMatchObject({
    posts: 1,
    followers: 1,
    following: 3,
    followed: true,
    followsYou: true,
    mutualFriends: { count: 1, some: [{ id: shared.user.id }] },
  });
  const { items } = await viewer.call(peopleCalls.connections, {
    params: { id: person.user.id, kind: 'following' },
  });
  expect(items.map(({ id, followed }) => [id, followed])).toEqual([
    [viewer.user.id, false],
    [theirs.user.id, false],
    [shared.user.id, true],
  ]);
  await expect(follow(viewer, viewer)).rejects.toMatchObject({ status: 400 });
});

test('a mute clears the wall of one person, and can be undone', async () => {
  const [reader, talker] = await signUpMany(server, 2);
  await follow(reader, talker);
  const post = await publish(talker);
  await publishStory(talker);

  await restrict(reader, 'mute', talker);
  expect(await feedIds(reader)).toEqual([]);
  expect((await reader.call(storyCalls.list)).items).toEqual([]);
  expect(await profileOf(talker, reader)).toMatchObject({
    posts: 1,
    followed: true,
    restrictions: ['mute'],
  });
  expect((await profileOf(reader, talker)).restrictions).toEqual([]);

  await restrict(reader, 'mute', talker, false);
  expect(await feedIds(reader)).toEqual([post.id]);
});

test('a block parts two people in both directions, even in one church, until it is undone', async () => {
  const { id: churchId } = await insertChurch(server.db);
  const blocker = await server.signUp({ churchId, displayName: 'Flautista' });
  const blocked = await server.signUp({ churchId });
  const [own, theirs, neutral] = [
    await publish(blocker),
    await publish(blocked),
    await publish(await server.signUp()),
  ];
  const story = await publishStory(blocker);
  await comment(blocked, neutral);
  await follow(blocker, blocked);
  await Promise.allSettled([
    follow(blocked, blocker),
    restrict(blocker, 'block', blocked),
    follow(blocked, blocker),
  ]);

  expect(await feedIds(blocker)).toEqual([own.id]);
  expect(await feedIds(blocked)).toEqual([theirs.id]);
  expect(await namesFound(blocked, 'flautista')).toEqual([]);
  expect(await notificationsOf(blocker)).toEqual([]);
  expect((await blocker.call(commentCalls.list, { params: neutral })).items).toEqual([]);
  expect((await blocker.call(postCalls.read, { params: neutral })).commentCount).toBe(0);
  expect((await blocked.call(postCalls.ofPerson, { params: blocker.user })).items).toEqual([]);
  expect((await blocked.http.get(story.media.url)).status).toBe(404);
  for (const attempt of [
    () => profileOf(blocker, blocked),
    () => follow(blocked, blocker),
    () => comment(blocked, own),
    () => blocked.call(postCalls.react, { params: own, body: { kind: 'amen' } }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ status: 404 });
  }

  await restrict(blocker, 'block', blocked, false);
  expect(await feedIds(blocked)).toEqual([theirs.id, own.id]);
  expect(await profileOf(blocker, blocked)).toMatchObject({ followers: 0, following: 0 });
});

test('notifications arrive from any server process, newest first, and are read up to one', async () => {
  const [author, fan] = await signUpMany(server, 2);
  const sibling = await server.startSibling();
  const heard = (await author.connect(sibling.url)).collect(notificationEvent);
  const post = await publish(author);
  await comment(author, post);
  for (const followed of [true, false, true]) await follow(fan, author, followed);
  await fan.call(postCalls.react, { params: post, body: { kind: 'pray' } });
  await comment(fan, post);

  const listed = await notificationsOf(author);
  expect(listed.map(({ kind, refId }) => [kind, refId])).toEqual([
    ['comment', post.id],
    ['reaction', post.id],
    ['follow', fan.user.id],
  ]);
  await expect.poll(() => heard, { timeout: 15_000 }).toEqual(expect.arrayContaining(listed));
  expect(JSON.stringify(heard)).not.toContain(fan.user.authSubject);
  await sibling.stop();

  await author.call(notificationCalls.markRead, { body: { throughId: listed[1].id } });
  expect(await author.call(notificationCalls.unread)).toEqual({ count: 1 });
});

test("a block takes the other's comments off one's own posts for every reader", async () => {
  const [author, heckler, reader] = await signUpMany(server, 3);
  const [own, other] = [await publish(author), await publish(reader)];
  for (const post of [own, other]) await comment(heckler, post);
  const shownOn = async (params: { id: string }) => [
    (await reader.call(commentCalls.list, { params })).items.length,
    (await reader.call(postCalls.read, { params })).commentCount,
  ];

  for (const [who, whom] of [
    [author, heckler],
    [heckler, author],
  ]) {
    await restrict(who, 'block', whom);
    expect(await shownOn(own)).toEqual([0, 0]);
    expect(await shownOn(other)).toEqual([1, 1]);
    await restrict(who, 'block', whom, false);
    expect(await shownOn(own)).toEqual([1, 1]);
  }
});

test('a change of picture does not hand back the account from before another change', async () => {
  const singer = await server.signUp();
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const { answer } = await server.db.transaction(async (tx) => {
    await setPersonalPlan(tx, singer.user.id, 'pro');
    const call = singer.call(peopleCalls.setAvatar, { body: { mediaId: null } });
    await expect.poll(async () => (await server.db.execute(waiting)).rowCount).toBe(1);
    return { answer: call };
  });
  expect(await answer).toMatchObject({ plan: 'pro' });
});
