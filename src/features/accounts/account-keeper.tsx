import { accountChangedEvent } from '@salterio/core/contracts/accounts';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { preferenceActions } from '@/lib/preferences';
import { sessionActions, useHasSession } from '@/lib/session';
import { holdSocket, onSocketEvent } from '@/lib/socket';

import { refreshAccount, saveProfile } from './accounts-api';

/** The account's language is only what the next device starts in, so a failure here can pass. */
function shareLanguage() {
  const language = preferenceActions.language();
  if (language !== sessionActions.account()?.language) saveProfile({ language }).catch(() => {});
}

/** Keeps the stored account as the server has it. */
export function AccountKeeper() {
  const enabled = useHasSession();
  const { refetch } = useQuery({ queryKey: ['account'], queryFn: refreshAccount, enabled });

  useEffect(() => {
    if (!enabled) return;
    const stops = [
      // Reading at each connection finds what changed meanwhile, and a revoked session too.
      holdSocket(() => void refetch({ cancelRefetch: false })),
      onSocketEvent(accountChangedEvent, sessionActions.update),
      preferenceActions.subscribe(shareLanguage),
    ];
    return () => stops.forEach((stop) => stop());
  }, [enabled, refetch]);

  return null;
}
