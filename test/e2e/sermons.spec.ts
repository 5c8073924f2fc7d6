import { expect, test } from '../support/browser';
import { follow } from '../support/community';
import { expectAccessible } from '../support/screen-faults';

test('an outline is written offline, takes a draft, and is preached from another device', async ({
  page,
  context,
  server,
  signUp,
  openDevice,
}) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const preacher = await signUp();
  await page.goto('/app/sermons');
  await press('Escribir el primero');
  await field('Pasaje').fill('Salmo 23');
  await expect(page.getByText(/es mi pastor/)).toBeVisible();

  await context.setOffline(true);
  await field('Título').pressSequentially('Nada me falta');
  for (const [index, point] of ['Él guía (Juan 10:11)', 'Él provee'].entries()) {
    await press('Añadir un punto');
    await field(`Punto ${index + 1}`).pressSequentially(point);
  }
  await press('Subir el punto 2');
  await press('Quitar el punto 1');
  await press('Deshacer');
  await expect(field('Punto 1')).toHaveValue('Él provee');
  await expect(page.getByText('Guardado sin conexión')).toBeVisible();
  await context.setOffline(false);

  await press('Sugerir');
  await expect(page.getByText(/no tiene una IA configurada/)).toBeVisible();
  const { drafter } = server.context;
  const { draft } = drafter;
  drafter.draft = async () => {
    drafter.draft = draft;
    return {
      title: 'Otro título',
      points: [{ text: 'Él acompaña', references: ['Sal 23:4', 'Sal 23:40'] }],
    };
  };
  await page.getByRole('dialog').getByRole('button', { name: 'Reintentar' }).click();
  await expect(page.getByText('Se quitó 1 cita que no existe.')).toBeVisible();
  await press('Añadir 1 punto');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);

  await press('Más opciones');
  await press('Compartir como texto');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      /^Nada me falta\n.*es mi pastor.*\n1\. Él provee\n\n2\. Él guía .*\n3\. Él acompaña \(Salmos 23:4\)$/s,
    );

  const pulpit = await openDevice(preacher);
  await pulpit.goto('/app/sermons');
  await pulpit.getByRole('button', { name: /Nada me falta.*3 puntos/ }).click();
  await pulpit.getByRole('button', { name: 'Predicar' }).click();
  await pulpit.getByRole('heading', { name: '0 min' }).waitFor();
  await follow(await server.signUp(), preacher);
  await pulpit.getByRole('checkbox', { name: 'Juan 10:11' }).click();
  await expect(pulpit.getByText(/Yo soy el buen pastor/)).toBeVisible();
  await pulpit.getByRole('button', { name: 'Tamaño de letra' }).click();
  await pulpit.getByRole('button', { name: 'Subir: Tamaño de letra' }).click();
  await expect(pulpit.getByText('Él provee').last()).toHaveCSS('font-size', '30px');
  expect(await pulpit.getByText('empezó a seguirte').count(), 'no toast over the pulpit').toBe(0);
});
