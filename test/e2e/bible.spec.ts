import { readBundledText } from '@salterio/server/features/bible/bundled';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from '../support/browser';
import { expectAccessible } from '../support/screen-faults';

const LABEL = 'RV1909 act.';

test('a reference shows its text with its version label @acceptance-11', async ({ page }) => {
  await page.goto('/app/bible');
  const search = page.getByRole('searchbox');
  await search.fill('1ra de Juan 1:9');
  const found = page.getByRole('group', { name: '1 Juan 1:9' });
  await expect(found).toContainText('Si confesamos nuestros pecados');
  await expect(found).toContainText(LABEL);
  await expectAccessible(page);

  await search.fill('Juan 3:99');
  await expect(page.getByText('Juan 3 tiene 36 versículos.')).toBeVisible();

  await search.fill('Jo 3,16');
  await page.getByRole('button', { name: `Versión: ${LABEL}` }).click();
  await page.getByRole('button', { name: /^World English Bible/ }).click();
  await expect(page.getByRole('group', { name: 'Juan 3:16' })).toContainText(
    /WEB.*For God so loved/,
  );
});

test('words lead to the reader, which copies verses and remembers its place', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await page.goto('/app/bible');
  await page.getByRole('searchbox').fill('corazon limpio');
  await press(/^Salmos 51:10/);
  const verse = page.getByRole('checkbox', { name: /Crea en mí/ });
  await expect(verse).toBeInViewport();
  await verse.click();
  await press('Copiar');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`»\nSalmos 51:10 (${LABEL})`);
  await press('Quitar la selección');
  await press('Capítulo siguiente');
  await expect(page.getByRole('checkbox', { name: /te glorías de maldad/ })).toBeVisible();

  await page.goto('/app/bible');
  await expect(page.getByRole('button', { name: /Seguir leyendo/ })).toContainText('Salmos 52');
  await press('Jonás');
  await press('Capítulo 1');
  await expect(page.getByText(/versículo 17 están en Jonás 2:1/)).toBeVisible();
  await press('Ir');
  await expect(page.getByRole('checkbox', { name: /un gran pez/ })).toBeInViewport();
});

test('a downloaded version opens offline one book at a time, and is searched', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).startsWith('bible/')) console.info(`read ${String(key).split('/').at(-1)}`);
      return get.call(this, key);
    };
  });
  const reads: string[] = [];
  page.on('console', (line) => line.text().startsWith('read ') && reads.push(line.text()));

  await page.goto('/app/bible');
  await page.getByRole('button', { name: `Versión: ${LABEL}` }).click();
  await page.getByRole('button', { name: `Descargar ${LABEL}` }).click();
  await expect(page.getByText('Disponible sin conexión')).toBeVisible({ timeout: 60_000 });
  const parser = page.waitForResponse(/reference-parsers/);
  await page.reload();
  await (await parser).finished();
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('Mateo 5:3 al 12');
  await page.getByRole('button', { name: 'Leer Mateo 5' }).click();
  await expect(page.getByRole('checkbox', { name: /la sal de la tierra/ })).toBeVisible();
  expect([...new Set(reads)]).toEqual(['read Matt']);

  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('searchbox').fill('lloro jesus');
  await expect(page.getByRole('button', { name: /^Juan 11:35/ })).toBeVisible();
});

test('the app bundle holds no Bible', async () => {
  const entries = await readdir('dist/web', { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
  expect(files.filter((file) => /rv1909|\.json\.gz$/.test(file))).toEqual([]);
  const bundle = Buffer.concat(await Promise.all(files.map((file) => readFile(file))));
  expect(bundle.includes('Seguir leyendo'), 'text can be found this way').toBe(true);

  // The games quote a few verses, so this looks for those of a genealogy.
  for (const version of ['rv1909a', 'web']) {
    const { books } = await readBundledText('content', version);
    const stretches = books['1Chr']![3].verses.join('\n').match(/[\w ,]{50,}/g)!;
    expect(stretches.filter((stretch) => bundle.includes(stretch))).toEqual([]);
  }
});
