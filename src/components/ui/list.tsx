import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement, type ReactNode } from 'react';

import { GUTTER } from '@/constants/metrics';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import type { Pages } from '@/hooks/use-pages';

import { Skeleton } from './skeleton';
import { ErrorNotice, ErrorState } from './states';

/** A long list that fills the rest of a Screen or Sheet with `scroll={false}`. */
export function List<Item>(props: FlashListProps<Item>) {
  const paddingBottom = useBottomSpace();
  return (
    <View flex={1} minHeight={0} marginHorizontal={-GUTTER}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        {...props}
      />
    </View>
  );
}

type PagedProps<Item> = Pick<FlashListProps<Item>, 'ItemSeparatorComponent' | 'getItemType'> & {
  pages: Pages<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
};

/** A List of `usePages`, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>(props: PagedProps<Item>) {
  const { pages, renderItem, header, empty, ...list } = props;
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = pages;
  const [pulled, setPulled] = useState(false);
  const pending = error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
  const more = error ? (
    <ErrorNotice error={error} onRetry={fetchNextPage} />
  ) : (
    pages.isFetchingNextPage && <Skeleton rows={2} />
  );

  return (
    <List
      {...list}
      data={data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <YStack gap={8}>
          {pages.isRefetchError && <ErrorNotice error={error} onRetry={refetch} />}
          {header}
        </YStack>
      }
      ListEmptyComponent={data ? empty : pending}
      ListFooterComponent={(hasNextPage && more) || null}
      onEndReached={() => hasNextPage && !isFetching && !error && void fetchNextPage()}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void refetch().then(() => setPulled(false));
      }}
    />
  );
}
