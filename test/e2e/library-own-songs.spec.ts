import { ownSongEntity } from '@salterio/core/contracts/library';
import { songCalls } from '@salterio/core/contracts/songs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/browser';
import { button, press } from '../support/buttons';
import { ownSong } from '../support/library';
import { insertChurch } from '../support/people';
import { expectAccessible } from '../support/screen-faults';
import { newEmail } from '../support/sign-in';
import { setUpProfile, signInByCode } from '../support/sign-in-screen';
import { chooseInMenu, findAndOpen, searchBox, songRows } from '../support/songs-screen';
import { pushRecords } from '../support/sync';

const PASTED = `Luz de la mañana
Coro Betel

Tono: D

[Coro]
D          G
Temprano yo te busco
     A7        D
con todo el corazón`;

const chartField = (page) => page.getByLabel('Letra y acordes');
const titleField = (page) => page.getByRole('textbox', { name: 'Título' });
const chords = (page) => page.getByTestId('chord').filter({ visible: true });

async function downloadOf(page, act) {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return readFile(await download.path());
}

async function pickFiles(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Elegir archivos').click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

test('a guest pastes a chart, corrects it, and loses nothing on the way to saving it', async ({
  page,
  server,
}) => {
  await page.goto('/app');
  await press(page, 'Añadir canción');
  await press(page, /Pegar o escribir/);
  await press(page, 'Guardar');
  await expect(page.getByRole('alert')).toHaveText(/Falta la letra/);
  await chartField(page).fill(PASTED);
  await expect(titleField(page)).toHaveValue('Luz de la mañana');
  await expect(chords(page)).toHaveText(['D', 'G', 'A7', 'D']);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'ChordPro' }).click();
  await expect(chartField(page)).toHaveValue(/\[D\]Temprano/);
  await chartField(page).fill((await chartField(page).inputValue()).replace('[G]', '[Em]'));
  await press(page, 'Volver');
  await press(page, 'Cancelar');
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();
  await expect(page.getByText('Recuperamos lo que dejaste')).toBeVisible();

  await press(page, 'Guardar');
  await signInByCode(page, server, newEmail());
  await setUpProfile(page, 'Líder');
  await expect(page.getByRole('heading', { name: 'Luz de la mañana' })).toBeVisible();
  await expect(chords(page)).toHaveText(['D', 'Em', 'A7', 'D']);

  await press(page, 'Volver');
  await searchBox(page).fill('luz de la manana');
  await expect(songRows(page)).toHaveText([/Coro Betel/]);
  const { items } = await server.anonymous.call(songCalls.search, {
    query: { mode: 'artist', q: 'Coro Betel' },
  });
  expect(items).toEqual([]);
});

test('files and a zip are reviewed and saved, and the export imports again unchanged', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  await signUp();
  await page.goto('/app/my-songs');
  await press(page, /Importar archivos/);
  await pickFiles(page, {
    'luz.txt': PASTED,
    'partitura.pdf': '%PDF-1.7',
    'carpeta.zip': zipSync({
      'a.cho': strToU8(
        '{title: Águas calmas}\n{key: C}\n{capo: 2}\n[C7M]Junto às [F]águas [G]eu des[C]canso',
      ),
      'b.xml': strToU8(
        '<song><title>Buen camino</title><lyrics>[V1]\n.G    C\n Voy por tu camino</lyrics></song>',
      ),
      'c.cho': strToU8('{title: Descartada}\n[G]Esta no la quiero'),
    }),
  });
  await expect(page.getByText('No es un archivo de texto')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Importar: Descartada' }).click();
  await expectAccessible(page);
  await press(page, /Buen camino/);
  await titleField(page).fill('Buen sendero');
  await press(page, 'Listo');
  await press(page, 'Guardar 3 canciones');
  await expect(page).toHaveURL('/app/my-songs');
  await expect(songRows(page)).toHaveText([/Águas calmas.*D$/, /Buen sendero/, /Luz de la mañana/]);

  const exportOf = (device) =>
    downloadOf(device, () => button(device, 'Exportar todas en un zip').click());
  const zip = await exportOf(page);
  await page.goto('/app/import-songs');
  await pickFiles(page, { 'mias.zip': zip });
  await expect(page.getByText('Repetida')).toHaveCount(3);

  const other = await openDevice(await server.signUp());
  await other.goto('/app/import-songs');
  await pickFiles(other, { 'mias.zip': zip });
  await press(other, 'Guardar 3 canciones');
  expect(unzipSync(await exportOf(other))).toEqual(unzipSync(zip));
});

test('several songs pasted at once are all saved, without a connection', async ({
  page,
  context,
  signUp,
}) => {
  await signUp();
  await page.goto('/app/my-songs');
  await press(page, /Pegar o escribir/);
  await context.setOffline(true);
  await chartField(page).fill(
    '{title: Primera}\n[G]Vengo a ti\n{new_song}\n{title: Segunda}\n[C]Aquí estoy',
  );
  await press(page, 'Guardar');
  await press(page, 'Guardar 2 canciones');
  await expect(page).toHaveURL('/app/my-songs');
  await expect(songRows(page)).toHaveText([/Primera/, /Segunda/]);
});

test("a leader's version of a hymn reaches their church only while it is shared", async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const { id: churchId } = await insertChurch(server.db);
  await signUp({ churchId });
  await page.goto('/app');
  await findAndOpen(page, '¡Santo! ¡Santo! ¡Santo!');
  await press(page, 'Bajar medio tono');
  await press(page, 'Bajar medio tono');
  await chooseInMenu(page, 'Hacer mi versión');
  await titleField(page).fill('Santo del domingo');
  await press(page, 'Privada');
  await page.getByRole('switch', { name: 'Compartir con mi iglesia' }).click();
  await press(page, 'Cerrar');
  await press(page, 'Guardar');

  const mate = await server.signUp({ churchId });
  const keysSeenBy = async ({ call }) => {
    const { items } = await call(songCalls.search, { query: { q: 'Santo del domingo' } });
    return items.filter(({ ownerId }) => ownerId).map(({ originalKey }) => originalKey);
  };
  await expect.poll(() => keysSeenBy(mate)).toEqual(['C']);
  expect(await keysSeenBy(await server.signUp())).toEqual([]);
  const matePage = await openDevice(mate);
  await matePage.goto('/app/my-songs');
  await matePage.getByRole('radio', { name: 'De mi iglesia' }).click();
  await press(matePage, /Santo del domingo/);
  await expect(chords(matePage).first()).toHaveText('C');

  await chooseInMenu(page, 'Dejar de compartir');
  await expect.poll(() => keysSeenBy(mate)).toEqual([]);
});

test('a song is shared in the key on screen, and can be deleted', async ({
  page,
  context,
  signUp,
}) => {
  const song = ownSong('Canto <b>nuevo</b>', { lyrics: 'Cantamos [D7]juntos' });
  await pushRecords(await signUp(), ownSongEntity, [song]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/app/my-songs');
  await songRows(page).click();
  await press(page, 'Subir medio tono');
  await press(page, 'Subir medio tono');

  const chordPro = await downloadOf(page, () => chooseInMenu(page, 'Compartir en ChordPro'));
  expect(String(chordPro)).toContain('[A]Cantamos [E7]juntos');
  await chooseInMenu(page, 'Compartir como texto');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('A        E7\nCantamos juntos');
  await chooseInMenu(page, 'Compartir en PDF');
  const printed = page.frameLocator('#printed');
  await expect(printed.locator('h1')).toHaveText(song.title);
  await expect(printed.locator('b')).toHaveText(['A', 'E7']);

  await chooseInMenu(page, 'Eliminar');
  await button(page.getByRole('dialog', { name: '¿Eliminar' }), 'Eliminar').click();
  await expect(page.getByText('Trae lo que canta tu iglesia')).toBeVisible();
});
