import { inviteCalls } from '@salterio/core/contracts/invites';
import { useQuery } from '@tanstack/react-query';

import { usePages } from '@/hooks/use-pages';
import { callApi } from '@/lib/http';

export const useInviteProgress = () =>
  useQuery({
    queryKey: ['invites', 'progress'],
    queryFn: () => callApi(inviteCalls.progress, {}),
    staleTime: 0,
  });

/** `accepted` is in the key, so that the list is read again when the count changes. */
export const useInvites = (accepted: number) =>
  usePages({
    queryKey: ['invites', 'list', accepted],
    fetchPage: (cursor) => callApi(inviteCalls.list, { query: { cursor } }),
  });

/** Profile setup passes `token`, since its session is not open on the device yet. */
export const acceptInvite = (code: string, token?: string) =>
  callApi(inviteCalls.accept, { body: { code } }, { token });
