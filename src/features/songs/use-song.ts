import type { Song } from '@salterio/core/contracts/songs';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { onSongStoreChange, readStoredSong } from '@/features/library/song-store';
import { hasErrorCode } from '@/lib/api-error';
import { queryClient } from '@/lib/queries';

import { recentActions } from './recently-opened';
import { songsApi } from './songs-api';

const KEY = ['songs', 'one'] as const;

/** The device comes first, so a song that is on it never waits for a bad network. */
export async function loadSong(id: string): Promise<Song> {
  try {
    return (await readStoredSong(id).catch(console.error)) ?? (await songsApi.read(id));
  } catch (error) {
    if (hasErrorCode(error, 'not-found')) recentActions.forget(id);
    throw error;
  }
}

export const songQuery = (id: string) =>
  queryOptions({ queryKey: [...KEY, id], queryFn: () => loadSong(id) });

export const useSong = (id: string) => useQuery(songQuery(id));

onSongStoreChange((now, before) => {
  const isNewer = (id: string) =>
    now.songs.has(id) && now.songs.get(id)?.version !== before.songs.get(id)?.version;
  void queryClient.invalidateQueries({
    queryKey: KEY,
    predicate: ({ queryKey }) => isNewer(String(queryKey[KEY.length])),
  });
});
