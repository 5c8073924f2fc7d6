import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * Hears a page-turn pedal, which is a small keyboard. The library takes the focus to do so, so it
 * must not be `active` beside a text field. `onPress` says whether it used the key.
 */
export function usePedal(active: boolean, onPress: (key: string) => boolean): void {
  const [arrows, setArrows] = useState(0);
  const { startListening, stopListening } = useKeyEventListener(
    ({ key, repeat, ctrlKey, metaKey, altKey }) => {
      if (!active) return;
      if (!(repeat || ctrlKey || metaKey || altKey)) onPress(key);
      if (Platform.OS === 'android' && key.startsWith('Arrow')) setArrows((count) => count + 1);
    },
    { listenOnMount: false, captureModifiers: true, preventReload: true },
  );

  // On Android an arrow key may also move the focus, so after each one it is taken back.
  useEffect(() => {
    if (!active) return;
    startListening();
    return () => stopListening();
  }, [active, arrows, startListening, stopListening]);
}
