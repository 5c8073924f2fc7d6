import type { Setlist, SetlistDetails, SetlistItem } from '@salterio/core/contracts/setlists';
import type { SongHit } from '@salterio/core/contracts/songs';
import { MAX_SETLIST_SONGS } from '@salterio/core/rules/setlists';
import { placeAt } from '@salterio/core/setlists/order';
import { takeTurns } from '@salterio/core/storage/turns';
import type { Draft } from '@salterio/core/sync/entity';
import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/lib/api-error';
import { sessionActions } from '@/lib/session';

import { itemsIn, setlistItems, setlists } from './collections';

export type SongToAdd = Pick<SongHit, 'id' | 'title' | 'originalKey'>;
export type ItemChoices = Partial<Pick<SetlistItem, 'key' | 'capo' | 'sectionOrder' | 'note'>>;

async function place(item: Omit<Draft<SetlistItem>, 'position'>, index: number) {
  const items = itemsIn(item.setlistId);
  if (items.length >= MAX_SETLIST_SONGS && !setlistItems.get(item.id)) {
    throw new ApiError(409, 'setlist-full', 'The setlist is full');
  }
  await setlistItems.save(placeAt<Draft<SetlistItem>>(items, item, index));
}

async function create(details: SetlistDetails): Promise<string> {
  const account = sessionActions.account();
  if (!account) throw new ApiError(401, 'sign-in-required', 'Sign in first');
  const { id: userId, displayName, avatarUrl } = account;
  const id = randomUUID();
  const members = [{ userId, displayName, avatarUrl, role: 'leader' as const }];
  await setlists.save({ ...details, id, ownerId: userId, members });
  return id;
}

// Each edit reads what the one before it stored, however fast the taps come.
const inTurn = takeTurns();

/** Edits that work with no connection. Each resolves once it is stored on the device. */
export const setlistEdits = {
  create,

  describe: (setlist: Setlist, details: SetlistDetails) =>
    setlists.save({ ...setlist, ...details }),

  /** The copy is the caller's own, with no other members. */
  async duplicate({ id }: Setlist, details: SetlistDetails): Promise<string> {
    const setlistId = await create(details);
    await setlistItems.save(itemsIn(id).map((item) => ({ ...item, id: randomUUID(), setlistId })));
    return setlistId;
  },

  /** The server takes the items with the list. */
  remove: ({ id }: Setlist) => setlists.remove(id),

  addSong(setlistId: string, { id: songId, title, originalKey }: SongToAdd, choices?: ItemChoices) {
    const usual = { key: originalKey, capo: 0, sectionOrder: [], note: '' };
    const item = { id: randomUUID(), setlistId, songId, title, ...usual, ...choices };
    return inTurn(() => place(item, Infinity));
  },

  /** Also brings back an item that was removed. */
  placeItem: (item: SetlistItem, index: number) =>
    inTurn(() => place(setlistItems.get(item.id) ?? item, index)),

  changeItem: (id: string, choices: ItemChoices) =>
    inTurn(async () => {
      const item = setlistItems.get(id);
      if (item) await setlistItems.save({ ...item, ...choices });
    }),

  removeItem: (id: string) => inTurn(() => setlistItems.remove(id)),
};
