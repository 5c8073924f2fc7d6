import { mediaUrlOf } from '@salterio/core/contracts/media';
import { eq, sql } from 'drizzle-orm';

import { attachMedia, releaseMediaWhere } from './files';
import type { MediaHolder } from './holder';
import { media } from './tables';
import type { Db } from '../../db/connect';
import { users } from '../accounts/tables';

export const avatarHolder: MediaHolder = {
  name: 'avatar',
  kinds: ['image'],
  shows: async () => true,
};

/** Replaces or removes a user's picture, and returns their new `avatarUrl`. Safe to repeat. */
export function setAvatar(db: Db, userId: string, mediaId: string | null): Promise<string | null> {
  const avatarUrl = mediaId && mediaUrlOf(mediaId);
  return db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (user.avatarUrl === avatarUrl) return avatarUrl;

    await releaseMediaWhere(
      tx,
      sql`${media.ownerId} = ${userId} and ${media.holder} = ${avatarHolder.name}`,
    );
    if (mediaId) await attachMedia(tx, avatarHolder, { id: mediaId, ownerId: userId });
    await tx.update(users).set({ avatarUrl }).where(eq(users.id, userId));
    return avatarUrl;
  });
}
