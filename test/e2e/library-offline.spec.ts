import { favoriteEntity, ownSongEntity } from '@salterio/core/contracts/library';
import { FREE_DOWNLOADS } from '@salterio/core/rules/library';
import { sessions, users } from '@salterio/server/features/accounts/tables';
import { favorites } from '@salterio/server/features/library/tables';
import { readSongs } from '@salterio/server/features/songs/store';
import { songs } from '@salterio/server/features/songs/tables';
import { eq, isNull } from 'drizzle-orm';

import { expect, test } from '../support/browser';
import { button, press } from '../support/buttons';
import { favoriteOf, ownSong } from '../support/library';
import { failSync } from '../support/network';
import { insertChurch } from '../support/people';
import { createSetlist } from '../support/setlists';
import { signInByCode } from '../support/sign-in-screen';
import { chooseInMenu, findAndOpen, searchBox, songRows } from '../support/songs-screen';
import { pushRecords } from '../support/sync';

const OFFLINE_NOTICE = 'Sin conexión. Solo se buscan tus descargas';
const isApi = ({ pathname }) => !pathname.startsWith('/app');
const catalogOf = (server) => readSongs(server.db, isNull(songs.ownerId));

test('offline, search finds only the downloaded favorites and says so @acceptance-02', async ({
  page,
  context,
  signUp,
}) => {
  await signUp();
  await page.goto('/app');
  for (const title of ['Castillo fuerte', 'Dulce comunión']) {
    await findAndOpen(page, title);
    await press(page, 'Añadir a favoritas');
    await expect(button(page, 'Quitar de favoritas')).toBeVisible();
    await press(page, 'Volver');
  }
  await findAndOpen(page, 'Noche de paz');
  await press(page, 'Volver');

  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_NOTICE)).toBeVisible();
  await expect(page.getByText('No se encontraron canciones')).toBeVisible();
  await searchBox(page).fill('dulce');
  await expect(songRows(page)).toHaveText([/Dulce comunión/]);
  await searchBox(page).fill('');
  await expect(songRows(page)).toHaveText([/Castillo fuerte/, /Dulce comunión/]);
  await expect(button(page, /Noche de paz/)).toBeHidden();

  // The app starts again behind a captive portal, which answers 200 to everything.
  await context.route(isApi, (route) => route.fulfill({ body: '<html>Wi-Fi</html>' }));
  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText(OFFLINE_NOTICE)).toBeVisible();
  await page.getByRole('radio', { name: 'Letra' }).click();
  await searchBox(page).fill('defensa y buen escuda');
  await expect(songRows(page)).toHaveText([/«defensa y buen escudo/i]);
  await songRows(page).click();
  await expect(page.getByTestId('chord').first()).toBeVisible();
});

test('while the server hangs, downloads are found and open', async ({
  page,
  context,
  server,
  signUp,
}) => {
  const castillo = (await catalogOf(server)).find(({ title }) => title.startsWith('Castillo'));
  await pushRecords(await signUp(), favoriteEntity, [favoriteOf(castillo)]);
  await page.goto('/app/downloads');
  await expect(songRows(page)).toHaveCount(1);
  await expect(page.getByText('Descargando')).toBeHidden();

  await context.route(isApi, () => {});
  await page.goto('/app');
  await expect(page.getByText(/La red va lenta|Sin conexión/)).toBeVisible();
  await songRows(page).click();
  await expect(page.getByTestId('chord').first()).toBeVisible();
});

test('past the limit a favorite has no download, until Downloads makes room', async ({
  page,
  server,
  signUp,
}) => {
  const others = (await catalogOf(server)).filter(({ title }) => !title.startsWith('Castillo'));
  await pushRecords(
    await signUp(),
    favoriteEntity,
    others.slice(0, FREE_DOWNLOADS).map(favoriteOf),
  );
  await page.goto('/app');
  await expect(button(page, /Favoritas.*50 canciones/)).toBeVisible();
  await findAndOpen(page, 'Castillo fuerte');
  await press(page, 'Añadir a favoritas');
  await expect(page.getByText('En favoritas, pero sin descargar')).toBeVisible();

  await page.goto('/app/downloads');
  await expect(page.getByText('50 de 50 descargas')).toBeVisible();
  await button(page, /Quitar la descarga/)
    .first()
    .click();
  await expect(page.getByText('49 de 50 descargas')).toBeVisible();
  await page.getByRole('searchbox').fill('castillo');
  await expect(songRows(page)).toHaveText([/Sin descargar/]);
  await press(page, /Descargar: Castillo/);
  await expect(songRows(page)).not.toContainText(/Sin descargar|Descargando/);
});

test('edits made offline wait, and one that collides is kept as a copy', async ({
  page,
  context,
  signUp,
  openDevice,
}) => {
  const user = await signUp();
  await pushRecords(user, ownSongEntity, [ownSong('Canto del alba')]);
  const tablet = await openDevice(user);
  async function rewrite(device, words) {
    await chooseInMenu(device, 'Editar');
    await device.getByLabel('Letra y acordes').fill(`G\n${words}`);
    await press(device, 'Guardar');
    await expect(device).toHaveURL(/\/song\//);
    await expect(device.getByRole('group', { name: words })).toBeVisible();
  }
  for (const device of [page, tablet]) {
    await device.goto('/app');
    await expect(button(device, /Mis canciones.*1 canción/)).toBeVisible();
    await findAndOpen(device, 'Canto del alba');
  }

  await context.setOffline(true);
  await rewrite(page, 'Escrito sin red');
  await rewrite(tablet, 'Escrito más tarde');
  await press(page, 'Volver');
  await page.getByRole('tab', { name: 'Más' }).click();
  await press(page, /Cambios pendientes/);
  await expect(page.getByText('Canción propia · Actualizar')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Todo está al día')).toBeVisible();
  await press(tablet, 'Volver');
  await press(tablet, /Canto del alba \(copia\)/);
  await expect(tablet.getByRole('group', { name: 'Escrito sin red' })).toBeVisible();
  await page.goto('/app/my-songs');
  await songRows(page).filter({ hasNotText: 'copia' }).click();
  await expect(page.getByRole('group', { name: 'Escrito más tarde' })).toBeVisible();
});

test('a change outlives its session and a restart, and is sent after sign-in', async ({
  page,
  server,
  signUp,
}) => {
  const { user } = await signUp();
  await page.goto('/app');
  await findAndOpen(page, 'Castillo fuerte');
  await server.db.delete(sessions).where(eq(sessions.userId, user.id));
  await press(page, 'Añadir a favoritas');
  await expect(button(page, 'Quitar de favoritas')).toBeVisible();

  await page.goto('/app/pending-changes');
  await expect(page.getByText('Vuelve a entrar para enviarlos')).toBeVisible();
  await button(page, 'Entrar').first().click();
  await signInByCode(page, server, user.authSubject);
  await expect(page.getByText('Todo está al día')).toBeVisible();
  expect(await server.db.$count(favorites, eq(favorites.userId, user.id))).toBe(1);
});

test("a suspended user's change is dropped, with a notice", async ({ page, server, signUp }) => {
  const { user } = await signUp();
  await page.goto('/app');
  await findAndOpen(page, 'Castillo fuerte');
  await server.db.update(users).set({ suspended: true }).where(eq(users.id, user.id));
  await press(page, 'Añadir a favoritas');
  await expect(page.getByText('No se guardó un cambio')).toBeVisible();
  await expect(button(page, 'Añadir a favoritas')).toBeVisible();

  await page.goto('/app/pending-changes');
  await press(page, 'Entendido');
  await expect(page.getByText('Todo está al día')).toBeVisible();
});

test('Stage says that the session has ended, and is live again after sign-in', async ({
  page,
  server,
  signUp,
}) => {
  const leader = await signUp();
  const song = ownSong('Canto nuevo');
  await pushRecords(leader, ownSongEntity, [song]);
  const { setlistId } = await createSetlist(server, leader, { songId: song.id, key: 'G' });
  await page.goto(`/app/live/${setlistId}`);
  await expect(page.getByText('En vivo')).toBeVisible();

  await server.db.delete(sessions).where(eq(sessions.userId, leader.user.id));
  await page.reload();
  await expect(page.getByText('Tu sesión terminó')).toBeVisible();
  await press(page, 'Entrar');
  await signInByCode(page, server, leader.user.authSubject);
  await expect(page.getByText('En vivo')).toBeVisible();
});

test("a favorite of a church's song comes back when the song is shared again", async ({
  page,
  server,
  signUp,
}) => {
  const { id: churchId } = await insertChurch(server.db);
  const author = await server.signUp({ churchId });
  const song = ownSong('Canto nuevo', { churchId });
  const shareWith = (churchId) =>
    pushRecords(author, ownSongEntity, [ownSong(song.title, { id: song.id, churchId })]);
  await shareWith(churchId);
  const mate = await signUp({ churchId });
  await pushRecords(
    mate,
    favoriteEntity,
    (await readSongs(server.db, eq(songs.id, song.id))).map(favoriteOf),
  );
  const downloads = () => page.waitForResponse('**/library/songs');
  await Promise.all([downloads(), page.goto('/app/favorites')]);
  await expect(songRows(page)).toHaveCount(1);

  // The downloads hear of it before the favorites do.
  await failSync(page);
  await shareWith(null);
  await Promise.all([downloads(), page.reload()]);
  await page.waitForResponse('**/sync');
  await shareWith(churchId);
  await page.unroute('**/sync');
  await page.reload();
  await expect(songRows(page)).toHaveText([/Canto nuevo/]);
});
