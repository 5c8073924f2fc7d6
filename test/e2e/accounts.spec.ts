import { accountCalls, authCalls } from '@salterio/core/contracts/accounts';
import { openSession } from '@salterio/server/features/accounts/sessions';
import { users } from '@salterio/server/features/accounts/tables';
import { eq } from 'drizzle-orm';

import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { failSync } from '../support/network';
import { anotherCode, newEmail } from '../support/sign-in';
import { askForCode, codeField, setUpProfile, signInByCode } from '../support/sign-in-screen';
import { findAndOpen } from '../support/songs-screen';

const confirm = (page, name) => button(page.getByRole('dialog'), name).click();
const statusOf = async (user) => (await user.http.get('/me')).status;

async function openSignIn(page) {
  await page.goto('/app/more');
  await button(page, 'Iniciar sesión').click();
}

test('a newcomer signs in and sets a profile up in Portuguese', async ({ page, server }) => {
  const email = newEmail();
  await openSignIn(page);
  await page.getByLabel('Correo electrónico').fill('joao@');
  await button(page, 'Enviar código').click();
  await expect(page.getByRole('alert')).toContainText('Escribe un correo completo');

  const code = await askForCode(page, server, email);
  await codeField(page).fill(anotherCode(code));
  await expect(page.getByRole('alert')).toContainText('El código es incorrecto o ya venció');
  await codeField(page).fill(` ${code.slice(0, 3)} ${code.slice(3)}`);

  await button(page, 'Empezar').click();
  await expect(page.getByRole('alert')).toHaveText(['Escribe tu nombre.', 'Elige una opción.']);
  await page.getByLabel('Nombre').fill('João Silva');
  await page.getByRole('radio', { name: 'Português' }).click();
  await page.getByRole('checkbox', { name: 'Violão' }).click();
  await button(page, 'Começar').click();

  await expect(page).toHaveURL('/app/more');
  await page.reload();
  await expect(page.getByText('João Silva')).toBeVisible();
  await expect(page.getByText('Plano Grátis')).toBeVisible();
  expect(await server.db.select().from(users).where(eq(users.authSubject, email))).toMatchObject([
    { displayName: 'João Silva', language: 'pt', instrument: 'guitar' },
  ]);
});

test('sign-in outlasts a lost network, and resends after its countdown', async ({
  page,
  server,
}) => {
  const { user } = await server.signUp({ displayName: 'Ana Paz' });
  await page.clock.install();
  await openSignIn(page);
  await page.getByLabel('Correo electrónico').fill(user.authSubject);
  await page.context().setOffline(true);
  await button(page, 'Enviar código').click();
  await expect(page.getByRole('alert')).toContainText('No hay conexión');
  await page.context().setOffline(false);
  await button(page, 'Enviar código').click();

  await expect(button(page, /^Reenviar en \d+ s$/)).toBeDisabled();
  await page.clock.fastForward('01:00');
  await button(page, 'Reenviar código').click();
  await expect(button(page, /^Reenviar en \d+ s$/)).toBeDisabled();
  expect(server.mailer.sent.filter(({ to }) => to === user.authSubject)).toHaveLength(2);
  await codeField(page).fill(server.mailer.lastCode(user.authSubject));
  await expect(page.getByText('Ana Paz')).toBeVisible();
});

test('leaving profile setup asks first, and a sign-in returns to it', async ({ page, server }) => {
  const email = newEmail();
  await openSignIn(page);
  await signInByCode(page, server, email);
  await page.getByLabel('Nombre').fill('Ana');
  await button(page, 'Cerrar').click();
  await confirm(page, 'Salir');

  await button(page, 'Iniciar sesión').click();
  await signInByCode(page, server, email);
  await setUpProfile(page, 'Ana Paz');
  await expect(page.getByText('Ana Paz')).toBeVisible();
});

test('an edit reaches a second device, which the first can sign out', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const phone = await signUp();
  const device = { deviceName: 'Tableta', lastUsedAt: new Date() };
  const token = await openSession(server.db, phone.user.id, device);
  const tablet = await openDevice({ ...phone, token });
  await Promise.all([page.goto('/app/more'), tablet.goto('/app/more')]);

  await button(page, 'Editar perfil').click();
  await page.getByLabel('Nombre').fill('Marta Ríos');
  await button(page, 'Volver').click();
  await confirm(page, 'Cancelar');
  await button(page, 'Guardar').click();
  await expect(tablet.getByText('Marta Ríos')).toBeVisible();

  await button(page, 'Dispositivos').click();
  await button(page, 'Cerrar sesión en Tableta').click();
  await confirm(page, 'Cerrar sesión');
  await expect(page.getByText('Tableta', { exact: true })).toBeHidden();
  await expect(tablet.getByText('Tu sesión terminó')).toBeVisible();

  await button(tablet, 'Entrar').click();
  await expect(tablet.getByLabel('Correo electrónico')).toHaveValue(phone.user.authSubject);
});

test('the language chosen in More is kept with the account', async ({ page, signUp }) => {
  const user = await signUp();
  await page.goto('/app/more');
  await button(page, /^Idioma y apariencia/).click();
  await page.getByRole('radio', { name: 'Português' }).click();
  await expect.poll(async () => (await user.call(accountCalls.read)).language).toBe('pt');
});

test('signing out ends the session on the server', async ({ page, signUp }) => {
  const user = await signUp();
  await page.goto('/app/more');
  await button(page, 'Cerrar sesión').click();
  await confirm(page, 'Cerrar sesión');
  await expect(button(page, 'Iniciar sesión')).toBeVisible();
  await expect.poll(() => statusOf(user)).toBe(401);
});

test('signing out reaches the other tabs, even if the server never hears', async ({
  page,
  context,
  signUp,
}) => {
  await signUp({ displayName: 'Marta Ríos' });
  const otherTab = await context.newPage();
  await otherTab.goto('/app/more');
  await expect(otherTab.getByText('Marta Ríos')).toBeVisible();

  await page.bringToFront();
  await page.route(`**${authCalls.signOut.path}`, (route) => route.abort());
  await page.goto('/app/more');
  await button(page, 'Cerrar sesión').click();
  await confirm(page, 'Cerrar sesión');
  await expect(button(otherTab, 'Iniciar sesión')).toBeVisible();
  await expect(otherTab.getByText('Marta Ríos')).toBeHidden();
});

test('an ended session leaves the other tabs as they are, until it is signed out', async ({
  page,
  context,
  signUp,
}) => {
  const user = await signUp({ displayName: 'Marta Ríos' });
  const otherTab = await context.newPage();
  for (const tab of [otherTab, page]) {
    await tab.goto('/app/more');
    await expect(tab.getByText('Marta Ríos')).toBeVisible();
  }
  let loads = 0;
  otherTab.on('request', (request) => (loads += Number(request.isNavigationRequest())));

  await user.call(authCalls.signOut);
  await page.bringToFront();
  await page.reload();
  await expect(page.getByText('Tu sesión terminó')).toBeVisible();
  await button(page, 'Cerrar sesión').click();
  expect.soft(loads).toBe(0);
  await confirm(page, 'Cerrar sesión');
  await expect(otherTab.getByText('Lleva tu música contigo')).toBeVisible();
});

test('signing in reaches a guest’s other tabs', async ({ page, context, server }) => {
  const { user } = await server.signUp({ displayName: 'Marta Ríos' });
  const otherTab = await context.newPage();
  await otherTab.goto('/app/more');
  await expect(button(otherTab, 'Iniciar sesión')).toBeVisible();

  await page.bringToFront();
  await openSignIn(page);
  await signInByCode(page, server, user.authSubject);
  await expect(otherTab.getByText('Marta Ríos')).toBeVisible();
});

test('sign-in opens again after it was left while still downloading', async ({ page }) => {
  let deliver;
  const network = new Promise((resolve) => (deliver = resolve));
  await page.route('**/everyday-screens-*.js', (route) => network.then(() => route.continue()));
  await page.goto('/app', { waitUntil: 'commit' });
  async function askForPro() {
    await page.getByText('Avanzada', { exact: true }).click();
    await button(page, 'Obtener Pro').click();
  }
  await askForPro();
  await expect(page).toHaveURL(/sign-in/);
  await page.goBack({ waitUntil: 'commit' });
  await expect(page.getByText('Avanzada', { exact: true })).toBeVisible();

  deliver();
  await askForPro();
  await expect(page.getByLabel('Correo electrónico')).toBeVisible();
});

test('signing out with an unsent change warns first', async ({ page, signUp }) => {
  await signUp();
  await failSync(page);
  await page.goto('/app');
  await findAndOpen(page, 'Castillo fuerte');
  await button(page, 'Añadir a favoritas').click();
  await expect(button(page, 'Quitar de favoritas')).toBeVisible();
  await page.goto('/app/more');
  await expect(page.getByText('1 sin enviar')).toBeVisible();
  await button(page, 'Cerrar sesión').click();
  await expect(page.getByRole('dialog', { name: 'Hay 1 cambio sin enviar' })).toBeVisible();
});

test('signing out with a draft warns first', async ({ page, signUp }) => {
  await signUp();
  await page.goto('/app/song-editor');
  await page.getByLabel('Letra y acordes').fill('[G]A medio escribir');
  await page.goto('/app/compose');
  await page.getByRole('textbox').first().fill('Oren por');
  await page.goto('/app/more');
  await button(page, 'Cerrar sesión').click();
  await expect(page.getByRole('dialog', { name: 'Tienes 2 borradores' })).toBeVisible();
});

test('deleting the account signs out and forgets it', async ({ page, signUp }) => {
  const leaver = await signUp();
  await page.goto('/app/more');
  await button(page, 'Eliminar cuenta').click();
  await button(page, 'Eliminar mi cuenta').click();
  await confirm(page, 'Eliminar para siempre');
  await expect(page.getByText('Lleva tu música contigo')).toBeVisible();
  expect(await statusOf(leaver)).toBe(401);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).not.toContain(leaver.user.id);
});
