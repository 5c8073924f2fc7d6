import type { Favorite } from '@salterio/core/contracts/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SongRow } from '@/features/songs/song-row';
import { useIsOffline } from '@/lib/connection';

import { RowNote } from './row-note';
import { useStoredSong } from './song-store';

/** Says so when the song is not on the device. */
export function FavoriteRow({ favorite, actions }: { favorite: Favorite; actions: ReactNode }) {
  const { t } = useTranslation();
  const stored = useStoredSong(favorite.id);
  const underWay = useIsOffline() ? 'waiting' : 'downloading';
  const state = favorite.downloadedAt ? underWay : 'absent';
  return (
    <SongRow song={stored ?? favorite} actions={actions}>
      {!stored && (
        <RowNote icon="cloud-outline" tone="paid" text={t(`library.downloads.states.${state}`)} />
      )}
    </SongRow>
  );
}
