import type { ClipFailure } from '@salterio/core/contracts/harmonizer';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { clipHolder, findClip, resultFilesOf } from './clips';
import type { HarmonyOutcome, RenderedHarmony } from './harmonizer';
import { lockOwner, refundUse } from './quota';
import { type ClipRow, harmonyClips as clips } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { enqueue, type Job } from '../../jobs';
import { releaseMedia, storeMedia } from '../media/files';

const LEASE_MS = 15_000;
const HEARTBEAT_MS = 250;
/** A clip that this many runs died on is not tried again. */
const MAX_RUNS = 3;

// The queue keeps real time, whatever the context's clock says.
const leaseEnd = () => new Date(Date.now() + LEASE_MS);
const heldBy = (run: ClipRow) => sql`${clips.id} = ${run.id} and ${clips.runId} = ${run.runId}`;

async function claim(db: Db, id: string): Promise<ClipRow | undefined> {
  const free = or(isNull(clips.leasedUntil), lt(clips.leasedUntil, new Date()));
  const [clip] = await db
    .update(clips)
    .set({ runId: randomUUID(), leasedUntil: leaseEnd(), runs: sql`${clips.runs} + 1` })
    .where(and(eq(clips.id, id), eq(clips.status, 'queued'), free))
    .returning();
  return clip;
}

/** Runs the harmonizer, and meanwhile stores its progress and renews the lease. */
async function render(context: Context, clip: ClipRow, folder: string): Promise<HarmonyOutcome> {
  if (!clip.sourceId || clip.runs > MAX_RUNS) return { failure: 'internal' };
  const sourcePath = context.media.pathOf(clip.sourceId);
  let progress = 0;
  const work = context.harmonizer
    .render({ sourcePath, folder, voices: clip.voices, key: clip.chosenKey }, (share) => {
      progress = share;
    })
    .catch((error: unknown) => {
      context.log.error({ err: error }, 'The harmonizer failed');
      return { failure: 'internal' } as const;
    });

  for (;;) {
    const outcome = await Promise.race([work, sleep(HEARTBEAT_MS)]);
    if (outcome) return outcome;
    await context.db.update(clips).set({ progress, leasedUntil: leaseEnd() }).where(heldBy(clip));
  }
}

async function succeed(tx: Db, context: Context, clip: ClipRow, rendered: RenderedHarmony) {
  const { key, tuningCents, seconds } = rendered;
  const store = async (path: string) => {
    const file = { path, seconds, kind: 'audio', contentType: 'audio/mpeg' } as const;
    return (await storeMedia(tx, context, file, { ownerId: clip.ownerId, holder: clipHolder })).id;
  };

  await releaseMedia(tx, resultFilesOf(clip));
  const parts = [];
  for (const { path, ...part } of rendered.parts)
    parts.push({ ...part, mediaId: await store(path) });
  return {
    status: 'done',
    resultId: await store(rendered.mixPath),
    arrangement: { version: 1, key, tuningCents, seconds, parts },
  } satisfies Partial<ClipRow>;
}

async function fail(tx: Db, clip: ClipRow, failure: ClipFailure): Promise<Partial<ClipRow>> {
  // When a change of key fails, the voices in the old key stay.
  if (clip.arrangement) return { status: 'done', failure };
  await refundUse(tx, clip);
  await releaseMedia(tx, [clip.sourceId]);
  return { status: 'failed', failure };
}

function finish(context: Context, run: ClipRow, outcome: HarmonyOutcome): Promise<void> {
  return context.db.transaction(async (tx) => {
    const owner = await lockOwner(tx, run.ownerId);
    const clip = await findClip(tx, heldBy(run));
    if (!clip || owner.deletedAt) return;

    const changes =
      'failure' in outcome
        ? await fail(tx, clip, outcome.failure)
        : await succeed(tx, context, clip, outcome);
    await tx
      .update(clips)
      .set({ ...changes, progress: 1, chargedMonth: null, runId: null, leasedUntil: null, runs: 0 })
      .where(eq(clips.id, clip.id));
  });
}

export const harmonizeJob: Job<{ id: string }> = {
  name: 'harmonize',
  async run(context, { id }) {
    const queued = await findClip(context.db, eq(clips.id, id));
    if (queued?.status !== 'queued') return;
    // The queue frees a crashed server's job only after hours, so each run books its own rescue.
    await queueHarmony(context.db, queued, leaseEnd());
    const clip = await claim(context.db, id);
    if (!clip) return;
    await context.media.withScratch(async (folder) =>
      finish(context, clip, await render(context, clip, folder)),
    );
  },
};

/** A clip goes behind the server's quick jobs, and behind the clips of people with fewer waiting. */
export async function queueHarmony(db: Db, { id, ownerId }: ClipRow, runAt?: Date): Promise<void> {
  const priority = await db.$count(
    clips,
    and(eq(clips.ownerId, ownerId), eq(clips.status, 'queued')),
  );
  await enqueue(db, harmonizeJob, { id }, { runAt, priority });
}
