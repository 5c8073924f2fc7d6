import { expect, test } from '../support/browser';
import { button, press } from '../support/buttons';
import { findAndOpen, searchBox, songRows } from '../support/songs-screen';

const mode = (page, name) => page.getByRole('radio', { name });
const chip = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

test('a guest finds a hymn by half-remembered words, by artist and by browsing', async ({
  page,
}) => {
  await page.goto('/app');
  await searchBox(page).fill('defensa y buen escuda');
  await expect(page.getByText('No se encontraron canciones')).toBeVisible();
  await press(page, 'Buscar en la letra');
  await expect(songRows(page).first()).toContainText(/Castillo fuerte.*«defensa y buen escudo/i);

  await mode(page, 'Artista').click();
  await searchBox(page).fill('heber');
  await expect(songRows(page).first()).toContainText('Reginald Heber');

  await mode(page, 'Título').click();
  await searchBox(page).fill('SOSSEGAI');
  await expect(songRows(page)).toHaveText([/Sossegai/]);
  await chip(page, 'Español').click();
  await press(page, 'Quitar los filtros');
  await chip(page, 'Actuales').click();
  await expect(page.getByText('No se encontraron canciones')).toBeVisible();
  await chip(page, 'Actuales').click();

  await findAndOpen(page, 'Dulce comunión');
  await press(page, 'Volver');
  await press(page, 'Borrar la búsqueda');
  await expect(page.getByRole('heading', { name: 'Recientes' })).toBeVisible();

  await press(page, 'Navidad');
  await expect(button(page, /Noche de paz/)).toBeVisible();
  await chip(page, 'Português').click();
  await expect(button(page, /vinde,? fiéis/i)).toBeVisible();
  await expect(button(page, /Noche de paz/)).toBeHidden();
  await press(page, 'Volver');

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /Yo quiero trabajar/)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('advanced search offers Pro to a Free user, and combines filters for a Pro one', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  await signUp();
  await page.goto('/app');
  await press(page, 'Avanzada');
  await expect(page.getByText('La búsqueda avanzada es parte de Pro')).toBeVisible();

  const pro = await openDevice(await server.signUp({ plan: 'pro' }));
  await pro.goto('/app');
  await press(pro, 'Avanzada');
  const sheet = pro.getByRole('dialog');
  await expect(button(sheet, 'Cerrar')).toBeFocused();
  await sheet.getByLabel('Artista').fill('heber');
  await sheet.getByLabel('Letra').fill('senor omnipotente');
  await chip(sheet, 'Adoración').click();
  await chip(sheet, 'D').click();
  await sheet.getByLabel('BPM desde').fill('90');
  await sheet.getByLabel('BPM hasta').fill('80');
  await expect(button(sheet, 'Buscar')).toBeDisabled();
  await sheet.getByLabel('BPM hasta').fill('100');
  await press(sheet, 'Buscar');
  await expect(songRows(pro)).toHaveText([/¡Santo! ¡Santo!.*omnipotente/]);

  await press(pro, 'Avanzada · 6');
  await sheet.getByLabel('BPM desde').fill('99');
  await press(sheet, 'Buscar');
  await expect(pro.getByText('No se encontraron canciones')).toBeVisible();
});
