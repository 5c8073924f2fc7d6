import { libraryCalls } from '@salterio/core/contracts/library';
import type { SongSource } from '@salterio/core/library/downloads';
import { SYNC_TIMEOUT_MS } from '@salterio/core/rules/sync';

import { callApi } from '@/lib/http';

const patiently = { timeout: SYNC_TIMEOUT_MS };

export const songSource: SongSource = {
  versions: async (ids) =>
    (await callApi(libraryCalls.versions, { body: { ids } }, patiently)).items,
  songs: async (ids) => (await callApi(libraryCalls.download, { body: { ids } }, patiently)).items,
};

export const fetchChurchSongs = (cursor: string | undefined) =>
  callApi(libraryCalls.churchSongs, { query: { cursor } });
