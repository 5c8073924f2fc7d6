import type { ClipSummary, HarmonyClip } from '@salterio/core/contracts/harmonizer';
import { mediaUrlOf } from '@salterio/core/contracts/media';
import { desc, eq, sql, type SQL } from 'drizzle-orm';

import { refundUse } from './quota';
import { type ClipRow, harmonyClips } from './tables';
import type { Db } from '../../db/connect';
import { releaseMedia } from '../media/files';
import type { MediaHolder } from '../media/holder';

export const clipHolder: MediaHolder = {
  name: 'harmony-clip',
  kinds: ['audio'],
  shows: async (file, viewer) => file.ownerId === viewer.id,
};

export const ownClip = (id: string, ownerId: string) =>
  sql`${harmonyClips.id} = ${id} and ${harmonyClips.ownerId} = ${ownerId}`;

export async function findClip(db: Db, condition: SQL): Promise<ClipRow | undefined> {
  const [clip] = await db.select().from(harmonyClips).where(condition);
  return clip;
}

export function describeClip(clip: ClipRow): HarmonyClip {
  return {
    ...clip,
    sourceUrl: clip.sourceId && mediaUrlOf(clip.sourceId),
    resultUrl: clip.resultId && mediaUrlOf(clip.resultId),
    createdAt: clip.createdAt.toISOString(),
  };
}

export async function listClips(db: Db, ownerId: string): Promise<ClipSummary[]> {
  const { id, title, status, voices, saved, createdAt } = harmonyClips;
  const rows = await db
    .select({ id, title, status, voices, saved, createdAt })
    .from(harmonyClips)
    .where(eq(harmonyClips.ownerId, ownerId))
    .orderBy(desc(createdAt), id);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** The files that a job made for a clip. */
export const resultFilesOf = ({ resultId, arrangement }: ClipRow) => [
  resultId,
  ...(arrangement?.parts.map(({ mediaId }) => mediaId) ?? []),
];

/** Deletes clips with their audio. One that never got its result gives its use back. */
export async function deleteClips(tx: Db, condition: SQL): Promise<ClipRow[]> {
  const clips = await tx.delete(harmonyClips).where(condition).returning();
  for (const clip of clips) {
    await refundUse(tx, clip);
    await releaseMedia(tx, [clip.sourceId, ...resultFilesOf(clip)]);
  }
  return clips;
}
