import type { SongHit } from '@salterio/core/contracts/songs';
import type { PostSong } from '@salterio/core/contracts/wall';
import { keyName, parseKey } from '@salterio/core/music/key';
import { MAX_QUERY_LENGTH } from '@salterio/core/rules/songs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PagedList } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';
import { SearchField } from '@/components/ui/text-field';
import { KeyPicker } from '@/features/chart/key-picker';
import { SongRow } from '@/features/songs/song-row';
import { songsApi } from '@/features/songs/songs-api';
import { usePages } from '@/hooks/use-pages';
import { useSettled } from '@/hooks/use-settled';

import { SongAttachment } from './song-attachment';

/** Own and church songs are left out, since most readers could not open them. */
async function searchCatalog(q: string, cursor: string | undefined, signal: AbortSignal) {
  const page = await songsApi.search({ mode: 'title', q, cursor }, signal);
  return { ...page, items: page.items.filter((song) => !song.ownerId) };
}

function CatalogSearch({ onPick }: { onPick: (song: SongHit) => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const title = useSettled(typed.trim());
  const pages = usePages({
    queryKey: ['songs', 'catalog', title],
    fetchPage: (cursor, signal) => searchCatalog(title, cursor, signal),
  });
  return (
    <>
      <SearchField
        label={t('wall.compose.songSearch')}
        maxLength={MAX_QUERY_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <PagedList
        pages={pages}
        empty={
          <EmptyState icon="search" title={t('songs.none')} hint={t('wall.compose.noSongsHint')} />
        }
        renderItem={(song) => <SongRow song={song} onPress={() => onPick(song)} />}
      />
    </>
  );
}

type Props = { song: PostSong | null; onChange: (song: PostSong | null) => void };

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
        <CatalogSearch onPick={pick} />
      </Sheet>
    </>
  );
}
