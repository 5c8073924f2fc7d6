import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// iOS is `inactive` under its own dialogs and Control Centre, with the app still in view.
const isInForeground = () => AppState.currentState !== 'background';

/** Whether this screen is the one in front, in an app that is in front. */
export function useIsOnScreen(): boolean {
  const inForeground = useSyncExternalStore(watchAppState, isInForeground);
  return useIsFocused() && inForeground;
}
