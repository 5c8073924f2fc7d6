import { type Media, mediaUrlOf } from '@salterio/core/contracts/media';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { MediaHolder } from './holder';
import { media, type MediaRow } from './tables';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { enqueue, type Job } from '../../jobs';
import { Refusal, signInRequired } from '../../refusal';
import { users } from '../accounts/tables';

/** A file in a scratch folder that is fit to be served. */
export type CleanFile = { path: string } & Pick<
  typeof media.$inferInsert,
  'kind' | 'contentType' | 'width' | 'height' | 'seconds'
>;

export function describeMedia({ id, kind, width, height, seconds }: Omit<Media, 'url'>): Media {
  return { id, url: mediaUrlOf(id), kind, width, height, seconds };
}

/** Moves a file into the store. Without a holder, it is swept unless something attaches it. */
export async function storeMedia(
  tx: Db,
  context: Context,
  { path, ...file }: CleanFile,
  { ownerId, holder }: { ownerId: string; holder?: MediaHolder },
): Promise<MediaRow> {
  // The lock makes an account's deletion wait, so that its erasure finds this file.
  const [owner] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, ownerId), isNull(users.deletedAt)))
    .for('no key update');
  if (!owner) throw signInRequired();

  const [row] = await tx
    .insert(media)
    .values({ ...file, ownerId, holder: holder?.name, createdAt: context.clock.now() })
    .returning();
  await context.media.keep(row.id, path);
  return row;
}

/** Claims an upload for one piece of content. It must be the owner's, unused and of a fit kind. */
export async function attachMedia(
  tx: Db,
  holder: MediaHolder,
  { id, ownerId }: { id: string; ownerId: string },
): Promise<Media> {
  const [row] = await tx
    .update(media)
    .set({ holder: holder.name })
    .where(
      and(
        eq(media.id, id),
        eq(media.ownerId, ownerId),
        isNull(media.holder),
        inArray(media.kind, holder.kinds),
      ),
    )
    .returning();
  if (!row) throw new Refusal(400, 'media-missing', 'No such unused upload of yours');
  return describeMedia(row);
}

export const removeFilesJob: Job<{ ids: string[] }> = {
  name: 'media-remove-files',
  async run(context, { ids }) {
    for (const id of ids) await context.media.remove(id);
  },
};

/** The rows go with the transaction, and a job that commits with it deletes the files. */
export async function releaseMediaWhere(tx: Db, condition: SQL): Promise<void> {
  const rows = await tx.delete(media).where(condition).returning({ id: media.id });
  if (rows.length > 0) await enqueue(tx, removeFilesJob, { ids: rows.map(({ id }) => id) });
}

/** Stops serving the files and deletes them. */
export function releaseMedia(tx: Db, ids: readonly (string | null)[]): Promise<void> {
  const given = ids.filter((id) => id !== null);
  return releaseMediaWhere(tx, inArray(media.id, given));
}
