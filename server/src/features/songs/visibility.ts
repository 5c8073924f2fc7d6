import { isNull, sql, type SQL } from 'drizzle-orm';

import { songs } from './tables';

/**
 * The catalog, the user's own songs, those that a present member shares with their church, and
 * those that their owners have put in one of the user's setlists.
 */
export function visibleTo(userId: string | null): SQL {
  if (!userId) return isNull(songs.ownerId);
  return sql`(${songs.ownerId} is null or ${songs.ownerId} = ${userId}
    or (${songs.ownerId}, ${songs.churchId}) in (
      select mate.id, mate.church_id from users mate
      join users viewer using (church_id) where viewer.id = ${userId})
    or ${songs.id} in (
      select song_id from lent_songs join setlist_items using (setlist_id, song_id)
      join setlist_members using (setlist_id) where user_id = ${userId}))`;
}
