import { screen } from '@testing-library/react-native';

import { es } from '@/lib/i18n/es-dictionary';

import { renderApp, served } from './support/render-app';
import { APP_ROUTES, pathOf } from '../support/app-routes';

/** Text outside a Text element, which a browser shows and a phone crashes on. */
function looseText(node) {
  const children = Array.isArray(node) ? node : (node.children ?? []);
  return children.flatMap((child) => {
    if (typeof child !== 'string') return looseText(child);
    return /Text|TSpan/.test(node.type) ? [] : [child];
  });
}

describe.each([false, true])('signed in: %s', (signedIn) => {
  test.each(APP_ROUTES)('%s renders', async (route) => {
    await renderApp(pathOf(route, served.ids), { signedIn });
    expect(screen.queryByText(es.common.crashed)).toBeNull();
    expect(screen.queryByText(es.common.missing)).toBeNull();
    expect(screen.getAllByRole(/button|tab/).length).toBeGreaterThan(0);
    expect(looseText(screen.toJSON())).toEqual([]);
  });
});

test('a link to the server opens its screen, without the base address', async () => {
  const base = jest.replaceProperty(process, 'env', { ...process.env, EXPO_BASE_URL: '/app' });
  await renderApp('https://salterio.example.org/app/tuner');
  base.restore();
  expect(screen.getByRole('heading', { name: es.tuner.title })).toBeOnTheScreen();
});

test('no route begins with the base address, which the router would cut off it', () => {
  expect(APP_ROUTES.filter((route) => route.startsWith('/app'))).toEqual([]);
});
