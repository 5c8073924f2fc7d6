import type { Language } from '@salterio/core/contracts/common';
import { songCalls, type ShelfId, type SongQuery } from '@salterio/core/contracts/songs';

import { callApi } from '@/lib/http';

export const songsApi = {
  search: (query: SongQuery, signal?: AbortSignal) =>
    callApi(songCalls.search, { query }, { signal }),
  shelf: (id: ShelfId, query: { language?: Language; cursor?: string }) =>
    callApi(songCalls.shelf, { params: { id }, query }),
  read: (id: string) => callApi(songCalls.read, { params: { id } }),
};
