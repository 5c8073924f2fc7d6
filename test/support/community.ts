import { moderationCalls, type Action, type Target } from '@salterio/core/contracts/moderation';
import { notificationCalls } from '@salterio/core/contracts/notifications';
import { peopleCalls, type Restriction } from '@salterio/core/contracts/people';
import { storyCalls } from '@salterio/core/contracts/stories';
import { commentCalls, postCalls, type NewPost } from '@salterio/core/contracts/wall';
import { randomUUID } from 'node:crypto';

import { samplePhoto, uploadFile } from './media';
import type { TestServer, TestUser } from './server';

export const signUpMany = (server: TestServer, length: number) =>
  Promise.all(Array.from({ length }, () => server.signUp()));

export const uploadPhoto = async (author: TestUser) => uploadFile(author, await samplePhoto());

export const publish = (author: TestUser, fields: Partial<NewPost> = {}) =>
  author.call(postCalls.create, {
    body: { id: randomUUID(), type: 'life', text: 'Ensayo a las siete', ...fields },
  });

export const comment = (author: TestUser, post: { id: string }, text = 'Allí estaré') =>
  author.call(commentCalls.create, { params: post, body: { id: randomUUID(), text } });

export async function publishStory(author: TestUser, bytes?: Uint8Array) {
  const media = await uploadFile(author, bytes ?? (await samplePhoto()));
  const id = randomUUID();
  await author.call(storyCalls.create, { body: { id, mediaId: media.id } });
  return { id, media };
}

export const follow = (follower: TestUser, { user }: TestUser, followed = true) =>
  follower.call(peopleCalls.follow, { params: user, body: { followed } });

export const restrict = (who: TestUser, kind: Restriction, { user }: TestUser, active = true) =>
  who.call(peopleCalls.restrict, { params: { id: user.id, kind }, body: { active } });

export const targetOf = (targetType: Target['targetType'], { id }: { id: string }): Target => ({
  targetType,
  targetId: id,
});

export const report = (reporter: TestUser, target: Target) =>
  reporter.call(moderationCalls.report, { body: { ...target, reason: 'spam' } });

export const decide = (moderator: TestUser, action: Action, target: Target) =>
  moderator.call(moderationCalls.decide, { body: { ...target, action, reason: 'harassment' } });

export const feedIds = async (reader: TestUser) =>
  (await reader.call(postCalls.feed)).items.map(({ id }) => id);

export const notificationsOf = async (user: TestUser) =>
  (await user.call(notificationCalls.list)).items;
