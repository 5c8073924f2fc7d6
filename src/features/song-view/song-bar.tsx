import type { Song } from '@salterio/core/contracts/songs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Header } from '@/components/ui/screen';
import { FavoriteButton } from '@/features/library/favorite-button';
import { SongMenu } from '@/features/library/song-menu';

import type { SongSetup } from './store';

type Props = { song: Song; setup: SongSetup; showsTitle: boolean };

/** The way back, and what can be done with the song as a whole. */
export function SongBar({ song, setup, showsTitle }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<'menu' | null>(null);
  const { key, capo, notation } = setup;
  const close = () => setOpened(null);

  return (
    <>
      <Header
        title={showsTitle ? song.title : ''}
        actions={
          <>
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
      />
    </>
  );
}
