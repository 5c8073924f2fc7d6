import { notificationCalls } from '@salterio/core/contracts/notifications';
import { useQuery } from '@tanstack/react-query';

import { refresh } from '@/features/wall/cache';
import { usePages } from '@/hooks/use-pages';
import { callApi } from '@/lib/http';

const LIST_KEY = ['notifications', 'list'];
const UNREAD_KEY = ['notifications', 'unread'];

export const useNotifications = () =>
  usePages({
    queryKey: LIST_KEY,
    fetchPage: (cursor) => callApi(notificationCalls.list, { query: { cursor } }),
  });

export const useUnreadCount = () =>
  useQuery({ queryKey: UNREAD_KEY, queryFn: () => callApi(notificationCalls.unread, {}) }).data
    ?.count ?? 0;

export async function markRead(throughId: string): Promise<void> {
  await callApi(notificationCalls.markRead, { body: { throughId } });
  void refresh('notifications');
}
