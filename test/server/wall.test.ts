import { peopleCalls } from '@salterio/core/contracts/people';
import { commentCalls, postCalls, reactionKindSchema } from '@salterio/core/contracts/wall';
import { MAX_COMMENT_LENGTH, MAX_POST_LENGTH } from '@salterio/core/rules/wall';
import { songs } from '@salterio/server/features/songs/tables';
import { posts } from '@salterio/server/features/wall/tables';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

import {
  comment,
  feedIds,
  follow,
  notificationsOf,
  publish,
  signUpMany,
  uploadPhoto,
} from '../support/community';
import { insertChurch } from '../support/people';
import { startTestServer } from '../support/server';

const server = await startTestServer({ content: true });
afterAll(() => server.stop());

test('the feed holds own posts and those of followed people and of own and followed churches', async () => {
  const [home, followed] = [await insertChurch(server.db), await insertChurch(server.db)];
  const reader = await server.signUp({ churchId: home.id });
  const [friend, stranger] = await signUpMany(server, 2);
  const neighbour = await server.signUp({ churchId: home.id });
  const faraway = await server.signUp({ churchId: followed.id });
  await follow(reader, friend);
  await follow(reader, neighbour);
  await reader.call(peopleCalls.followChurch, { params: followed, body: { followed: true } });

  const expected = [];
  for (const author of [reader, friend, neighbour, faraway])
    expected.unshift((await publish(author)).id);
  const strangers = await publish(stranger);
  expect(await feedIds(reader)).toEqual(expected);

  expect((await reader.call(postCalls.ofPerson, { params: stranger.user })).items).toEqual([
    strangers,
  ]);
  expect((await stranger.call(postCalls.ofChurch, { params: followed })).items).toMatchObject([
    { id: expected[0] },
  ]);

  await follow(reader, friend, false);
  await reader.call(peopleCalls.followChurch, { params: followed, body: { followed: false } });
  expect(await feedIds(reader)).toEqual([expected[1], expected[3]]);
});

test('paging neither repeats nor skips a post while new ones arrive', async () => {
  const [reader, stranger, ...friends] = await signUpMany(server, 32);
  for (const friend of friends) await follow(reader, friend);
  const authors = [reader, stranger, ...friends];
  const entry = fc.record({
    // One author who writes most, among more authors than a page holds.
    author: fc.oneof(fc.constant(2), fc.nat(authors.length - 1)),
    status: fc.constantFrom('visible', 'visible', 'visible', 'hidden', 'removed'),
  });

  const property = fc.asyncProperty(
    fc.array(entry, { minLength: 1, maxLength: 160, size: 'max' }),
    async (entries) => {
      await server.db.delete(posts);
      const createdAt = new Date();
      const rows = entries.map(({ author, status }) => {
        return {
          id: randomUUID(),
          authorId: authors[author].user.id,
          type: 'life' as const,
          text: 'Hola',
          status,
          createdAt,
        };
      });
      await server.db.insert(posts).values(rows);
      const shown = rows.filter(({ authorId, status }) =>
        authorId === reader.user.id
          ? status !== 'removed'
          : status === 'visible' && authorId !== stranger.user.id,
      );

      const read = [];
      let cursor: string | undefined;
      do {
        const page = await reader.call(postCalls.feed, { query: { cursor } });
        read.push(...page.items.map(({ id }) => id));
        cursor = page.next ?? undefined;
        await publish(friends[0]);
      } while (cursor);
      expect(read).toEqual(shown.map(({ id }) => id).reverse());
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 12 });
});

test('sending a post or a comment again, even at the same moment, stores it once', async () => {
  const [author, other] = await signUpMany(server, 2);
  const fields = { id: randomUUID(), imageId: (await uploadPhoto(author)).id };
  const [post, ...repeats] = await Promise.all([1, 2, 3, 4].map(() => publish(author, fields)));
  expect(repeats).toEqual([post, post, post]);
  expect(post).toMatchObject({ imageUrl: `/media/${fields.imageId}`, imageAspect: 4 / 3 });
  expect(await feedIds(author)).toEqual([post.id]);
  await expect(publish(other, { id: post.id })).rejects.toMatchObject({ status: 404 });

  const call = { params: post, body: { id: randomUUID(), text: 'Amén' } };
  await Promise.all([1, 2, 3].map(() => other.call(commentCalls.create, call)));
  expect(await author.call(postCalls.read, { params: post })).toMatchObject({ commentCount: 1 });
  expect(await notificationsOf(author)).toHaveLength(1);
});

test('a post is checked, and a refused one leaves nothing behind', async () => {
  const [author, other] = await signUpMany(server, 2);
  const [song] = await server.db.select().from(songs).limit(1);
  const [ownSong] = await server.db
    .insert(songs)
    .values({ ...song, id: randomUUID(), ownerId: author.user.id })
    .returning();
  for (const [fields, code] of [
    [{ text: ' \n ' }, 'invalid'],
    [{ text: 'a'.repeat(MAX_POST_LENGTH + 1) }, 'invalid'],
    [{ type: 'verse' }, 'invalid'],
    [{ verseRef: 'Juan 99:1' }, 'no-such-passage'],
    [{ song: { id: song.id, key: 'G' } }, 'invalid'],
    [{ type: 'arrangement', song: { id: song.id, key: 'Z' } }, 'invalid'],
    [{ type: 'arrangement', song: { id: ownSong.id, key: 'G' } }, 'not-a-catalog-song'],
    [{ imageId: (await uploadPhoto(other)).id }, 'media-missing'],
  ] as const) {
    await expect(publish(author, fields), JSON.stringify(fields)).rejects.toMatchObject({
      status: 400,
      code,
    });
  }
  expect(await feedIds(author)).toEqual([]);

  const text = 'a'.repeat(MAX_POST_LENGTH);
  const post = await publish(author, {
    type: 'arrangement',
    text,
    song: { id: song.id, key: 'Bb' },
  });
  expect(post).toMatchObject({ text, song: { title: song.title, key: 'Bb' } });
  await expect(comment(other, post, 'a'.repeat(MAX_COMMENT_LENGTH + 1))).rejects.toMatchObject({
    status: 400,
  });
});

test('a reference is stored as its author meant it', async () => {
  const verse = { type: 'verse', text: '', verseRef: 'jn 3:5' } as const;
  expect((await publish(await server.signUp(), verse)).verseRef).toBe('Juan 3:5');
  expect((await publish(await server.signUp({ language: 'pt' }), verse)).verseRef).toBe(
    'Jonas 3:5',
  );
});

test('simultaneous reactions count one for each person', async () => {
  const [author, ...crowd] = await signUpMany(server, 21);
  const params = await publish(author);
  const kinds = reactionKindSchema.options;
  const counts = async () => (await author.call(postCalls.read, { params })).reactions;

  await Promise.all(
    crowd.flatMap((each) =>
      kinds.map((kind) => each.call(postCalls.react, { params, body: { kind } })),
    ),
  );
  expect(Object.values(await counts()).reduce((sum, count) => sum + count)).toBe(20);
  expect(await notificationsOf(author)).toHaveLength(20);

  const choices = [...kinds, null];
  await Promise.all(
    crowd.map((each, place) =>
      each.call(postCalls.react, { params, body: { kind: choices[place % 5] } }),
    ),
  );
  expect(await counts()).toEqual({ amen: 4, heart: 4, pray: 4, praise: 4 });
  expect(await crowd[1].call(postCalls.read, { params })).toMatchObject({ myReaction: 'heart' });
});

test("a comment is deleted by its author or the post's, with its notification", async () => {
  const [author, first, second] = await signUpMany(server, 3);
  const post = await publish(author);
  const said = [
    await comment(first, post),
    await comment(second, post),
    await comment(second, post),
  ];
  await expect(second.call(commentCalls.remove, { params: said[0] })).rejects.toMatchObject({
    status: 404,
  });
  await first.call(commentCalls.remove, { params: said[0] });
  await author.call(commentCalls.remove, { params: said[1] });
  expect((await first.call(commentCalls.list, { params: post })).items).toEqual([said[2]]);
  expect(await notificationsOf(author)).toHaveLength(1);

  await author.call(postCalls.remove, { params: post });
  expect(await notificationsOf(author)).toEqual([]);
  await expect(comment(first, post)).rejects.toMatchObject({ status: 404 });
});
