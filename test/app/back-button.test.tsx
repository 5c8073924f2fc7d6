import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { es } from '@/lib/i18n/es-dictionary';

import { renderApp } from './support/render-app';

const handlers = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  handlers.add(handler);
  return { remove: () => handlers.delete(handler) };
});

const pressBack = () => act(() => void [...handlers].findLast((handler) => handler()));

test('back leaves a measurement for the EQ assistant’s first step', async () => {
  await renderApp('/eq');
  fireEvent.press(screen.getByText(es.eq.start));
  expect(screen.queryByText(es.eq.start)).toBeNull();
  pressBack();
  expect(screen.getByText(es.eq.start)).toBeOnTheScreen();
});

test('back pauses Sanctuary', async () => {
  await renderApp('/games/sanctuary/1');
  pressBack();
  expect(await screen.findByText(es.sanctuary.resume)).toBeOnTheScreen();
});
