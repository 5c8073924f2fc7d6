import { useIsPaid } from '@/features/plans/store';

import { useClips } from './harmonizer-api';

/** This month's generations; null when there is no limit or it is not known. */
export function useRemaining(): number | null {
  const remaining = useClips().data?.remaining ?? null;
  // A purchase counts at once, before the list is read again.
  return useIsPaid() ? null : remaining;
}
