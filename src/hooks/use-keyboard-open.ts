import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void) {
  const shown = Keyboard.addListener('keyboardDidShow', onChange);
  const hidden = Keyboard.addListener('keyboardDidHide', onChange);
  return () => [shown, hidden].forEach((listener) => listener.remove());
}

export const useKeyboardOpen = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
