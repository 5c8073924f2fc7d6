import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { createSetlist, invitationTo } from '../support/setlists';
import { setUpProfile, signInByCode } from '../support/sign-in-screen';

test('a newcomer with an invitation signs up and arrives on Stage', async ({ page, server }) => {
  const leader = await server.signUp();
  const { setlistId } = await createSetlist(server, leader);
  const link = `${server.url}/app/join/${await invitationTo(setlistId, leader)}`;
  await page.goto('/app/stage');
  await button(page, /Escanear código/).click();
  await page.getByLabel('O pega el enlace de la invitación').fill(link);
  await button(page, 'Iniciar sesión').click();
  await signInByCode(page, server, 'bajista@example.test');
  await setUpProfile(page, 'Bajista');
  await expect(page.getByTestId('current-chord')).toHaveText('G');
});

test('offline, the wall says so, and a screen not yet downloaded opens once it can', async ({
  page,
  context,
  signUp,
}) => {
  const notice = page.getByText('Sin conexión', { exact: true }).filter({ visible: true });
  await signUp();
  await page.goto('/app/community');
  await expect(page.getByText('Tu muro está vacío')).toBeVisible();
  await context.setOffline(true);
  await expect(notice).toBeVisible();

  await button(page, 'Juegos').click();
  await expect(page.getByText('No hay conexión con el servidor')).toBeVisible();
  await expect(button(page, 'Volver')).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, /Santuario/)).toBeVisible();
});
