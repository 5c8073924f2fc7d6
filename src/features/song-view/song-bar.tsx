import type { Song } from '@salterio/core/contracts/songs';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import type { MenuItem } from '@/components/ui/menu-sheet';
import { Header } from '@/components/ui/screen';
import { FavoriteButton } from '@/features/library/favorite-button';
import { SongMenu } from '@/features/library/song-menu';
import { AddToSetlistSheet } from '@/features/setlists/add-to-setlist-sheet';

import type { SongSetup } from './store';

type Props = { song: Song; setup: SongSetup; showsTitle: boolean };

/** The way back, and what can be done with the song as a whole. */
export function SongBar({ song, setup, showsTitle }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<'menu' | 'setlist' | null>(null);
  const { key, capo, notation } = setup;
  const close = () => setOpened(null);
  const addToSetlist: MenuItem = {
    icon: 'add',
    label: t('setlists.addTo'),
    onPress: () => setOpened('setlist'),
  };
  const cast: MenuItem = {
    icon: 'tv-outline',
    label: t('cast.action'),
    onPress: () => router.push({ pathname: '/cast', params: { songId: song.id } }),
  };

  return (
    <>
      <Header
        title={showsTitle ? song.title : ''}
        actions={
          <>
            {!showsTitle && <IconButton {...addToSetlist} />}
            <FavoriteButton song={song} />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.options')}
              onPress={() => setOpened('menu')}
            />
          </>
        }
      />
      <SongMenu
        open={opened === 'menu'}
        onClose={close}
        song={song}
        view={{ key, capo, notation }}
        items={[addToSetlist, cast]}
      />
      <AddToSetlistSheet
        open={opened === 'setlist'}
        onClose={close}
        song={song}
        view={{ key, capo }}
      />
    </>
  );
}
