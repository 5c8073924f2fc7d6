import { statSync } from 'node:fs';

import { expect, test } from '../support/browser';

// Each mark is a dictionary key that only the screen's own code spells out.
const LAZY_SCREENS = {
  games: 'games.title',
  bible: 'bible.title',
  tuner: 'tuner.lockHint',
  harmonizer: 'harmonizer.title',
  eq: 'eq.title',
};

test('games, Bible and audio tools load only when opened', async ({ page }) => {
  const scripts = new Set<string>();
  page.on('request', (request) => {
    if (request.url().endsWith('.js')) scripts.add(request.url());
  });
  async function loadedCode() {
    const texts = [...scripts].map(async (url) => (await page.request.get(url)).text());
    return (await Promise.all(texts)).join('\n');
  }

  await page.goto('/app/');
  for (const name of ['Herramientas', 'Escenario', 'Comunidad', 'Más']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
  const atStart = await loadedCode();
  expect(Object.values(LAZY_SCREENS).filter((mark) => atStart.includes(mark))).toEqual([]);

  for (const [route, mark] of Object.entries(LAZY_SCREENS)) {
    await page.goto(`/app/${route}`);
    await expect.poll(async () => (await loadedCode()).includes(mark), route).toBe(true);
  }
});

test('a screen whose download failed opens on a retry', async ({ page }) => {
  await page.route('**/screens-*.js', (route) => route.abort(), { times: 1 });
  await page.goto('/app/bible');
  await page.getByRole('button', { name: 'Reintentar' }).click();
  await expect(page.getByText('Génesis')).toBeVisible();
});

test('the first script is sent as the build compressed it, and stays cached', async ({ page }) => {
  const script = page.waitForResponse(/main-\w+\.js$/);
  await page.goto('/app/');
  const { pathname } = new URL((await script).url());

  expect((await script).headers()).toMatchObject({
    'content-encoding': 'br',
    'content-length': String(statSync(`${pathname.replace('/app', 'dist/web')}.br`).size),
    'cache-control': expect.stringContaining('immutable'),
  });
});
