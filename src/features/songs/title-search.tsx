import type { SongHit } from '@salterio/core/contracts/songs';
import { MAX_QUERY_LENGTH } from '@salterio/core/rules/songs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/states';
import { SearchField } from '@/components/ui/text-field';
import { useSettled } from '@/hooks/use-settled';

import { DeviceOnlyNotice } from './device-only-notice';
import { SongRow } from './song-row';
import { useSongSearch } from './use-song-search';

const inCatalog = (song: SongHit) => !song.ownerId;

type Props = { catalogOnly?: boolean; onChoose: (song: SongHit) => void };

/** Fills a sheet in which one song is chosen. */
export function TitleSearch({ catalogOnly, onChoose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const pages = useSongSearch({ mode: 'title', q: useSettled(typed.trim()) });
  const shown =
    catalogOnly && pages.data ? { ...pages, data: pages.data.filter(inCatalog) } : pages;
  return (
    <>
      <SearchField
        label={t(catalogOnly ? 'songs.searchCatalog' : 'songs.searchTitle')}
        maxLength={MAX_QUERY_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <PagedList
        pages={shown}
        header={pages.fromDevice && <DeviceOnlyNotice />}
        empty={<EmptyState icon="search" title={t('songs.none')} hint={t('songs.noTitleHint')} />}
        renderItem={(song) => <SongRow song={song} actions={null} onPress={() => onChoose(song)} />}
      />
    </>
  );
}
