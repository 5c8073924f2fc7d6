import { accountCalls } from '@salterio/core/contracts/accounts';
import { mediaCalls } from '@salterio/core/contracts/media';
import { moderationCalls } from '@salterio/core/contracts/moderation';
import { peopleCalls } from '@salterio/core/contracts/people';
import { storyCalls } from '@salterio/core/contracts/stories';
import { postCalls } from '@salterio/core/contracts/wall';
import { STORY_HOURS } from '@salterio/core/rules/stories';
import { HOUR_MS } from '@salterio/core/time';
import { sweepStoriesJob } from '@salterio/server/features/stories/feature';
import { afterAll, afterEach, expect, test } from 'vitest';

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
import { sampleVideo, storedFiles } from '../support/media';
import { startTestServer, type TestUser } from '../support/server';
import { storedRows } from '../support/stored-rows';

const server = await startTestServer();
const moderator = await server.signUp({ role: 'moderator' });
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const JOB = { timeout: 20_000 };

const statuses = (url: string, viewers: Pick<TestUser, 'http'>[]) =>
  Promise.all(viewers.map(async ({ http }) => (await http.get(url)).status));

const expectErased = ({ id }: { id: string }) =>
  expect.poll(() => storedFiles(server), JOB).not.toContain(id);

test("a hidden post's image is served to moderators alone, and a removed one's to nobody", async () => {
  const [author, ...readers] = await signUpMany(server, 4);
  const image = await uploadPhoto(author);
  const target = targetOf('post', await publish(author, { imageId: image.id }));
  const link = await readers[0].call(mediaCalls.link, { params: image });
  const served = () => statuses(image.url, [readers[0], author, moderator]);
  expect(await served()).toEqual([200, 200, 200]);

  for (const reader of readers) await report(reader, target);
  expect(await served()).toEqual([404, 404, 200]);
  expect(await statuses(link.url, [server.anonymous])).toEqual([404]);

  await decide(moderator, 'dismiss', target);
  expect(await served()).toEqual([200, 200, 200]);
  await decide(moderator, 'remove', target);
  expect(await served()).toEqual([404, 404, 404]);
  await expectErased(image);
});

test("a hidden story's file is served to moderators alone", async () => {
  const [author, reader] = await signUpMany(server, 2);
  const story = await publishStory(author);
  await report(reader, targetOf('story', story));
  await decide(moderator, 'hide', targetOf('story', story));
  expect(await statuses(story.media.url, [reader, author, moderator])).toEqual([404, 404, 200]);
});

test('deleting a post or a story erases its file', async () => {
  const author = await server.signUp();
  const image = await uploadPhoto(author);
  const story = await publishStory(author);
  await author.call(postCalls.remove, { params: await publish(author, { imageId: image.id }) });
  await author.call(storyCalls.remove, { params: story });
  for (const file of [image, story.media]) {
    expect(await statuses(file.url, [author, moderator])).toEqual([404, 404]);
    await expectErased(file);
  }
});

test('a story is sent once, ends after 24 hours without waiting for the sweep, and is erased', async () => {
  const [author, reader] = await signUpMany(server, 2);
  await follow(reader, author);
  const { id, media } = await publishStory(author, await sampleVideo());
  await author.call(storyCalls.create, { body: { id, mediaId: media.id } });

  server.clock.advance(STORY_HOURS * HOUR_MS - 300_000);
  await sweepStoriesJob.run(server.context);
  expect((await reader.call(storyCalls.list)).items).toMatchObject([{ id, mediaKind: 'video' }]);
  expect(await statuses(media.url, [reader])).toEqual([200]);

  server.clock.advance(300_000);
  expect((await reader.call(storyCalls.list)).items).toEqual([]);
  expect(await statuses(media.url, [reader, author, moderator])).toEqual([404, 404, 404]);
  await sweepStoriesJob.run(server.context);
  await expectErased(media);
  expect(await storedRows(server, [id, media.id])).toEqual([]);
});

test('deleting an account leaves none of its posts, comments or files', async () => {
  const leaver = await server.signUp({ displayName: 'Trompetista' });
  const friend = await server.signUp();
  const [image, avatar] = [await uploadPhoto(leaver), await uploadPhoto(leaver)];
  const story = await publishStory(leaver);
  const kept = await publish(friend);
  await comment(friend, await publish(leaver, { text: 'Me despido', imageId: image.id }));
  await comment(leaver, kept, 'Hasta pronto');
  await leaver.call(postCalls.react, { params: kept, body: { kind: 'heart' } });
  await leaver.call(peopleCalls.setAvatar, { body: { mediaId: avatar.id } });
  await Promise.all([
    follow(friend, leaver),
    follow(leaver, friend),
    report(leaver, targetOf('post', kept)),
  ]);

  await leaver.call(accountCalls.remove);
  expect(await feedIds(friend)).toEqual([kept.id]);
  expect(await friend.call(postCalls.read, { params: kept })).toEqual(kept);
  expect(await notificationsOf(friend)).toEqual([]);
  for (const file of [image, avatar, story.media]) {
    expect(await statuses(file.url, [friend])).toEqual([404]);
    await expectErased(file);
  }
  const traces = [leaver.user.id, 'Trompetista', 'Me despido', 'Hasta pronto'];
  await expect.poll(() => storedRows(server, traces), JOB).toEqual([]);
  expect((await moderator.call(moderationCalls.queue)).items).toMatchObject([
    { id: kept.id, reports: [{ reporter: null }] },
  ]);
});
