import { outlineEntity } from '@salterio/core/contracts/sermons';

import { syncedCollection, useRecords } from '@/features/sync/collection';

export const outlines = syncedCollection(outlineEntity);

/** The user's outlines, the last edited first. */
export function useOutlines() {
  return [...useRecords(outlines)].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
}
