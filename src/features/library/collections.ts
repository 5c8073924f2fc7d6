import type { Account } from '@salterio/core/contracts/accounts';
import { favoriteEntity, ownSongEntity } from '@salterio/core/contracts/library';

import { requireAccount } from '@/features/accounts/gate';
import { syncedCollection } from '@/features/sync/collection';
import { localAccount } from '@/features/sync/store';
import { sessionActions } from '@/lib/session';

export const favorites = syncedCollection(favoriteEntity);
export const ownSongs = syncedCollection(ownSongEntity);

/** The library's owner, by way of sign-in. An expired session will do, as changes can wait. */
export async function requireLibrary(): Promise<Account | null> {
  const account = sessionActions.account() ?? (await requireAccount());
  await localAccount();
  return account;
}
