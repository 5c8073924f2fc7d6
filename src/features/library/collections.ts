import { favoriteEntity, ownSongEntity } from '@salterio/core/contracts/library';

import { syncedCollection } from '@/features/sync/collection';

export const favorites = syncedCollection(favoriteEntity);
export const ownSongs = syncedCollection(ownSongEntity);
