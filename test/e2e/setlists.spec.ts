import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser';
import { press } from '../support/buttons';
import { expectAccessible } from '../support/screen-faults';
import { createSetlist, joinSetlist } from '../support/setlists';

const songRows = (page: Page) => page.getByRole('button', { name: /^\d+ / });

async function drag(page: Page, from: number, to: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(from).hover();
  const target = await handles.nth(to).boundingBox();
  if (!target) throw new Error(`There is no row ${to}`);
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
}

test('a setlist made offline reaches another device @acceptance-10', async ({
  page,
  context,
  signUp,
  openDevice,
}) => {
  const tablet = await openDevice(await signUp());
  for (const device of [page, tablet]) {
    await device.goto('/app/stage');
    await expect(device.getByText('Aún no tienes repertorios')).toBeVisible();
  }

  await context.setOffline(true);
  await press(page, /Nuevo repertorio/);
  await press(page, 'Crear');
  await expect(page.getByText('Escribe un nombre.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Nombre' }).fill('Vigilia');
  await page.getByRole('radio', { name: 'Jóvenes' }).click();
  await press(page, 'Crear');
  await expect(page.getByRole('heading', { name: 'Vigilia' })).toBeVisible();
  await expect(tablet.getByText('Vigilia')).toBeHidden();

  await context.setOffline(false);
  await expect(tablet.getByRole('button', { name: /Vigilia.*Jóvenes/ })).toBeVisible();
  await page.goto('/app/pending-changes');
  await expect(page.getByText('Todo está al día')).toBeVisible();
});

test('the band sees each edit of a setlist', async ({
  page,
  context,
  server,
  signUp,
  openDevice,
}) => {
  const [leader, member] = [await signUp(), await server.signUp({ displayName: 'Pianista' })];
  const { setlistId } = await createSetlist(server, leader);
  await joinSetlist(setlistId, leader, member);
  const pianist = await openDevice(member);
  for (const device of [page, pianist]) await device.goto(`/app/setlist/${setlistId}`);

  await test.step('reordering, by drag and by button', async () => {
    await drag(page, 0, 2);
    await expect(songRows(pianist)).toHaveText([/Mesa/, /Camino/, /Luz/]);
    await drag(pianist, 1, 0);
    await expect(songRows(page)).toHaveText([/Camino/, /Mesa/, /Luz/]);
    await press(page, /Luz de la mañana/);
    await press(page, 'Subir');
    await expect(songRows(pianist)).toHaveText([/Camino/, /Luz/, /Mesa/]);
  });

  await test.step("a song's key, capo, sections and note", async () => {
    await page.getByRole('textbox', { name: 'Nota para la banda' }).fill('Sigue la <b>oración');
    await page.getByRole('radio', { name: 'A', exact: true }).click();
    await press(page, 'Subir: Capo sugerido');
    for (const section of ['Estrofa 2', 'Coro', 'Coro']) await press(page, `Añadir ${section}`);
    await expect(songRows(pianist).nth(1)).toHaveText(/Capo 1 · V2 C C.*Sigue la <b>oraciónA$/);
    await expectAccessible(page);
  });

  await test.step('removing, undoing and adding', async () => {
    await press(page, 'Quitar');
    await expect(songRows(page)).toHaveCount(2);
    await press(page, 'Deshacer');
    await press(pianist, 'Añadir canciones');
    await pianist.getByRole('searchbox').fill('castillo fuerte');
    await press(pianist, /^Castillo fuerte/);
    await expect(songRows(page)).toHaveText([/Camino/, /Luz.*V2 C C/, /Mesa/, /Castillo/]);
  });

  await test.step('sharing as text', async () => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await press(page, 'Más opciones');
    await press(page, /texto/);
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(/2\. Luz de la mañana \(A\)\n.*V2 C C.*Vienes con la luz/s);
  });

  await test.step('a copy for next week, with a bandmate and no scan', async () => {
    await press(page, 'Más opciones');
    await press(page, 'Duplicar');
    await page.getByRole('textbox', { name: 'Nombre' }).fill('Santa Cena');
    await press(page, 'Crear');
    await press(page, /^Banda 1 integrante/);
    await press(page, 'Añadir a Pianista');
    await pianist.goto('/app/stage');
    await expect(pianist.getByRole('button', { name: /Santa Cena.*4 canciones/ })).toBeVisible();
  });
});
