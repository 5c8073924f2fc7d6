import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Providers } from '@/features/shell/providers';
import { setUpTranslations } from '@/lib/i18n/setup';

const KEYBOARD_HEIGHT = 300;

function moveKeyboard(way: 'Show' | 'Hide') {
  const event = { endCoordinates: { height: KEYBOARD_HEIGHT } };
  act(() => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${way}`, event);
    DeviceEventEmitter.emit(`keyboardDid${way}`, event);
  });
}

const sheet = (onClose = () => {}) => (
  <Sheet open tall title="Lista" onClose={onClose}>
    {null}
  </Sheet>
);

beforeAll(async () => {
  await setUpTranslations();
  // The sheet's slide would go on outside act().
  jest.useFakeTimers();
});
afterEach(() => moveKeyboard('Hide'));

test('a sheet ends above the keyboard', async () => {
  render(sheet(), { wrapper: Providers });
  moveKeyboard('Show');
  expect(await screen.findByLabelText('Lista')).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT + 12,
  });
});

test('a sheet does not open under the keyboard of its screen', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  moveKeyboard('Show');
  render(sheet(), { wrapper: Providers });
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a sheet keeps its turn at the back button when it renders again', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(sheet(), { wrapper: Providers });
  screen.rerender(sheet(onClose));
  expect(listen).toHaveBeenCalledTimes(1);
  expect(listen.mock.lastCall[1]()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
