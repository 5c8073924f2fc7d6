import { sortedByTitle } from '@salterio/core/library/offline-search';
import { MAX_QUERY_LENGTH } from '@salterio/core/rules/songs';
import { foldedWords, foldText } from '@salterio/core/text/fold';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/list';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { SearchField } from '@/components/ui/text-field';
import { useSyncReady } from '@/features/sync/collection';

/** A list this short is quicker to read than to filter. */
const FILTER_FROM = 10;

type Listed = { id: string; title: string; artist: string };

type Props<Item> = {
  songs: readonly Item[];
  renderItem: (song: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
};

/** Songs of the user's library, by title, with a filter. */
export function LibraryList<Item extends Listed>({
  songs,
  renderItem,
  header,
  empty,
}: Props<Item>) {
  const { t } = useTranslation();
  const ready = useSyncReady();
  const [filter, setFilter] = useState('');
  const named = sortedByTitle(songs).map((song) => ({
    song,
    names: foldText(`${song.title} ${song.artist}`),
  }));
  const words = foldedWords(filter);
  const shown = named.filter(({ names }) => words.every((word) => names.includes(word)));
  const nothing = songs.length > 0 ? <EmptyState icon="search" title={t('songs.none')} /> : empty;

  return (
    <>
      {(songs.length >= FILTER_FROM || filter !== '') && (
        <SearchField
          label={t('library.filter')}
          maxLength={MAX_QUERY_LENGTH}
          value={filter}
          onChangeText={setFilter}
        />
      )}
      <List
        data={shown}
        extraData={renderItem}
        keyExtractor={({ song }) => song.id}
        renderItem={({ item }) => renderItem(item.song)}
        ListHeaderComponent={
          header && !filter ? (
            <YStack gap={12} paddingBottom={8}>
              {header}
            </YStack>
          ) : null
        }
        ListEmptyComponent={ready ? nothing : <Skeleton />}
      />
    </>
  );
}
