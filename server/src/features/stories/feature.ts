import { OK } from '@salterio/core/contracts/common';
import { mediaUrlOf } from '@salterio/core/contracts/media';
import { storyCalls } from '@salterio/core/contracts/stories';
import { MAX_LIVE_STORIES, MAX_STRIP_STORIES, STORY_HOURS } from '@salterio/core/rules/stories';
import { HOUR_MS, laterBy } from '@salterio/core/time';
import { and, desc, eq, getTableColumns, gt, lte, or, sql, type SQL } from 'drizzle-orm';

import { stories } from './tables';
import type { Feature } from '../../context';
import type { Db } from '../../db/connect';
import type { Job } from '../../jobs';
import { notFound, Refusal } from '../../refusal';
import { users } from '../accounts/tables';
import { attachMedia, releaseMedia } from '../media/files';
import type { MediaHolder } from '../media/holder';
import { media } from '../media/tables';
import { refuseSuspended, reviewableBy } from '../moderation/standing';
import { circleOf, notBlocked, personColumns } from '../people/relations';
import { lockKey } from '../sync/lock';

const isVisible = eq(stories.status, 'visible');
const liveAt = (now: Date) => gt(stories.expiresAt, now);

const storyHolder: MediaHolder = {
  name: 'story',
  kinds: ['image', 'video'],
  async shows(file, viewer, { db, clock }) {
    const open = and(isVisible, notBlocked(viewer.id, stories.authorId));
    const shown = and(liveAt(clock.now()), or(open, reviewableBy(viewer, stories.id)));
    return (await db.$count(stories, and(eq(stories.mediaId, file.id), shown))) > 0;
  },
};

/** Deletes stories with their files, and says how many there were. */
const deleteStories = (db: Db, which: SQL | undefined) =>
  db.transaction(async (tx) => {
    const deleted = await tx.delete(stories).where(which).returning({ mediaId: stories.mediaId });
    await releaseMedia(
      tx,
      deleted.map(({ mediaId }) => mediaId),
    );
    return deleted.length;
  });

export const sweepStoriesJob: Job = {
  name: 'stories-sweep',
  schedule: '*/5 * * * *',
  run: async ({ db, clock }) => void (await deleteStories(db, lte(stories.expiresAt, clock.now()))),
};

export const storiesFeature: Feature = {
  routes(api, { db, clock }) {
    api.handle(storyCalls.list, async ({ user }) => {
      const rows = await db
        .select({
          ...getTableColumns(stories),
          author: personColumns,
          mediaId: media.id,
          mediaKind: media.kind,
        })
        .from(stories)
        .innerJoin(users, eq(users.id, stories.authorId))
        .innerJoin(media, eq(media.id, stories.mediaId))
        .where(and(isVisible, liveAt(clock.now()), sql`${stories.authorId} in ${circleOf(user)}`))
        .orderBy(desc(stories.ordinal))
        .limit(MAX_STRIP_STORIES);
      return {
        items: rows.map((row) => ({
          ...row,
          mediaUrl: mediaUrlOf(row.mediaId),
          createdAt: row.createdAt.toISOString(),
          expiresAt: row.expiresAt.toISOString(),
        })),
      };
    });

    api.handle(storyCalls.create, async ({ user, body: { id, mediaId } }) => {
      refuseSuspended(user);
      const createdAt = clock.now();
      const expiresAt = laterBy(createdAt, STORY_HOURS * HOUR_MS);
      const own = eq(stories.authorId, user.id);
      await db.transaction(async (tx) => {
        await lockKey(tx, `stories ${user.id}`);
        if (await tx.$count(stories, eq(stories.id, id))) return;
        if ((await tx.$count(stories, and(own, liveAt(createdAt)))) >= MAX_LIVE_STORIES) {
          throw new Refusal(409, 'too-many-stories', 'Too many stories are up already');
        }
        await attachMedia(tx, storyHolder, { id: mediaId, ownerId: user.id });
        await tx.insert(stories).values({ id, authorId: user.id, mediaId, createdAt, expiresAt });
      });
      return OK;
    });

    api.handle(storyCalls.remove, async ({ user, params }) => {
      const own = and(eq(stories.id, params.id), eq(stories.authorId, user.id));
      if (!(await deleteStories(db, own))) throw notFound();
      return OK;
    });
  },
  jobs: [sweepStoriesJob],
  mediaHolders: [storyHolder],
  async closeAccount(tx, userId) {
    await tx.delete(stories).where(eq(stories.authorId, userId));
  },
};
