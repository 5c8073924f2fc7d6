import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS announces the keyboard before it moves.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** How far a keyboard that opens from now on reaches up from the screen's lower edge. */
export function useKeyboardCover(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  // Android's figure leaves out the navigation bar under the keys.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
