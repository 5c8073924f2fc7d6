import { APP_ROUTES } from '../support/app-routes';
import { test as base, expect, signInAs } from '../support/browser';
import { createBusyAccount, LONG, type BusyAccount } from '../support/busy-account';
import { LOOKS, prepareSizes } from '../support/looks';
import { expectAccessible } from '../support/screen-faults';
import type { TestServer } from '../support/server';

const TABS = ['/', '/tools', '/stage', '/community', '/more'];

/** What a route's parameter stands for, and a text that shows once its data is there. */
const visitsOf = (busy: BusyAccount): Record<string, { param?: string; shows?: string }> => ({
  '/': { shows: 'A Deus demos glória' },
  '/blocked': { shows: LONG.friend },
  '/church/[id]': { param: busy.church.id, shows: LONG.church },
  '/community': { shows: LONG.text },
  '/connections/[id]': { param: busy.me.user.id, shows: LONG.friend },
  '/decision/[id]': { param: busy.decisionId, shows: LONG.friend },
  '/downloads': { shows: 'A Deus demos glória' },
  '/favorites': { shows: 'A Deus demos glória' },
  '/games/boards': { shows: 'Bartolomeu' },
  '/games/sanctuary/[level]': { param: '1' },
  '/games/singing/[level]': { param: '1' },
  '/games/trivia/room/[code]': { param: busy.roomCode, shows: LONG.name },
  '/harmonizer': { shows: LONG.song },
  '/harmonizer/[id]': { param: busy.clip.id, shows: LONG.song },
  '/invite/[code]': { param: busy.friend.user.inviteCode },
  '/join/[token]': { param: 'x'.repeat(22) },
  '/live/[id]': { param: busy.setlist.id, shows: 'Cmaj7/G' },
  '/moderation': { shows: LONG.friend },
  '/my-church': { shows: LONG.church },
  '/my-songs': { shows: LONG.song },
  '/notifications': { shows: LONG.friend },
  '/post/[id]': { param: busy.post.id, shows: LONG.friend },
  '/profile/[id]': { param: busy.friend.user.id, shows: LONG.friend },
  '/sermons': { shows: LONG.song },
  '/sermons/[id]': { param: busy.outline.id, shows: LONG.text },
  '/sermons/[id]/preach': { param: busy.outline.id, shows: LONG.song },
  '/setlist/[id]': { param: busy.setlist.id, shows: LONG.song },
  '/shelf/[id]': { param: 'worship' },
  '/song/[id]': { param: busy.song.id, shows: LONG.song },
  '/stage': { shows: LONG.setlist },
  '/stories/[id]': { param: busy.friend.user.id, shows: LONG.friend },
});

const accounts = new WeakMap<TestServer, BusyAccount>();
const test = base.extend<{ busy: BusyAccount }>({
  async busy({ server }, use) {
    if (!accounts.has(server)) accounts.set(server, await createBusyAccount(server));
    await use(accounts.get(server));
  },
});

test.describe.configure({ mode: 'parallel' });

for (const look of LOOKS) {
  test.describe(`in ${look.locale}, ${look.colorScheme}`, () => {
    test.use({ ...look, isMobile: true });

    for (const route of APP_ROUTES) {
      test(`${route} is whole and accessible at every size`, async ({ page, busy }) => {
        const { param, shows = '' } = visitsOf(busy)[route] ?? {};
        expect(route.includes('['), 'A route with a parameter needs a visit').toBe(!!param);
        const expectWhole = await prepareSizes(page);
        if (route !== '/sign-in') await signInAs(page, busy.me);
        if (TABS.includes(route)) {
          // From here on, the live service's dock floats over the tabs.
          await page.goto(`/app/live/${busy.setlist.id}`);
          await page.getByTestId('current-chord').waitFor();
        }

        await page.goto(`/app${route.replace(/\[\w+\]/, param)}`);
        const wayOn = TABS.includes(route)
          ? page.getByTestId('stage-dock')
          : page.getByRole('button', { name: /^(Volver|Voltar|Cerrar|Fechar|Sal?ir|Minimizar)/ });
        await expect(wayOn.first()).toBeVisible();
        await expect(page.locator('body')).toContainText(shows);
        await expect(
          page.getByLabel(/^(Cargando|Carregando)/).filter({ visible: true }),
        ).toHaveCount(0);

        await expectWhole();
        await expectAccessible(page);
      });
    }
  });
}

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow', locale: 'pt' });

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
