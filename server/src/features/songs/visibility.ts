import { isNull, sql, type SQL } from 'drizzle-orm';

import { songs } from './tables';

/** The catalog, the user's own songs, and those that a present member shares with their church. */
export function visibleTo(userId: string | null): SQL {
  if (!userId) return isNull(songs.ownerId);
  return sql`(${songs.ownerId} is null or ${songs.ownerId} = ${userId}
    or (${songs.ownerId}, ${songs.churchId}) in (
      select mate.id, mate.church_id from users mate
      join users viewer using (church_id) where viewer.id = ${userId}))`;
}
