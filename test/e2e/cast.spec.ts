import type { Page, Route } from '@playwright/test';
import { stageEvents } from '@salterio/core/contracts/stage';
import { MAX_SLIDE_LENGTH } from '@salterio/core/rules/cast';

import { expect, test } from '../support/browser';
import { deckSaying, startCast } from '../support/cast';
import { expectAccessible } from '../support/screen-faults';
import { createSetlist } from '../support/setlists';

const TELEVISION = { viewport: { width: 1280, height: 720 } };

async function enterCode(screen: Page, code: string) {
  await screen.goto('/cast');
  await screen.getByRole('textbox').fill(code.toLowerCase());
  await screen.getByRole('button', { name: 'Conectar' }).click();
  return screen.locator('#text');
}

const codeOn = (phone: Page) => phone.getByText(/^[A-Z2-9]{6}$/).innerText();

test('a verse reaches the wall, and stays through a drop, a reload and a restart', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await signUp();
  await page.goto('/app/bible');
  await page.getByRole('searchbox').fill('Mateo 5:3 al 5');
  await press('Proyectar');

  const screen = await openDevice(undefined, TELEVISION);
  await enterCode(screen, '000000');
  await expect(screen.getByRole('alert')).toHaveText('Ese código no existe o ya venció.');
  await expectAccessible(screen);
  const wall = await enterCode(screen, await codeOn(page));
  await expect(wall).toContainText('los pobres en espíritu');
  await expect(screen.locator('#caption')).toContainText('Mateo 5:3 · RV1909');
  await expect(page.getByText('Pantalla conectada')).toBeVisible();
  await expectAccessible(page);
  await wall.dblclick();
  await expect(screen.locator('html:fullscreen')).toBeAttached();

  await press('Diapositiva siguiente');
  await expect(wall).toContainText('los que lloran');
  await page.getByRole('switch', { name: 'Pantalla en negro' }).click();
  await expect(wall).toBeEmpty();
  await page.getByRole('switch', { name: 'Pantalla en negro' }).click();
  await screen.reload();
  await expect(wall).toContainText('los que lloran');

  await screen.route('**/cast/watch', (route) => route.abort());
  await screen.reload();
  const dropped = screen.getByRole('img', { name: 'Reconectando' });
  await expect(dropped).toBeVisible();
  await expect(wall).toContainText('los que lloran');
  await screen.unroute('**/cast/watch');
  await expect(dropped).toBeHidden();

  await server.restart(async () => {
    await expect(dropped).toBeVisible();
    await expect(wall).toContainText('los que lloran');
  });
  await press('Diapositiva siguiente');
  await expect(wall).toContainText('los mansos');

  await press('Sesión');
  await press('Terminar la sesión');
  await press('Terminar');
  await expect(screen.getByRole('alert')).toHaveText('La sesión terminó.');
  await expect(page.getByRole('button', { name: 'Empezar a proyectar' })).toBeVisible();
});

test('the cast page follows Stage, led through another process', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const leader = await signUp();
  const { setlistId, items } = await createSetlist(server, leader);
  await page.goto(`/app/cast?setlistId=${setlistId}`);
  const wall = await enterCode(await openDevice(undefined, TELEVISION), await codeOn(page));
  await expect(wall).toHaveText('Vienes con la luz de la mañana Llenas de tu paz esta casa');

  const sibling = await server.startSibling();
  try {
    const socket = await leader.connect(sibling.url);
    const position = {
      setlistId,
      itemId: items[1].id,
      itemIndex: 1,
      sectionIndex: 1,
      chordIndex: 0,
    };
    await socket.send(stageEvents.update, { ...position, seq: 1 });
    await expect(wall).toHaveText('Pan que se parte por todos');
    await expect(page.getByRole('group', { name: 'Vista previa' })).toContainText(
      'Pan que se parte',
    );
  } finally {
    await sibling.stop();
  }
});

test('any text fits any screen, and stays text', async ({ page, server }) => {
  const texts = [
    '<img src=x onerror=alert(1)>',
    'amén '.repeat(MAX_SLIDE_LENGTH / 5),
    'W'.repeat(MAX_SLIDE_LENGTH),
    'Santo\n'.repeat(40),
  ];
  const { code, push } = await startCast(await server.signUp());
  const wall = await enterCode(page, code);
  const fits = () =>
    wall.evaluate((text) => {
      const frame = text.parentElement!;
      return text.scrollHeight <= frame.clientHeight && text.scrollWidth <= frame.clientWidth;
    });

  for (const [index, text] of texts.entries()) {
    await push({ deck: { ...deckSaying(...texts), kind: 'song' }, index });
    await expect(wall).toHaveText(text);
    for (const size of [
      TELEVISION.viewport,
      { width: 640, height: 480 },
      { width: 600, height: 1000 },
    ]) {
      await page.setViewportSize(size);
      await expect.poll(fits).toBe(true);
    }
  }
});

test('on a bad network the remote answers at once, and never sends a slide late', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const { songs } = await createSetlist(server, await signUp());
  await page.goto(`/app/cast?songId=${songs[0].id}`);
  const wall = await enterCode(await openDevice(undefined, TELEVISION), await codeOn(page));
  await expect(wall).toHaveText('Luz de la mañana');
  await expect(page).toHaveURL('/app/cast');

  const held: Route[] = [];
  await page.route('**/cast/sessions/*', (route) => void held.push(route));
  const preview = page.getByRole('group', { name: 'Vista previa' });
  const tap = (name: string) => page.getByRole('button', { name }).click();
  async function request(number: number) {
    await expect.poll(() => held.length).toBe(number);
    return held[number - 1];
  }

  for (let count = 0; count < 3; count++) await tap('Diapositiva siguiente');
  await expect(preview).toContainText('Cuando cae la tarde');
  await (await request(1)).continue();
  await (await request(2)).continue();
  await expect(wall).toContainText('Cuando cae la tarde');

  for (let count = 0; count < 2; count++) await tap('Diapositiva anterior');
  await expect(preview).toContainText('Vienes con la luz');
  await (await request(3)).abort();
  await expect(page.getByText(/No hay conexión con el servidor/)).toBeVisible();
  await expect(preview).toContainText('Cuando cae la tarde');
  expect(held.map((route) => route.request().postDataJSON().index)).toEqual([1, 3, 2]);
});
