import { act, fireEvent, screen } from '@testing-library/react-native';

import { es } from '@/lib/i18n/es-dictionary';

import { renderApp } from './support/render-app';
import { stringTone } from '../../dev/audio/string-tone';
import { silentMicrophone } from '../fakes/silence';

test('each visual draws a flat string with native views', async () => {
  const open = jest.spyOn(silentMicrophone, 'open');
  const { samples, sampleRate } = stringTone(109);
  await renderApp('/tuner');
  fireEvent(screen.getByTestId('visual-needle'), 'layout', {
    nativeEvent: { layout: { width: 330, height: 400 } },
  });

  for (const name of Object.values(es.tuner.visuals)) {
    fireEvent.press(screen.getByLabelText(name));
    await act(async () => open.mock.lastCall[0].onSamples(samples, sampleRate));
    expect(screen.getByTestId('tuner-note')).toHaveTextContent('A2');
    expect(screen.getByTestId('tuner-cents')).toHaveTextContent('−16 cents');
  }
});
