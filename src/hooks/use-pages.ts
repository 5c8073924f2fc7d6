import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

export type Page<Item> = { items: Item[]; next: string | null };

type PagesOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
};

/** A fetched list that grows page by page. */
export function usePages<Item>({ queryKey, fetchPage, enabled }: PagesOptions<Item>) {
  return useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export type Pages<Item> = ReturnType<typeof usePages<Item>>;
