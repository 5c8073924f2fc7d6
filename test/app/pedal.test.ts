import { act, renderHook } from '@testing-library/react-native';
import keys from 'expo-key-event/build/ExpoKeyEventModule';
import { Platform } from 'react-native';

import { usePedal } from '@/features/stage/use-pedal';

// USB's codes on iOS, and Android's own.
const [RIGHT, PAGE_UP] = Platform.select({ ios: ['79', '75'], android: ['22', '92'] });

function press(key: string, more = {}) {
  act(() => {
    if (keys.hasFocus) keys.events.emit('onKeyPress', { key, ...more });
    if (Platform.OS === 'android' && key === RIGHT) keys.hasFocus = false;
  });
}

test('each press of a pedal counts once, and a sheet gets the focus back', () => {
  const onPress = jest.fn();
  const { rerender } = renderHook((active) => usePedal(active, onPress), { initialProps: true });
  press(RIGHT);
  press(RIGHT, { repeat: true });
  press(PAGE_UP);
  expect(onPress.mock.calls).toEqual([['ArrowRight'], ['PageUp']]);

  rerender(false);
  expect(keys.hasFocus).toBe(false);
});

test('a Stage that lies under another hears nothing', () => {
  const [under, over] = [jest.fn(), jest.fn()];
  renderHook(() => usePedal(false, under));
  renderHook(() => usePedal(true, over));
  press(PAGE_UP);
  expect([under.mock.calls, over.mock.calls]).toEqual([[], [['PageUp']]]);
});
