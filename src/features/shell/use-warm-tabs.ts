import { useEffect, useState } from 'react';

import { useIsOnScreen } from '@/hooks/use-is-on-screen';

const PAUSE_MS = 400;

/**
 * How many tabs to keep rendered. It grows by one after each pause, so that a tab is ready before
 * its first tap, and it waits while a song, Stage or a tool is in front.
 */
export function useWarmTabs(total: number): number {
  const [count, setCount] = useState(0);
  const onScreen = useIsOnScreen();
  useEffect(() => {
    if (!onScreen || count >= total) return;
    // Not a transition, which would hold a rising sheet still until it had finished.
    const timer = setTimeout(() => setCount(count + 1), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [onScreen, count, total]);
  return count;
}
