import { formatPassage } from '@salterio/core/bible/passage';
import { loadReferenceReader } from '@salterio/core/bible/references';
import type { Language } from '@salterio/core/contracts/common';
import type { NewPost, Post } from '@salterio/core/contracts/wall';
import { and, eq, isNull } from 'drizzle-orm';

import { findPost } from './read-posts';
import { posts } from './tables';
import { postHolder } from './visibility';
import type { Context } from '../../context';
import { found, Refusal } from '../../refusal';
import type { Caller } from '../accounts/sessions';
import { attachMedia } from '../media/files';
import { songs } from '../songs/tables';

/** Written out, a reference means the same to readers of both languages. "Jn" does not. */
async function writtenOut(reference: string, language: Language): Promise<string> {
  const reading = (await loadReferenceReader()).read(reference, language);
  if (reading.kind !== 'passage') throw new Refusal(400, 'no-such-passage', 'No such passage');
  return formatPassage(reading.ranges, language);
}

export async function publishPost(context: Context, user: Caller, post: NewPost): Promise<Post> {
  const { db, clock } = context;
  const { id, type, text, imageId, song } = post;
  const verseRef = post.verseRef && (await writtenOut(post.verseRef, user.language));
  if (song && !(await db.$count(songs, and(eq(songs.id, song.id), isNull(songs.ownerId))))) {
    throw new Refusal(400, 'not-a-catalog-song', 'The catalog has no such song');
  }

  await db.transaction(async (tx) => {
    const fields = { id, type, text, verseRef, songId: song?.id, songKey: song?.key };
    const [isNew] = await tx
      .insert(posts)
      .values({ ...fields, authorId: user.id, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: posts.id });
    if (!isNew || !imageId) return;
    await attachMedia(tx, postHolder, { id: imageId, ownerId: user.id });
    await tx.update(posts).set({ imageId }).where(eq(posts.id, id));
  });
  return found(await findPost(db, user.id, id, eq(posts.authorId, user.id)));
}
