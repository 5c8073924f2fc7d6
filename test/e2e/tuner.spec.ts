import type { Page } from '@playwright/test';
import { renderDrone } from '@salterio/core/audio/synth';

import { readPitch } from '../../dev/audio/read-pitch';
import { watchAudio, watchOutput } from '../support/audio-watch';
import { expect, test } from '../support/browser';
import { clickSeconds } from '../support/clicks';
import { fakeMicrophone } from '../support/microphone';
import { expectAccessible, expectLaidOut } from '../support/screen-faults';

test.use(fakeMicrophone('a440', () => renderDrone(440)));

async function choose(page: Page, setting: string, option: string) {
  await page.getByRole('button', { name: `${setting}:` }).click();
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('button', { name: `${setting}: ${option}` })).toBeVisible();
}

test('@acceptance-03 440 Hz on a guitar reads A4, in tune', async ({ page }) => {
  await page.goto('/app/tools');
  await page.getByRole('button', { name: 'Afinador Guitarra · Estándar' }).click();

  for (const visual of ['Aguja', 'Estroboscopio', 'Barra', 'Círculo', 'Gráfica', 'Texto grande']) {
    await page.getByRole('radio', { name: visual }).check();
    await expect(page.getByTestId('tuner-note')).toHaveText('A4');
    await expect(page.getByTestId('tuner-cents')).toHaveText(/^[+−]?[012] cents?$/);
    await expect(page.getByTestId('tuner-verdict')).toHaveText('Afinado');
  }
  await expect(page.getByRole('checkbox', { name: 'Cuerda E4, la más cercana' })).toBeVisible();
  await expectAccessible(page);
  await expectLaidOut(page);
});

test('@acceptance-04 a denied microphone is explained, with a way to the settings', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await page.goto('/app/tuner');
  await expect(page.getByText('Salterio necesita el micrófono')).toBeVisible();
  await expect(page.getByText('El afinador escucha tu instrumento')).toBeVisible();
  await page.getByRole('button', { name: 'Ajustes del navegador' }).click();
  await expect(page.getByText('pon Micrófono en Permitir')).toBeVisible();

  await context.grantPermissions(['microphone']);
  await page.getByRole('button', { name: 'Reintentar' }).click();
  await expect(page.getByTestId('tuner-note')).toHaveText('A4');
});

test('a locked string, the instrument, A4 and the temperament shape the reading and the drone', async ({
  page,
}) => {
  const audio = await watchAudio(page);
  const droneHertz = async () =>
    (await audio.sounds(0.5)).map((sound) => readPitch(sound).at(-1)?.hertz?.toFixed(1));
  await page.goto('/app/tuner');

  await page.getByRole('checkbox', { name: 'Cuerda E4' }).check();
  await expect(page.getByTestId('tuner-note')).toHaveText('E4');
  await expect(page.getByTestId('tuner-verdict')).toHaveText('Baja la nota');
  await expect(page.getByTestId('tuner-detail')).toContainText('Suena A4');
  await page.getByRole('button', { name: 'Escuchar el tono' }).click();
  await expect.poll(droneHertz).toEqual(['329.6']);
  await expect(page.getByText('E4 · 329,6 Hz')).toBeVisible();

  await choose(page, 'Instrumento', 'Saxofón');
  await expect(page.getByTestId('tuner-detail')).toContainText('Escrito F♯5 · Suena A4');
  await choose(page, 'Afinación', 'Tenor');
  await expect(page.getByTestId('tuner-detail')).toContainText('Escrito B5 · Suena A4');

  await page.getByRole('button', { name: 'Ajustes del afinador' }).click();
  await page.getByRole('checkbox', { name: '442' }).check();
  await page.getByRole('radio', { name: 'Pitagórico' }).check();
  // A pure fourth below the new A.
  await expect.poll(droneHertz).toEqual(['331.5']);

  await page.reload();
  await expect(page.getByTestId('tuner-cents')).toHaveText('−8 cents');
  await expect(page.getByTestId('tuner-verdict')).toHaveText('Sube la nota');
});

test('listening stores and sends nothing, outlasts an interruption and ends with the screen', async ({
  page,
}) => {
  const audio = await watchAudio(page);
  const note = page.getByTestId('tuner-note');
  const setVisibility = (value: DocumentVisibilityState) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await page.goto('/app/tools');
  await page.getByRole('button', { name: 'Afinador' }).click();
  await expect(note).toHaveText('A4');

  const output = await watchOutput(page);
  await audio.unplugMicrophone();
  await expect.poll(audio.microphones).toEqual(['ended', 'live']);
  await expect(note).toHaveText('A4');
  await setVisibility('hidden');
  await expect.poll(audio.microphones).toEqual(['ended', 'ended']);
  expect(await output()).toEqual({ sent: [], storedBytes: 0 });

  await setVisibility('visible');
  await expect(note).toHaveText('A4');
  await page.getByRole('button', { name: 'Volver' }).click();
  await expect.poll(audio.microphones).toEqual(['ended', 'ended', 'ended']);
});

test('the metronome takes a tapped tempo and plays it', async ({ page }) => {
  const audio = await watchAudio(page);
  await page.clock.install();
  await page.goto('/app/tools');
  await page.getByRole('button', { name: 'Metrónomo' }).click();
  await page.getByRole('radio', { name: '6/8' }).check();

  const tap = page.getByRole('button', { name: 'Marcar tempo' });
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let taps = 0; taps < 4; taps++) {
    await tap.dispatchEvent('click');
    await page.clock.runFor(1200);
  }
  await page.clock.resume();
  await expect(page.getByTestId('tempo')).toHaveText('50');

  await page.getByRole('button', { name: 'Iniciar' }).click();
  await expect
    .poll(async () => (await audio.sounds(1.5)).map(clickSeconds))
    .toEqual([[0, 0.4, 0.8, 1.2]]);

  await audio.interruptSound();
  await page.getByRole('button', { name: 'Iniciar' }).click();
  await expect.poll(() => audio.sounds(0)).toHaveLength(1);
  await page.getByRole('button', { name: 'Volver' }).click();
  await expect.poll(() => audio.sounds(0)).toEqual([]);
});
