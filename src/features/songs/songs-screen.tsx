import {
  type AdvancedFilters,
  type SearchMode,
  type SongQuery,
} from '@salterio/core/contracts/songs';
import { MAX_QUERY_LENGTH } from '@salterio/core/rules/songs';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip, Strip } from '@/components/ui/chip';
import { PagedList } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { EmptyState } from '@/components/ui/states';
import { SearchField } from '@/components/ui/text-field';
import { AddSongButton } from '@/features/library/add-song-button';
import { LibraryShortcuts } from '@/features/library/library-shortcuts';
import { planActions, useIsPaid } from '@/features/plans/store';
import { useSettled } from '@/hooks/use-settled';
import { useIsOffline } from '@/lib/connection';

import { AdvancedSheet } from './advanced-sheet';
import { DeviceOnlyNotice } from './device-only-notice';
import { CategoryChips, LanguageChips } from './filter-chips';
import { SearchModes } from './search-modes';
import { RecentShelf, ThemeShelves } from './shelves';
import { SongRow } from './song-row';
import { useSongSearch } from './use-song-search';

type Filters = AdvancedFilters & Pick<SongQuery, 'language' | 'category'>;

const countSet = (filters: Filters) => Object.values(filters).filter(Boolean).length;

export function SongsScreen() {
  const { t } = useTranslation();
  const isPaid = useIsPaid();
  const offline = useIsOffline();
  const [text, setText] = useState('');
  const [mode, setMode] = useState<SearchMode>('title');
  const [filters, setFilters] = useState<Filters>({});
  const [advancedOpen, setAdvancedOpen] = useState(false);
  const { language, category, ...chosenAdvanced } = filters;
  // The server would refuse filters left over from a plan or a session that has ended.
  const advanced = isPaid ? chosenAdvanced : {};
  const q = useSettled(text.trim());
  const pages = useSongSearch({ ...advanced, language, category, mode, q });
  const filtered = countSet({ ...advanced, language, category }) > 0;

  const header = (
    <YStack gap={4}>
      <SearchModes value={mode} onChange={setMode} />
      <Strip>
        <Chip
          icon={isPaid ? 'options' : 'sparkles'}
          label={t('songs.advanced.chip', { count: countSet(advanced) })}
          onPress={() =>
            isPaid ? setAdvancedOpen(true) : planActions.offerUpgrade('advancedSearch')
          }
        />
        <LanguageChips
          value={language}
          onChange={(chosen) => setFilters({ ...filters, language: chosen })}
        />
        <CategoryChips
          value={category}
          onChange={(chosen) => setFilters({ ...filters, category: chosen })}
        />
      </Strip>
      {!q && !filtered && (
        <YStack gap={18} paddingTop={6} paddingBottom={4}>
          <YStack gap={10}>
            <LibraryShortcuts />
            {!offline && <ThemeShelves />}
          </YStack>
          <RecentShelf />
          <SectionTitle title={t(pages.fromDevice ? 'songs.onDevice' : 'songs.all')} />
        </YStack>
      )}
    </YStack>
  );

  const suggestLyrics = mode !== 'lyrics' && q !== '';
  const empty = (
    <EmptyState
      icon="search"
      title={t('songs.none')}
      hint={t(suggestLyrics ? 'songs.tryLyrics' : 'songs.tryFewerWords')}
      action={
        suggestLyrics
          ? { label: t('songs.searchLyrics'), onPress: () => setMode('lyrics') }
          : undefined
      }>
      {filtered && (
        <Button kind="plain" label={t('songs.clearFilters')} onPress={() => setFilters({})} />
      )}
      <Button
        kind="plain"
        icon="add"
        label={t('songs.addMissing')}
        onPress={() => router.push('/song-editor')}
      />
    </EmptyState>
  );
  const nothingStored = (
    <EmptyState
      icon="download-outline"
      title={t('library.downloads.none')}
      hint={t('library.favorites.noneHint')}
    />
  );

  return (
    <Screen kind="tab" title={t('common.tabs.songs')} scroll={false} actions={<AddSongButton />}>
      <SearchField
        label={t('songs.search')}
        placeholder={t(`songs.placeholders.${mode}`)}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {pages.fromDevice && <DeviceOnlyNotice />}
      <PagedList
        pages={pages}
        header={header}
        empty={offline && !q && !filtered ? nothingStored : empty}
        renderItem={(song) => <SongRow song={song} />}
      />
      <AdvancedSheet
        open={advancedOpen}
        onClose={() => setAdvancedOpen(false)}
        filters={advanced}
        onApply={(chosen) => setFilters({ ...chosen, language, category })}
      />
    </Screen>
  );
}
