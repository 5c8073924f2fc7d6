import type { SearchMode, SongHit } from '@salterio/core/contracts/songs';
import { MAX_QUERY_LENGTH } from '@salterio/core/rules/songs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { PagedList } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { SearchField } from '@/components/ui/text-field';
import { DeviceOnlyNotice } from '@/features/songs/device-only-notice';
import { SearchModes } from '@/features/songs/search-modes';
import { SongCover } from '@/features/songs/song-row';
import { useSongSearch } from '@/features/songs/use-song-search';
import { useSettled } from '@/hooks/use-settled';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';

import { useSetlistItems } from './collections';
import { setlistEdits } from './edits';

/** A list may hold a song twice, for a reprise, so this counts instead of refusing. */
export function AddedMark({ setlistId, songId }: { setlistId: string; songId: string }) {
  const { t } = useTranslation();
  const times = useSetlistItems(setlistId).filter((item) => item.songId === songId).length;
  if (times === 0) return <Icon name="add-circle-outline" size={26} tone="accent" />;
  const label = t('setlists.added') + (times > 1 ? ` ×${times}` : '');
  return <Tag icon="checkmark" tone="success" label={label} />;
}

function SongSearch({ setlistId }: { setlistId: string }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [mode, setMode] = useState<SearchMode>('title');
  const pages = useSongSearch({ mode, q: useSettled(typed.trim()) });
  const add = (song: SongHit) =>
    void setlistEdits.addSong(setlistId, song).then(haptics.success, toast.error);

  return (
    <>
      <SearchField
        label={t('songs.search')}
        placeholder={t(`songs.placeholders.${mode}`)}
        maxLength={MAX_QUERY_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <SearchModes value={mode} onChange={setMode} />
      <PagedList
        pages={pages}
        header={pages.fromDevice && <DeviceOnlyNotice />}
        empty={
          <EmptyState icon="search" title={t('songs.none')} hint={t('setlists.nothingFoundHint')} />
        }
        renderItem={(song) => (
          <Row
            title={song.title}
            subtitle={[song.originalKey, song.matchedLine ?? song.artist]
              .filter(Boolean)
              .join(' · ')}
            leading={<SongCover song={song} size={42} />}
            trailing={<AddedMark setlistId={setlistId} songId={song.id} />}
            onPress={() => add(song)}
          />
        )}
      />
    </>
  );
}

export function SongPickerSheet({ setlistId, ...sheet }: SheetControl & { setlistId: string }) {
  const { t } = useTranslation();
  const count = useSetlistItems(setlistId).length;
  return (
    <Sheet
      {...sheet}
      tall
      scroll={false}
      title={t('setlists.addSongs')}
      subtitle={t('setlists.songs', { count })}
      footer={<Button label={t('common.done')} onPress={sheet.onClose} />}>
      <SongSearch setlistId={setlistId} />
    </Sheet>
  );
}
