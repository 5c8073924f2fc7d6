import { songCalls } from '@salterio/core/contracts/songs';

import { APP_ROUTES, pathOf } from '../support/app-routes';
import { expect, test } from '../support/browser';
import { expectAccessible, expectLaidOut } from '../support/screen-faults';

const LOOKS = [
  { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
  { viewport: { width: 1024, height: 768 }, colorScheme: 'light' },
];

test.use({ locale: 'pt' });

for (const route of APP_ROUTES.filter((path) => path !== '/sign-in')) {
  test(`${route} suits a small phone and a tablet`, async ({ page, signUp }) => {
    const { user, call } = await signUp({ language: 'pt', role: 'moderator' });
    const { items } = await call(songCalls.search, { query: { q: 'Santa Biblia' } });
    await page.goto(`/app${pathOf(route, { song: items[0].id, user: user.id })}`);
    const wayOn = page
      .getByRole('button', { name: /^(Voltar|Fechar|Sair)/ })
      .or(page.getByRole('tab', { name: 'Mais' }));
    await expect(wayOn.first()).toBeVisible();
    await expect(page.getByLabel('Carregando')).toHaveCount(0);

    for (const { viewport, colorScheme } of LOOKS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await expectLaidOut(page);
      await expectAccessible(page);
    }
  });
}

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app opens with no server, and so does a screen never opened', async ({
    page,
    server,
  }) => {
    await page.goto('/app/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await server.restart(async () => {
      await page.goto('/app/metronome');
      await expect(page.getByRole('heading', { name: 'Metrônomo' })).toBeVisible();
    });
  });
});
