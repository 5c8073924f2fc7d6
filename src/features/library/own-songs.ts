import { ownSongEntity, type OwnSong } from '@salterio/core/contracts/library';
import { replacing } from '@salterio/core/library/collision';
import { zipSongs } from '@salterio/core/library/export-zip';
import { MAX_OWN_SONGS } from '@salterio/core/rules/library';
import type { SongFields } from '@salterio/core/songs/song-fields';
import type { Draft } from '@salterio/core/sync/entity';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { recentActions } from '@/features/songs/recently-opened';
import { localAccount } from '@/features/sync/store';
import { ApiError } from '@/lib/api-error';
import { shareFile } from '@/lib/share';

import { favorites, ownSongs } from './collections';

const read = async (id: string) =>
  (await (await localAccount())?.engine.readWhole(ownSongEntity, id)) ?? null;

export const ownSongActions = {
  read,

  /** Returns the new songs' ids. */
  async add(songs: readonly SongFields[], churchId: string | null): Promise<string[]> {
    if (ownSongs.all().length + songs.length > MAX_OWN_SONGS) {
      throw new ApiError(409, 'library-full', 'There is no room for more own songs');
    }
    const added = songs.map((fields) => ({ ...fields, id: randomUUID(), churchId, replaces: [] }));
    await ownSongs.save(added);
    return added.map(({ id }) => id);
  },

  /** `replaces` names the text that the edit began from, which a sync may have overtaken since. */
  replace: (song: Draft<OwnSong>) => ownSongs.save(song),

  async shareWith(id: string, churchId: string | null) {
    const song = await read(id);
    if (song) await ownSongs.save({ ...song, churchId, replaces: replacing(song) });
  },

  async remove(id: string) {
    await favorites.remove(id);
    await ownSongs.remove(id);
    recentActions.forget(id);
  },

  async exportAll() {
    const songs = await Promise.all(ownSongs.all().map(({ id }) => read(id)));
    const zip = zipSongs(songs.filter((song) => song !== null));
    await shareFile(`${t('library.own.title')}.zip`, zip, 'application/zip');
  },
};
