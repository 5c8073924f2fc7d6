import { useEffect } from 'react';

import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { progressActions } from './store';

/** Hands what was played signed out to whoever signs in. */
export function GuestProgressKeeper() {
  const accountId = useAccount()?.id;
  useEffect(() => {
    if (accountId) progressActions.adoptGuestProgress().catch(toast.error);
  }, [accountId]);
  return null;
}
