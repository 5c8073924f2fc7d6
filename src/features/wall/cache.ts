import type { Post } from '@salterio/core/contracts/wall';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { Page } from '@/hooks/use-pages';
import { queryClient } from '@/lib/queries';

export const POST_LISTS_KEY = ['posts', 'lists'];
export const postKey = (id: string) => ['posts', 'one', id];
export const commentsKey = (postId: string) => ['posts', 'comments', postId];

type Topic = 'posts' | 'people' | 'stories' | 'notifications' | 'invites' | 'moderation';

/** Fetches again whatever is on screen of these topics, and marks the rest as old. */
export const refresh = (...topics: Topic[]) =>
  Promise.all(topics.map((topic) => queryClient.invalidateQueries({ queryKey: [topic] })));

/** Edits the loaded pages of every list under `queryKey`, without fetching them again. */
export function editPages<Item>(queryKey: QueryKey, edit: (items: Item[], page: number) => Item[]) {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })),
      },
  );
}

export const dropFromPages = (queryKey: QueryKey, id: string) =>
  editPages<{ id: string }>(queryKey, (items) => items.filter((item) => item.id !== id));

/** Changes a post wherever it is shown. */
export function editPost(id: string, edit: (post: Post) => Post): void {
  queryClient.setQueryData<Post>(postKey(id), (post) => post && edit(post));
  editPages<Post>(POST_LISTS_KEY, (posts) =>
    posts.map((post) => (post.id === id ? edit(post) : post)),
  );
}
