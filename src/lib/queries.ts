import { QueryClient } from '@tanstack/react-query';

import { connectionActions } from './connection';
import { sessionActions } from './session';

/** The cache of fetched data. Offline, a query fails and says so instead of waiting. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
    mutations: { networkMode: 'always' },
  },
});

// What one session fetched is never shown to another.
sessionActions.onTokenChange(() => void queryClient.resetQueries());
connectionActions.onChange((offline) => offline || void queryClient.invalidateQueries());
