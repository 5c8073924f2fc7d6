import { accountCalls } from '@salterio/core/contracts/accounts';

import { expect, test } from '../support/browser';
import { insertChurch } from '../support/people';
import { newEmail } from '../support/sign-in';
import { setUpProfile, signInByCode } from '../support/sign-in-screen';

const button = (page, name) => page.getByRole('button', { name });

test('no store sells Pro, and a church code gives its features', async ({
  page,
  server,
  signUp,
}) => {
  const user = await signUp();
  const { joinCode } = await insertChurch(server.db, { name: 'Betel', plan: 'churchPlus' });
  await page.goto('/app/more');
  await button(page, 'Plan Gratis').click();
  await button(page, 'Obtener Pro').click();
  await expect(page.getByText('Las compras en la tienda no están disponibles')).toBeVisible();
  expect(await user.call(accountCalls.read)).toMatchObject({ plan: 'free' });

  await button(page, 'Tengo un código de iglesia').click();
  await page.getByLabel('Código de la iglesia').fill('00000000');
  await button(page, 'Unirme').click();
  await expect(page.getByRole('alert')).toContainText('Ninguna iglesia tiene ese código');
  await page.getByLabel('Código de la iglesia').fill(joinCode.toLowerCase());
  await button(page, 'Unirme').click();
  await expect(page.getByRole('heading', { name: 'Betel' })).toBeVisible();
  await button(page, 'Volver').click();
  await expect(button(page, 'Plan Iglesia Plus')).toBeVisible();

  await button(page, 'Mi iglesia').click();
  await button(page, 'Salir de la iglesia').click();
  await button(page.getByRole('dialog'), 'Salir de la iglesia').click();
  await button(page, 'Volver').click();
  await expect(button(page, 'Plan Gratis')).toBeVisible();
});

test('a signed-out write opens sign-in, and carries on once that is done', async ({
  page,
  server,
}) => {
  const { joinCode } = await insertChurch(server.db, { name: 'Sión' });
  await page.goto('/app/my-church');
  await page.getByLabel('Código de la iglesia').fill(joinCode);
  await button(page, 'Unirme').click();
  await button(page, 'Cerrar').click();
  await button(page, 'Unirme').click();
  await expect(page).toHaveURL('/app/sign-in');
  await page.goBack();

  await button(page, 'Unirme').click();
  await signInByCode(page, server, newEmail());
  await setUpProfile(page, 'Ana Paz');
  await expect(page.getByRole('heading', { name: 'Sión' })).toBeVisible();
});
