import { OK } from '@salterio/core/contracts/common';
import { harmonizerCalls } from '@salterio/core/contracts/harmonizer';
import {
  HARMONY_REQUESTS_PER_HOUR,
  MAX_CLIP_BYTES,
  MAX_CLIPS,
} from '@salterio/core/rules/harmonizer';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { audioFormatOf } from './audio-format';
import { clipHolder, deleteClips, describeClip, findClip, listClips, ownClip } from './clips';
import { queueHarmony } from './job';
import { chargeUse, lockOwner, remainingUses } from './quota';
import { type ClipRow, harmonyClips } from './tables';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { found, Refusal } from '../../refusal';
import { createLimiter } from '../limits/limiter';
import { storeMedia } from '../media/files';
import { receiveFile } from '../media/receive';

type NewClip = Pick<ClipRow, 'id' | 'ownerId' | 'title' | 'voices' | 'chosenKey'>;

function queueClip(context: Context, wanted: NewClip, path: string): Promise<ClipRow> {
  const { id, ownerId } = wanted;
  const createdAt = context.clock.now();
  return context.db.transaction(async (tx) => {
    const owner = await lockOwner(tx, ownerId);
    const sentBefore = await findClip(tx, eq(harmonyClips.id, id));
    if (sentBefore) return found(sentBefore.ownerId === ownerId ? sentBefore : null);
    if ((await tx.$count(harmonyClips, eq(harmonyClips.ownerId, ownerId))) >= MAX_CLIPS) {
      throw new Refusal(409, 'too-many-clips', `A user may have ${MAX_CLIPS} clips`);
    }

    const chargedMonth = await chargeUse(tx, owner, createdAt);
    // The upload is kept as it came, so no browser is invited to open it.
    const file = { path, kind: 'audio', contentType: 'application/octet-stream' } as const;
    const source = await storeMedia(tx, context, file, { ownerId, holder: clipHolder });
    const [clip] = await tx
      .insert(harmonyClips)
      .values({ ...wanted, sourceId: source.id, chargedMonth, createdAt })
      .returning();
    await queueHarmony(tx, clip);
    return clip;
  });
}

export function harmonizerRoutes({ handle }: Api, context: Context) {
  const { db } = context;
  const rate = { points: HARMONY_REQUESTS_PER_HOUR, seconds: 3600 };
  const limiter = createLimiter(context, 'harmonize', rate);

  handle(harmonizerCalls.create, async ({ query, user, request }) => {
    await limiter.take(user.id);
    const { id = randomUUID(), title, voices, key: chosenKey = null } = query;
    return context.media.withScratch(async (folder) => {
      const limit = { maxBytes: MAX_CLIP_BYTES, tooLargeCode: 'clip-too-large' };
      const { path } = await receiveFile(request, folder, limit);
      if (!(await audioFormatOf(path))) {
        throw new Refusal(415, 'not-audio', 'Send an m4a, WebM, MP3, WAV, Ogg or FLAC file');
      }
      return describeClip(
        await queueClip(context, { id, ownerId: user.id, title, voices, chosenKey }, path),
      );
    });
  });

  handle(harmonizerCalls.list, async ({ user }) => ({
    clips: await listClips(db, user.id),
    remaining: remainingUses(user, context.clock.now()),
  }));

  handle(harmonizerCalls.read, async ({ params, user }) =>
    describeClip(found(await findClip(db, ownClip(params.id, user.id)))),
  );

  handle(harmonizerCalls.save, async ({ params, body, user }) => {
    const [clip] = await db
      .update(harmonyClips)
      .set({ title: body.title.trim(), saved: true })
      .where(ownClip(params.id, user.id))
      .returning();
    return describeClip(found(clip));
  });

  handle(harmonizerCalls.correctKey, async ({ params: { id }, body, user }) => {
    await limiter.take(user.id);
    return db.transaction(async (tx) => {
      await lockOwner(tx, user.id);
      if (found(await findClip(tx, ownClip(id, user.id))).status !== 'done') {
        throw new Refusal(409, 'clip-not-done', 'Only a finished clip can change key');
      }
      const [clip] = await tx
        .update(harmonyClips)
        .set({ chosenKey: body.key, status: 'queued', progress: 0, failure: null })
        .where(eq(harmonyClips.id, id))
        .returning();
      await queueHarmony(tx, clip);
      return describeClip(clip);
    });
  });

  handle(harmonizerCalls.remove, ({ params, user }) =>
    db.transaction(async (tx) => {
      await lockOwner(tx, user.id);
      found((await deleteClips(tx, ownClip(params.id, user.id)))[0]);
      return OK;
    }),
  );
}
