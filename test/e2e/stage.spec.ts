import type { Page } from '@playwright/test';
import { MAX_MEMBERS } from '@salterio/core/rules/setlists';
import { HOUR_MS } from '@salterio/core/time';
import { toBuffer as drawQrCode } from 'qrcode';

import { expect, test } from '../support/browser';
import { press } from '../support/buttons';
import { fakeCamera, showToCamera } from '../support/camera';
import { expectAccessible } from '../support/screen-faults';
import { createSetlist, invitationTo, joinSetlist } from '../support/setlists';
import { signInByCode } from '../support/sign-in-screen';

test.use(fakeCamera);

const WITH_CAMERA = { permissions: ['camera'] };

const badge = (page: Page) => page.getByTestId('stage-link').filter({ visible: true });

async function expectChords(page: Page, now: string, next: string) {
  await expect(page.getByTestId('current-chord')).toHaveText(now);
  await expect(page.getByTestId('next-chord')).toHaveText(next);
}

/** Points the other browser's camera at the code on the leader's screen. */
async function shareWithCamera(leader: Page, setlistId: string) {
  await leader.goto(`/app/setlist/${setlistId}`);
  await press(leader, 'Compartir');
  await showToCamera(await leader.getByRole('img', { name: /Código QR/ }).screenshot());
}

async function scan(page: Page) {
  await page.goto('/app/stage');
  await press(page, /Escanear código/);
}

test('a scan joins the band, which follows the leader @acceptance-05', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const note = 'Dirige el bajista. Ensayo: https://example.test/ensayo';
  const { setlistId } = await createSetlist(server, await signUp(), { capo: 5, note });
  const pianist = await openDevice(await server.signUp({ instrument: 'piano' }), WITH_CAMERA);

  await shareWithCamera(page, setlistId);
  await scan(pianist);
  await expect(pianist).toHaveURL(`/app/live/${setlistId}`);
  await expect(page.getByText(`2 de ${MAX_MEMBERS} integrantes`)).toBeVisible();
  await expect(pianist.getByRole('link', { name: 'https://example.test/ensayo' })).toBeVisible();

  await press(page, 'Cerrar');
  await press(page, 'Abrir escenario');
  await expectChords(page, 'D', 'G');
  await expectChords(pianist, 'G', 'C');
  await press(page, 'Acorde siguiente');
  await expectChords(pianist, 'C', 'D');
  await expect(pianist.getByTestId('current-words')).toHaveText('Vienes con la luz de la mañana');
  await expect(badge(pianist)).toContainText('En vivo');
  await expect(pianist.getByRole('button', { name: 'Acorde siguiente' })).toBeHidden();
  await expectAccessible(page);

  await test.step('pedals and taps', async () => {
    await page.keyboard.press('PageDown');
    await expectChords(pianist, 'Am', 'D7');
    await page.keyboard.press('ArrowRight');
    await expectChords(pianist, 'D7', 'G');
    await press(page, 'Estrofa 2');
    await expectChords(pianist, 'Bm', 'C');
    await page.getByRole('switch', { name: 'Canción completa' }).click();
    await page.getByTestId('chord').first().click();
    await expectChords(pianist, 'G', 'C');
  });

  await test.step('a live key change reaches the chord already on screen', async () => {
    await press(page, 'Tono G');
    await page.getByRole('radio', { name: 'A', exact: true }).click();
    await expectChords(pianist, 'A', 'D');
  });

  await test.step('each player reads in their own terms', async () => {
    await press(pianist, /^Mi vista/);
    await pianist.getByRole('radio', { name: 'Si♭' }).click();
    await expectChords(pianist, 'B', 'E');
    await pianist.getByRole('radio', { name: 'Mi♭' }).click();
    await pianist.getByRole('radio', { name: 'Do Re Mi' }).click();
    await expectChords(pianist, 'Fa#', 'Si');
    await pianist.getByRole('switch', { name: 'Solo letra' }).click();
    await expect(pianist.getByTestId('current-chord')).toBeHidden();
    await press(pianist, 'Cerrar');
    await expect(page.getByTestId('chord').first()).toHaveText('E');
  });

  await test.step('the lead changes hands, and the dock follows', async () => {
    await press(page, 'Más opciones');
    await press(page, 'Banda y quién dirige');
    await press(page, /^Que dirija/);
    await press(pianist, 'Canción siguiente');
    await page.goto('/app/');
    await expect(page.getByTestId('stage-dock')).toHaveText(/Mesa abierta.*En vivoD$/);
  });
});

test('an old code says that the invitation expired @acceptance-06', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const { setlistId } = await createSetlist(server, await signUp());
  const latecomer = await openDevice(await server.signUp(), WITH_CAMERA);
  await shareWithCamera(page, setlistId);
  server.clock.advance(24 * HOUR_MS + 1000);

  await scan(latecomer);
  await expect(latecomer.getByText('Invitación vencida')).toBeVisible();
  await latecomer.goto(`/app/live/${setlistId}`);
  await expect(latecomer.getByText('Este repertorio ya no está disponible')).toBeVisible();
});

test('each way that joining fails has its own message', async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const leader = await signUp();
  const { setlistId } = await createSetlist(server, leader);
  const guest = await openDevice(await server.signUp(), WITH_CAMERA);

  await showToCamera(await drawQrCode('WIFI:S:Iglesia;T:WPA;P:aleluya;;'));
  await scan(guest);
  await expect(guest.getByText('Ese código no es una invitación')).toBeVisible();
  await press(guest, 'Cerrar');

  await scan(page);
  await expect(page.getByText('no tiene permiso para usar la cámara')).toBeVisible();

  await shareWithCamera(page, setlistId);
  await press(page, 'Anular invitaciones');
  await expect(page.getByText('Invitación anulada')).toBeVisible();
  await scan(guest);
  await expect(guest.getByText('Invitación no válida')).toBeVisible();

  for (let count = 1; count < MAX_MEMBERS; count++) {
    await joinSetlist(setlistId, leader, await server.signUp());
  }
  await guest.goto(`/app/join/${await invitationTo(setlistId, leader)}`);
  await expect(guest.getByText('La banda está completa')).toBeVisible();
});

test('a link leads through sign-in to Stage, which keeps the screen awake', async ({
  page,
  server,
}) => {
  const [leader, { user }] = [await server.signUp(), await server.signUp()];
  const { setlistId } = await createSetlist(server, leader);
  // A headless Chromium has no screen to keep on, so this only counts the locks that are held.
  await page.addInitScript(`{
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => (wakeLocks++, { release: async () => void wakeLocks-- });
  }`);

  await page.goto(`/app/join/${await invitationTo(setlistId, leader)}`);
  await press(page, 'Iniciar sesión');
  await signInByCode(page, server, user.authSubject);

  await expectChords(page, 'G', 'C');
  await expect.poll(() => page.evaluate('wakeLocks')).toBe(1);
  await press(page, 'Minimizar');
  await expect.poll(() => page.evaluate('wakeLocks')).toBe(0);
});

test('the band plays through dropped connections', async ({ page, server, signUp, openDevice }) => {
  const [leader, member] = [await signUp(), await server.signUp()];
  const { setlistId } = await createSetlist(server, leader);
  await joinSetlist(setlistId, leader, member);
  const follower = await openDevice(member);
  await follower.goto(`/app/setlist/${setlistId}`);
  await expect(follower.getByText('Listo sin conexión')).toBeVisible();
  await press(follower, 'Abrir escenario');
  await page.goto(`/app/live/${setlistId}`);
  await press(page, 'Canción siguiente');
  await expectChords(follower, 'D', 'A');

  await test.step('a member pages alone, then catches up and disturbs nobody', async () => {
    await follower.context().setOffline(true);
    await expect(badge(follower)).toContainText('Sin conexión');
    await expectChords(follower, 'D', 'A');
    await press(page, 'Sección siguiente');
    await press(follower, 'Canción siguiente');
    await expectChords(follower, 'E', 'B');

    await follower.context().setOffline(false);
    await expectChords(follower, 'G', 'A');
    await expect(follower.getByRole('dialog')).toHaveCount(0);
    await expectChords(page, 'G', 'A');
  });

  await test.step('the leader plays on while the server is down', async () => {
    await server.restart(async () => {
      await expect(badge(follower)).toContainText(/Reconectando|Sin conexión/);
      await press(page, 'Acorde siguiente');
      await expectChords(page, 'A', 'D');
      await expectChords(follower, 'G', 'A');
    });
    await expectChords(follower, 'A', 'D');
    await expect(badge(follower)).toContainText('En vivo');
  });

  await test.step('a minute without the leader', async () => {
    await page.close();
    await expect(follower.getByText('Líder sin conexión')).toBeHidden();
    server.clock.advance(60_000);
    await expect(follower.getByText('Líder sin conexión')).toBeVisible();
    await expectChords(follower, 'A', 'D');
  });
});
