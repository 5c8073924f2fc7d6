import {
  moderationCalls,
  type Action,
  type QueueView,
  type Reason,
  type Target,
} from '@salterio/core/contracts/moderation';
import { useQuery } from '@tanstack/react-query';

import { refresh } from '@/features/wall/cache';
import { usePages } from '@/hooks/use-pages';
import { callApi } from '@/lib/http';

export const useCases = (view: QueueView) =>
  usePages({
    queryKey: ['moderation', 'queue', view],
    fetchPage: (cursor) => callApi(moderationCalls.queue, { query: { view, cursor } }),
  });

export const useOutcome = (id: string) =>
  useQuery({
    queryKey: ['moderation', 'outcome', id],
    queryFn: () => callApi(moderationCalls.outcome, { params: { id } }),
  });

export const useSuspension = (enabled: boolean) =>
  useQuery({
    queryKey: ['moderation', 'suspension'],
    queryFn: () => callApi(moderationCalls.suspension, {}),
    enabled,
  });

export async function sendReport(target: Target, reason: Reason): Promise<void> {
  await callApi(moderationCalls.report, { body: { ...target, reason } });
  // This may have been the report that hides it.
  void refresh('posts', 'moderation');
}

/** The queue is read again after a refusal too, since another moderator may have got there first. */
export const sendDecision = (body: Target & { action: Action; reason?: Reason }) =>
  callApi(moderationCalls.decide, { body }).finally(() => {
    void refresh('posts', 'stories');
    return refresh('moderation');
  });
