import type { SongHit } from '@salterio/core/contracts/songs';
import type { PostSong } from '@salterio/core/contracts/wall';
import { keyName, parseKey } from '@salterio/core/music/key';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { KeyPicker } from '@/features/chart/key-picker';
import { TitleSearch } from '@/features/songs/title-search';

import { SongAttachment } from './song-attachment';

type Props = { song: PostSong | null; onChange: (song: PostSong | null) => void };

/** Own and church songs are left out, since most readers could not open them. */
export function SongField({ song, onChange }: Props) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const key = song && parseKey(song.key);

  function pick({ id, title, artist, category, originalKey }: SongHit) {
    onChange({ id, title, artist, category, key: originalKey });
    setPicking(false);
  }

  return (
    <>
      {song ? (
        <Card paddingTop={6}>
          <SongAttachment
            song={song}
            actions={
              <IconButton
                kind="neutral"
                size={30}
                icon="close"
                label={t('wall.compose.removeSong')}
                onPress={() => onChange(null)}
              />
            }
            onPress={() => setPicking(true)}
          />
          {key && (
            <KeyPicker
              value={key}
              onChange={(chosen) => onChange({ ...song, key: keyName(chosen) })}
            />
          )}
        </Card>
      ) : (
        <Button
          kind="soft"
          icon="musical-notes"
          label={t('wall.compose.addSong')}
          onPress={() => setPicking(true)}
        />
      )}
      <Sheet
        tall
        scroll={false}
        open={picking}
        title={t('wall.compose.addSong')}
        onClose={() => setPicking(false)}>
        <TitleSearch catalogOnly onChoose={pick} />
      </Sheet>
    </>
  );
}
