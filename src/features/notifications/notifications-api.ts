import { notificationCalls, type Notification } from '@salterio/core/contracts/notifications';
import { useQuery } from '@tanstack/react-query';

import { editPages, refresh } from '@/features/wall/cache';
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
  // A list that was left meanwhile is not fetched again until after its next visit has shown it.
  const readAt = new Date().toISOString();
  let reached = false;
  editPages<Notification>(LIST_KEY, (items) =>
    items.map((item) => {
      reached ||= item.id === throughId;
      return reached && !item.readAt ? { ...item, readAt } : item;
    }),
  );
  void refresh('notifications');
}
