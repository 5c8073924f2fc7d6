import { useState } from 'react';

import { useSecondsLeft } from '@/hooks/use-seconds-left';

/** Counts down from the time that was left when the phase came on screen. Later news is ignored. */
export function usePhaseClock(remainingMs: number) {
  const [{ since, startMs }] = useState(() => ({ since: Date.now(), startMs: remainingMs }));
  return { startMs, seconds: useSecondsLeft(since, Math.round(startMs / 1000)) };
}
