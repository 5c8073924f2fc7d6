import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Providers } from '@/features/shell/providers';

const form = (capo, error?) => (
  <>
    <Text aria-live="polite">Capo {capo}</Text>
    <TextField label="Correo" hint="Te enviamos un código" error={error} />
  </>
);

test('VoiceOver is told of errors and of live text that changes, and TalkBack is not told twice', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  render(form(0), { wrapper: Providers });
  screen.rerender(form(2));
  screen.rerender(form(2, 'Falta la arroba'));

  const spoken = announce.mock.calls.map(([text]) => text);
  expect(spoken).toEqual(Platform.OS === 'ios' ? ['Capo 2', 'Falta la arroba'] : []);
});
