import {
  setlistEntity,
  setlistItemEntity,
  type Setlist,
  type SetlistItem,
} from '@salterio/core/contracts/setlists';
import { inOrder } from '@salterio/core/setlists/order';

import { keepSongs } from '@/features/library/song-store';
import { syncedCollection, useRecord, useRecords } from '@/features/sync/collection';
import { currentEngine } from '@/features/sync/store';

export const setlists = syncedCollection(setlistEntity);
export const setlistItems = syncedCollection(setlistItemEntity);

export const itemsIn = (setlistId: string, items = setlistItems.all()): SetlistItem[] =>
  inOrder(items.filter((item) => item.setlistId === setlistId));

export const leaderIdOf = ({ members }: Setlist) =>
  members.find(({ role }) => role === 'leader')?.userId;

const latestFirst = (a: Setlist, b: Setlist) =>
  b.date.localeCompare(a.date) || a.name.localeCompare(b.name);

export function useSetlists(): Setlist[] {
  const all = useRecords(setlists);
  return [...all].sort(latestFirst);
}

export const useSetlist = (id: string) => useRecord(setlists, id);

export function useSetlistItems(setlistId: string): SetlistItem[] {
  const all = useRecords(setlistItems);
  return itemsIn(setlistId, all);
}

function keepTheirSongs() {
  // Before the records are read there seem to be none, and that would drop every song.
  if (!currentEngine()) return;
  const songIds = setlistItems.all().map(({ songId }) => songId);
  keepSongs('setlists', songIds).catch(console.error);
}
setlistItems.subscribe(keepTheirSongs);
keepTheirSongs();
