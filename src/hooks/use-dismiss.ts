import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's back button calls `dismiss` instead of leaving the screen. */
export function useDismiss(active: boolean, dismiss: () => void): void {
  useEffect(() => {
    if (!active) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, [active, dismiss]);
}
