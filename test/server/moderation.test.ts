import { accountChangedEvent } from '@salterio/core/contracts/accounts';
import { moderationCalls, type QueueView } from '@salterio/core/contracts/moderation';
import { storyCalls } from '@salterio/core/contracts/stories';
import { commentCalls, postCalls } from '@salterio/core/contracts/wall';
import { CASES_PAGE_SIZE } from '@salterio/core/rules/moderation';
import { setAvatar } from '@salterio/server/features/media/avatars';
import { decisions, reports } from '@salterio/server/features/moderation/tables';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';

import {
  comment,
  decide,
  feedIds,
  follow,
  notificationsOf,
  publish,
  publishStory,
  report,
  signUpMany,
  targetOf,
  uploadPhoto,
} from '../support/community';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const moderator = await server.signUp({ role: 'moderator' });
afterAll(() => server.stop());
beforeEach(
  async () => void (await Promise.all([server.db.delete(reports), server.db.delete(decisions)])),
);

const queue = async (view: QueueView = 'open') =>
  (await moderator.call(moderationCalls.queue, { query: { view } })).items;

test('the third person to report a post hides it from all but its author', async () => {
  const [author, first, second, third] = await signUpMany(server, 4);
  await follow(first, author);
  const post = await publish(author);
  const target = targetOf('post', post);
  await Promise.all([first, first, first, second].map((each) => report(each, target)));
  await expect(report(author, target)).rejects.toMatchObject({ status: 400 });
  expect(await feedIds(first)).toEqual([post.id]);

  await report(third, target);
  expect(await feedIds(first)).toEqual([]);
  expect((await first.call(postCalls.ofPerson, { params: author.user })).items).toEqual([]);
  for (const call of [postCalls.read, commentCalls.list]) {
    await expect(first.call(call, { params: post })).rejects.toMatchObject({ status: 404 });
  }
  await expect(comment(first, post)).rejects.toMatchObject({ status: 404 });
  expect((await author.call(postCalls.feed)).items).toMatchObject([
    { status: 'hidden', underReview: true },
  ]);
  expect(await queue()).toMatchObject([
    { id: post.id, content: { text: post.text }, reports: [{}, {}, {}] },
  ]);
});

test('simultaneous reports all count, and hide the post once', async () => {
  for (const size of [3, 3, 3, 15]) {
    const [author, ...crowd] = await signUpMany(server, size + 1);
    const target = targetOf('post', await publish(author));
    await Promise.all(crowd.map((each) => report(each, target)));
    expect((await queue()).at(-1)).toMatchObject({
      content: { status: 'hidden' },
      reports: { length: size },
    });
    expect(await notificationsOf(author)).toMatchObject([{ kind: 'under-review' }]);
  }
});

test('a dismissal restores the post, is recorded, and outlasts the same reporters', async () => {
  const [author, ...people] = await signUpMany(server, 7);
  const [reporters, others] = [people.slice(0, 3), people.slice(3)];
  const post = await publish(author);
  const target = targetOf('post', post);
  const status = async () => (await author.call(postCalls.read, { params: post })).status;
  for (const each of reporters) await report(each, target);

  const tries = await Promise.allSettled([1, 2].map(() => decide(moderator, 'dismiss', target)));
  expect(tries.map((each) => each.status).sort()).toEqual(['fulfilled', 'rejected']);
  for (const each of reporters) await report(each, target);
  expect(await status()).toBe('visible');
  expect(await queue()).toEqual([]);
  expect((await queue('decided'))[0].decisions).toMatchObject([
    { action: 'dismiss', decidedBy: { id: moderator.user.id } },
  ]);
  expect(await server.db.select().from(reports)).toMatchObject(
    reporters.map(() => ({ status: 'dismissed', decidedBy: moderator.user.id })),
  );

  const [told] = await notificationsOf(reporters[0]);
  expect(told).toMatchObject({ kind: 'report-outcome', detail: 'dismiss' });
  const outcome = await author.http.get(`/decisions/${told.refId}`);
  expect(outcome.data).toMatchObject({ action: 'dismiss', postId: post.id });
  for (const { user } of [moderator, ...reporters])
    expect(JSON.stringify(outcome.data)).not.toContain(user.id);

  for (const each of others) await report(each, target);
  expect(await status()).toBe('hidden');
});

test('hiding can be undone and removal cannot, for posts, comments and stories', async () => {
  const [author, reader] = await signUpMany(server, 2);
  await follow(reader, author);
  const post = await publish(author);
  for (const [target, shown] of [
    [
      targetOf('comment', await comment(author, post)),
      () => reader.call(commentCalls.list, { params: post }),
    ],
    [targetOf('story', await publishStory(author)), () => reader.call(storyCalls.list)],
    [targetOf('post', post), () => reader.call(postCalls.feed)],
  ] as const) {
    await report(reader, target);
    for (const [action, count] of [
      ['hide', 0],
      ['dismiss', 1],
      ['remove', 0],
    ] as const) {
      await decide(moderator, action, target);
      expect((await shown()).items, `${action} ${target.targetType}`).toHaveLength(count);
    }
    await expect(decide(moderator, 'dismiss', target)).rejects.toMatchObject({
      code: 'case-changed',
    });
  }
  expect(await feedIds(author)).toEqual([]);
});

test('a suspended user reads but cannot write, is told why, and can be reinstated', async () => {
  const [offender, other] = await signUpMany(server, 2);
  const post = await publish(other);
  const mediaId = (await uploadPhoto(offender)).id;
  const writes = [
    () => publish(offender),
    () => comment(offender, post),
    () => offender.call(postCalls.react, { params: post, body: { kind: 'amen' } }),
    () => offender.call(storyCalls.create, { body: { id: randomUUID(), mediaId } }),
    () => report(offender, targetOf('post', post)),
  ];
  const target = targetOf('user', offender.user);
  const changed = (await offender.connect()).next(accountChangedEvent);
  await report(other, target);
  await decide(moderator, 'suspend', target);

  expect(await changed).toMatchObject({ suspended: true });
  for (const write of writes)
    await expect(write()).rejects.toMatchObject({ status: 403, code: 'suspended' });
  expect(await offender.call(moderationCalls.suspension)).toEqual({ reason: 'harassment' });
  expect(await offender.call(postCalls.read, { params: post })).toMatchObject({ id: post.id });
  expect(await queue('suspended')).toMatchObject([{ subject: { id: offender.user.id } }]);

  await decide(moderator, 'reinstate', target);
  expect(await queue('suspended')).toEqual([]);
  await report(other, target);
  expect(await queue()).toMatchObject([{ reports: [{ status: 'open' }, { status: 'actioned' }] }]);
  for (const write of writes) await write();
});

test('a reset clears the name and picture of a reported profile, and of nothing else', async () => {
  const offender = await server.signUp({ displayName: 'Un insulto' });
  const reporter = await server.signUp();
  await setAvatar(server.db, offender.user.id, (await uploadPhoto(offender)).id);
  const post = targetOf('post', await publish(offender));
  const profile = targetOf('user', offender.user);
  for (const target of [post, profile]) await report(reporter, target);
  await expect(decide(moderator, 'reset', post)).rejects.toMatchObject({ status: 409 });

  const changed = (await offender.connect()).next(accountChangedEvent);
  await decide(moderator, 'reset', profile);
  const cleared = { displayName: 'Usuario', avatarUrl: null, suspended: false };
  expect(await changed).toMatchObject(cleared);
  expect(await queue('decided')).toMatchObject([{ subject: cleared }]);
  expect(await notificationsOf(offender)).toMatchObject([{ kind: 'moderation', detail: 'reset' }]);
});

test('the queue pages from the oldest case', async () => {
  const [reporter, ...reported] = await signUpMany(server, CASES_PAGE_SIZE + 4);
  for (const { user } of reported) await report(reporter, targetOf('user', user));
  const first = await moderator.call(moderationCalls.queue);
  const second = await moderator.call(moderationCalls.queue, { query: { cursor: first.next! } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    reported.map(({ user }) => user.id),
  );
  expect(second.next).toBeNull();
});

test('the author of a post under review is told when it stays hidden, and why', async () => {
  const [author, ...reporters] = await signUpMany(server, 4);
  const target = targetOf('post', await publish(author));
  await Promise.all(reporters.map((each) => report(each, target)));
  await decide(moderator, 'hide', target);

  const [news] = await notificationsOf(author);
  expect(news).toMatchObject({ kind: 'moderation', detail: 'hide' });
  expect(await author.call(moderationCalls.outcome, { params: { id: news.refId } })).toMatchObject({
    reason: 'harassment',
  });
});

test('removed words stay in their case when a stale screen deletes them', async () => {
  const [author, reader] = await signUpMany(server, 2);
  const written = [
    ['post', postCalls, await publish(author)],
    ['comment', commentCalls, await comment(author, await publish(reader))],
  ] as const;
  for (const [type, calls, content] of written) {
    await report(reader, targetOf(type, content));
    await decide(moderator, 'remove', targetOf(type, content));
    await expect(author.call(calls.remove, { params: content })).rejects.toMatchObject({
      status: 404,
    });
    expect((await queue('decided'))[0].content).toMatchObject({ text: content.text });
  }
});
