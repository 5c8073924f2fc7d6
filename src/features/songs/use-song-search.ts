import type { SongQuery } from '@salterio/core/contracts/songs';

import { usePages } from '@/hooks/use-pages';

import { songsApi } from './songs-api';

export const useSongSearch = (query: SongQuery) =>
  usePages({
    queryKey: ['songs', 'search', query],
    fetchPage: (cursor, signal) => songsApi.search({ ...query, cursor }, signal),
  });
