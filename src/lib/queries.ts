import { QueryClient } from '@tanstack/react-query';

import { connectionActions } from './connection';
import { sessionActions } from './session';

const REFRESH_GAP_MS = 4000;

/** The cache of fetched data. Offline, a query fails and says so instead of waiting. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
    mutations: { networkMode: 'always' },
  },
});

// What one session fetched is never shown to another.
sessionActions.onTokenChange(() => void queryClient.resetQueries());

// One call that keeps failing among others that succeed looks like an endless run of
// reconnections, so refreshes keep their distance.
let nextRefreshAtMs = 0;
connectionActions.onChange((offline) => {
  if (offline || nextRefreshAtMs > Date.now()) return;
  nextRefreshAtMs = Math.max(Date.now(), nextRefreshAtMs + REFRESH_GAP_MS);
  setTimeout(() => void queryClient.invalidateQueries(), nextRefreshAtMs - Date.now());
});
