import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { chooseFile } from '../support/community-screen';
import { samplePhoto } from '../support/media';
import { newEmail } from '../support/sign-in';
import { setUpProfile, signInByCode } from '../support/sign-in-screen';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('signing up with an invite code earns its owner the seed badge @acceptance-12', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const { user } = await signUp();
  await page.goto('/app/invites');
  await expect(page.getByRole('img', { name: 'Semilla: 1 invitación' })).toBeVisible();
  await button(page, 'Copiar enlace').click();
  await expect(page.getByText('Copiado al portapapeles')).toBeVisible();

  const newcomer = await openDevice();
  await newcomer.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await button(newcomer, 'Crear mi cuenta').click();
  await signInByCode(newcomer, server, newEmail());
  const code = newcomer.getByLabel('Código de invitación (opcional)');
  await expect(code).toHaveValue(user.inviteCode);
  await chooseFile(newcomer, 'Añadir foto', await samplePhoto());
  await expect(button(newcomer, 'Cambiar foto')).toBeVisible();

  await code.fill('NOEXISTE');
  await setUpProfile(newcomer, 'Violinista');
  await expect(newcomer.getByRole('alert')).toContainText('Ese código de invitación no existe');
  await code.fill(user.inviteCode.toLowerCase());
  await button(newcomer, 'Empezar').click();
  await expect(button(newcomer, 'Mi perfil').locator('img')).toHaveJSProperty('naturalWidth', 640);

  await expect(page.getByRole('img', { name: 'Semilla: Conseguida' })).toBeVisible();
  await expect(button(page, /^Violinista/)).toBeVisible();
  await newcomer.goto(`/app/profile/${user.id}`);
  await expect(newcomer.getByText('Semilla')).toBeVisible();
});

test('a picture is added to a profile, and removed again', async ({ page, signUp }) => {
  const { user } = await signUp();
  await page.goto(`/app/profile/${user.id}`);
  await button(page, 'Editar perfil').click();
  await chooseFile(page, 'Añadir foto', await samplePhoto());
  await expect(button(page, 'Cambiar foto')).toBeVisible();
  await button(page, 'Guardar').click();
  await expect(page.locator('img[src^="blob:"]:visible')).toHaveJSProperty('naturalWidth', 640);

  await button(page, 'Editar perfil').click();
  await button(page, 'Quitar foto').click();
  await button(page, 'Guardar').click();
  await expect(button(page, 'Editar perfil')).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});
