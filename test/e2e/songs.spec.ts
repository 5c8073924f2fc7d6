import { expect, test } from '../support/browser';
import { button, findAndOpen, searchBox, songRows } from '../support/songs-screen';

const mode = (page, name) => page.getByRole('radio', { name });
const chip = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

test('a guest finds a hymn by half-remembered words, by artist and by browsing', async ({
  page,
}) => {
  await page.goto('/app');
  await searchBox(page).fill('defensa y buen escuda');
  await expect(page.getByText('No se encontraron canciones')).toBeVisible();
  await button(page, 'Buscar en la letra').click();
  await expect(songRows(page).first()).toContainText(/Castillo fuerte.*«defensa y buen escudo/i);

  await mode(page, 'Artista').click();
  await searchBox(page).fill('heber');
  await expect(songRows(page).first()).toContainText('Reginald Heber');

  await mode(page, 'Título').click();
  await searchBox(page).fill('SOSSEGAI');
  await expect(songRows(page)).toHaveText([/Sossegai/]);
  await chip(page, 'Español').click();
  await button(page, 'Quitar los filtros').click();
  await chip(page, 'Actuales').click();
  await expect(page.getByText('No se encontraron canciones')).toBeVisible();
  await chip(page, 'Actuales').click();

  await findAndOpen(page, 'Dulce comunión');
  await button(page, 'Volver').click();
  await button(page, 'Borrar la búsqueda').click();
  await expect(page.getByRole('heading', { name: 'Recientes' })).toBeVisible();

  await button(page, 'Navidad').click();
  await expect(button(page, 'Noche de paz')).toBeVisible();
  await chip(page, 'Português').click();
  await expect(button(page, /vinde,? fiéis/i)).toBeVisible();
  await expect(button(page, 'Noche de paz')).toBeHidden();
  await button(page, 'Volver').click();

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, 'Yo quiero trabajar')).toBeVisible({ timeout: 300 });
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
  await button(page, 'Avanzada').click();
  await expect(page.getByText('La búsqueda avanzada es parte de Pro')).toBeVisible();

  const pro = await openDevice(await server.signUp({ plan: 'pro' }));
  await pro.goto('/app');
  await button(pro, 'Avanzada').click();
  const sheet = pro.getByRole('dialog');
  await sheet.getByLabel('Artista').fill('heber');
  await sheet.getByLabel('Letra').fill('senor omnipotente');
  await chip(sheet, 'Adoración').click();
  await chip(sheet, 'D').click();
  await sheet.getByLabel('BPM desde').fill('90');
  await sheet.getByLabel('BPM hasta').fill('80');
  await expect(button(sheet, 'Buscar')).toBeDisabled();
  await sheet.getByLabel('BPM hasta').fill('100');
  await button(sheet, 'Buscar').click();
  await expect(songRows(pro)).toHaveText([/¡Santo! ¡Santo!.*omnipotente/]);

  await button(pro, 'Avanzada · 6').click();
  await sheet.getByLabel('BPM desde').fill('99');
  await button(sheet, 'Buscar').click();
  await expect(pro.getByText('No se encontraron canciones')).toBeVisible();
});
