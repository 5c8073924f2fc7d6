import { type CastChange, castChangedEvent, type CastSession } from '@salterio/core/contracts/cast';
import { SCREEN_WAIT_MS } from '@salterio/core/rules/cast';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { haptics } from '@/lib/haptics';
import { useHasSession } from '@/lib/session';
import { holdSocket, onSocketEvent } from '@/lib/socket';
import { toast } from '@/lib/toast';

import { castActions, sessionsQuery, useCurrentSession } from './store';

/** The sessions that the user may control, kept live while the screen is in view. */
export function useCast() {
  const onScreen = useIsOnScreen();
  const enabled = useHasSession() && onScreen;
  // A church screen that is switched off says nothing, so its absence has to be asked for.
  const query = useQuery({
    ...sessionsQuery,
    enabled,
    staleTime: 0,
    refetchInterval: SCREEN_WAIT_MS,
  });
  const { refetch } = query;

  useEffect(() => {
    if (!enabled) return;
    const stopListening = onSocketEvent(castChangedEvent, castActions.catchUp);
    const release = holdSocket(() => void refetch({ cancelRefetch: false }));
    return () => {
      stopListening();
      release();
    };
  }, [enabled, refetch]);

  return { query, session: useCurrentSession(query.data) };
}

/** A tap on one of the remote's controls. */
export function control({ code }: CastSession, change: CastChange): void {
  haptics.select();
  castActions.push(code, change).catch(toast.error);
}
