import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { useIsOnScreen } from './use-is-on-screen';

/** Keeps the display on while this screen is in view. */
export function useStayAwake(enabled = true): void {
  const tag = useId();
  // A browser drops its wake lock when the tab is hidden, so each return takes a new one.
  const active = useIsOnScreen() && enabled;
  useEffect(() => {
    if (!active) return;
    // Browsers refuse over plain HTTP and on a low battery. The screen then sleeps as usual.
    const held = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () => void held.then((isHeld) => (isHeld ? deactivateKeepAwake(tag) : undefined));
  }, [active, tag]);
}
