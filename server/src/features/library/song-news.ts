import { songChangedEvent } from '@salterio/core/contracts/library';
import { eq } from 'drizzle-orm';

import type { Db } from '../../db/connect';
import { enqueue, type Job } from '../../jobs';
import { userRoom } from '../../realtime/rooms';
import { emitEvent } from '../../realtime/sockets';
import { setlistItems, setlistMembers } from '../setlists/tables';

/** A job, so that nobody hears of an edit before it is committed. */
export const songNewsJob: Job<{ id: string; userIds: string[] }> = {
  name: 'song-news',
  run: async ({ io }, { id, userIds }) =>
    emitEvent(io.to(userIds.map(userRoom)), songChangedEvent, { id }),
};

/** Tells the bands that play a song to fetch it again. */
export async function tellBandsOfEdit(tx: Db, id: string): Promise<void> {
  const members = await tx
    .selectDistinct({ userId: setlistMembers.userId })
    .from(setlistItems)
    .innerJoin(setlistMembers, eq(setlistMembers.setlistId, setlistItems.setlistId))
    .where(eq(setlistItems.songId, id));
  const userIds = members.map(({ userId }) => userId);
  if (userIds.length > 0) await enqueue(tx, songNewsJob, { id, userIds });
}
