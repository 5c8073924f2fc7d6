import type { Page } from '@playwright/test';
import { parseChordPro } from '@salterio/core/chart/read-text';
import { songFields } from '@salterio/core/songs/song-fields';
import { storeSongs } from '@salterio/server/features/songs/store';

import { playedChords } from '../../dev/audio/played-chords';
import { watchAudio, watchOutput } from '../support/audio-watch';
import { expect, test } from '../support/browser';
import { catalogSong } from '../support/library';
import { fakeMicrophone } from '../support/microphone';
import { expectAccessible } from '../support/screen-faults';
import type { TestServer } from '../support/server';
import { createSetlist, joinSetlist } from '../support/setlists';

// A verse in G, played a tone higher. Then the band stops.
test.use(fakeMicrophone('verse', () => playedChords('- A D E F#m -'), { loop: false }));

const SONG = `{title: Luz de la mañana}
{key: G}
{capo: 2}
{tempo: 120}
[G]Vienes con la luz
[C]de la mañana
[D]y llenas de tu paz
[Em]toda esta casa

[Am]Cuando cae la tarde
[Bm]te quedas aquí`;

async function openSong(page: Page, { db }: TestServer) {
  const song = catalogSong('', songFields(parseChordPro(SONG, 'es')));
  await storeSongs(db, [song]);
  await page.goto(`/app/song/${song.id}`);
}

const followSwitch = (page: Page) => page.getByRole('switch', { name: 'Modo seguir' });

test('Song view follows a capo by ear, then scrolls by tempo when the band stops', async ({
  page,
  server,
}) => {
  const audio = await watchAudio(page);
  const line = page.getByTestId('current-line');
  const topOfLastLine = async () =>
    (await page.getByRole('group', { name: 'te quedas aquí' }).boundingBox())!.y;
  await openSong(page, server);
  const unscrolled = await topOfLastLine();
  const output = await watchOutput(page);

  await followSwitch(page).check();
  await expect(page.getByText('Te estoy siguiendo')).toBeVisible();
  await expect(line).toContainText('toda esta casa');
  await expect(page.getByText('Avanza a 120 BPM')).toBeHidden();
  await expect.poll(topOfLastLine).toBeLessThan(unscrolled - 100);

  await expect(page.getByText('Avanza a 120 BPM')).toBeVisible();
  await expect(line).toContainText('te quedas aquí');
  await expectAccessible(page);
  await followSwitch(page).uncheck();
  await expect(line).toBeHidden();
  await expect.poll(audio.microphones).toEqual(['ended']);
  expect((await output()).sent).toEqual([]);
});

test('with no microphone it scrolls at the chosen speed, beside the metronome, and obeys a tap', async ({
  page,
  context,
  server,
}) => {
  await context.clearPermissions();
  const audio = await watchAudio(page);
  const line = page.getByTestId('current-line');
  await openSong(page, server);
  await page.getByRole('button', { name: 'Metrónomo: 120 BPM · 4/4' }).click();
  await page.getByRole('button', { name: 'Iniciar' }).click();
  await page.getByRole('button', { name: 'Cerrar' }).click();
  await followSwitch(page).check();
  expect(await audio.sounds(0)).toHaveLength(1);
  await expect(page.getByText('Sin micrófono')).toBeVisible();
  await page.getByRole('button', { name: 'Subir: velocidad' }).click();
  await expect(page.getByText('Avanza a 132 BPM')).toBeVisible();
  await expect(line).toContainText('te quedas aquí');

  await test.step('the line rests 42% down, and returns there after a look around', async () => {
    const top = async () => (await line.boundingBox())!.y;
    await expect.poll(top).toBeLessThan(400);
    await line.hover();
    await page.mouse.wheel(0, -200);
    await expect.poll(top, { intervals: [100] }).toBeGreaterThan(450);
    await expect.poll(top).toBeLessThan(400);
  });

  const slower = page.getByRole('button', { name: 'Bajar: velocidad' });
  while (await slower.isEnabled()) await slower.click();
  await page.getByTestId('chord').filter({ hasText: 'Em' }).click();
  await expect(line).toContainText('toda esta casa');

  await page.getByRole('button', { name: 'Activar el micrófono' }).click();
  await context.grantPermissions(['microphone']);
  await page.getByRole('button', { name: 'Reintentar' }).click();
  await expect(page.getByText('Te estoy siguiendo')).toBeVisible();
});

test("the leader's playing moves a member's Stage, silence holds it and a tap wins", async ({
  page,
  server,
  signUp,
  openDevice,
}) => {
  const leader = await signUp();
  const pianist = await server.signUp({ instrument: 'piano' });
  const { setlistId } = await createSetlist(server, leader, { key: 'A' });
  await joinSetlist(setlistId, leader, pianist);
  const member = await openDevice(pianist);
  const chord = member.getByTestId('current-chord');
  await member.goto(`/app/live/${setlistId}`);
  await page.goto(`/app/live/${setlistId}`);
  await expect(chord).toHaveText('A');
  await expect(page.getByTestId('current-chord')).toHaveText('A');
  const output = await watchOutput(page);

  await followSwitch(page).check();
  await expect(chord).toHaveText('F#m');
  await expect(member.getByTestId('current-words')).toHaveText('Llenas de tu paz esta casa');
  await expect(followSwitch(member)).toBeHidden();
  await expect(page.getByText('Escuchando')).toBeVisible();
  await expect(chord).toHaveText('F#m');

  await page.getByRole('button', { name: 'Sección siguiente' }).click();
  await expect(chord).toHaveText('Bm');

  // Only positions left the browser: ten seconds of audio would be far more.
  const { sent } = await output();
  expect(sent.filter((message) => message.includes('stage:update')).length).toBeGreaterThan(1);
  expect(sent.join('').length).toBeLessThan(3000);
});
