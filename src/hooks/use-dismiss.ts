import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's back button calls `dismiss` instead of leaving the screen. */
export function useDismiss(active: boolean, dismiss: () => void): void {
  // The newest listener is asked first, so a render must not move a covered sheet to the front.
  const onBack = useEffectEvent(dismiss);
  useEffect(() => {
    if (!active) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
