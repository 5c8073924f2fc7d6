import {
  commentCalls,
  postCalls,
  type NewPost,
  type ReactionKind,
} from '@salterio/core/contracts/wall';
import { useQuery } from '@tanstack/react-query';

import { usePages } from '@/hooks/use-pages';
import { unlessGone } from '@/lib/api-error';
import { callApi } from '@/lib/http';

import { commentsKey, POST_LISTS_KEY, postKey } from './cache';

export const FEED_KEY = [...POST_LISTS_KEY, 'feed'];

export const useFeed = () =>
  usePages({
    queryKey: FEED_KEY,
    fetchPage: (cursor, signal) => callApi(postCalls.feed, { query: { cursor } }, { signal }),
  });

export const usePostsOf = (whose: 'ofPerson' | 'ofChurch', id: string) =>
  usePages({
    queryKey: [...POST_LISTS_KEY, whose, id],
    fetchPage: (cursor, signal) =>
      callApi(postCalls[whose], { params: { id }, query: { cursor } }, { signal }),
  });

export const useComments = (id: string) =>
  usePages({
    queryKey: commentsKey(id),
    fetchPage: (cursor, signal) =>
      callApi(commentCalls.list, { params: { id }, query: { cursor } }, { signal }),
  });

export const wallApi = {
  read: (id: string) => callApi(postCalls.read, { params: { id } }),
  publish: (body: NewPost) => callApi(postCalls.create, { body }),
  remove: (id: string) => callApi(postCalls.remove, { params: { id } }).catch(unlessGone),
  react: (id: string, kind: ReactionKind | null) =>
    callApi(postCalls.react, { params: { id }, body: { kind } }),
  comment: (id: string, body: { id: string; text: string }) =>
    callApi(commentCalls.create, { params: { id }, body }),
  removeComment: (id: string) => callApi(commentCalls.remove, { params: { id } }).catch(unlessGone),
};

export const usePost = (id: string) =>
  useQuery({ queryKey: postKey(id), queryFn: () => wallApi.read(id), staleTime: 0 });
