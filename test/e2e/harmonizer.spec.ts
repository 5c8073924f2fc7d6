import type { Page } from '@playwright/test';
import { pinkNoise } from '@salterio/core/audio/noise';
import { encodeWav } from '@salterio/core/audio/wav';
import { harmonizerCalls } from '@salterio/core/contracts/harmonizer';
import { seededRandom } from '@salterio/core/random';
import { readFile } from 'node:fs/promises';

import { decodeAudio } from '../../dev/audio/audio-file';
import { watchAudio } from '../support/audio-watch';
import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { uploadFile } from '../support/media';
import { fakeMicrophone } from '../support/microphone';
import { loseNextAnswer } from '../support/network';
import { expectAccessible } from '../support/screen-faults';
import { heardInPart, heardNotes, sing, TUNE } from '../support/singer';

/** Each note is held twice as long, so that a busy machine's dropout cannot hide one. */
function slowTune() {
  const { samples: sung, sampleRate } = sing(TUNE.melody.flatMap((midi) => [midi, midi]));
  // It ends in silence, because Chromium goes on repeating a file's last 10 ms.
  const samples = new Float32Array(sung.length + 3 * sampleRate);
  samples.set(sung, 2 * sampleRate);
  return { samples, sampleRate };
}
test.use(fakeMicrophone('singer', slowTune, { loop: false }));

const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name });
const wavOf = (samples: Float32Array) => encodeWav({ samples, sampleRate: 8000 });

async function pick(page: Page, bytes: Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Elegir un archivo').click();
  await (
    await chooser
  ).setFiles({ name: 'Coro.wav', mimeType: 'audio/wav', buffer: Buffer.from(bytes) });
}

async function send(page: Page) {
  await button(page, 'Crear armonía').click();
  await button(page, 'Subir y armonizar').click();
}

/** Notes the volume that the page last gave each of its tracks. */
function watchVolumes() {
  const volumes = new Map<AudioParam, number>();
  const { setTargetAtTime } = AudioParam.prototype;
  AudioParam.prototype.setTargetAtTime = function (...args) {
    sessionStorage.volumes = [...volumes.set(this, args[0]).values()].join();
    return setTargetAtTime.apply(this, args);
  };
}

test('a recording comes back as voices at the right pitches, to learn, keep and share', async ({
  page,
  signUp,
}) => {
  const user = await signUp();
  const clips = async () => (await user.call(harmonizerCalls.list)).clips;
  const audio = await watchAudio(page);
  await page.addInitScript(watchVolumes);
  await page.goto('/app/harmonizer');
  await expect(page.getByText('Te quedan 3 armonías este mes')).toBeVisible();

  await test.step('record, listen and restart, with nothing uploaded', async () => {
    await button(page, 'Grabar').click();
    await expect(page.getByRole('meter')).toHaveAttribute('aria-valuenow', /^[5-9]\d$/);
    await expect(page.getByText(/^0:(09|[12]\d) \/ 0:30$/)).toBeVisible();
    await button(page, 'Detener la grabación').click();
    await button(page, 'Escuchar').click();
    await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
    await audio.interruptSound();
    await expect(button(page, 'Escuchar')).toBeVisible();
    await page.reload();
    await button(page, 'Crear armonía').click();
    await button(page, 'Cancelar').click();
    expect(await clips()).toEqual([]);
  });

  await test.step('get the voices', async () => {
    await send(page);
    await expect(page.getByText('Tono: Sol mayor')).toBeVisible({ timeout: 60_000 });
    const { arrangement } = await user.call(harmonizerCalls.read, { params: (await clips())[0] });
    expect(arrangement.parts).toHaveLength(4);
    for (const part of arrangement.parts)
      expect(await heardInPart(user, part)).toEqual(TUNE[part.part]);
  });

  const roll = page.getByRole('img', { name: 'Las notas de cada voz' });
  await test.step('mute and solo', async () => {
    const volumes = () => page.evaluate(() => sessionStorage.volumes);
    await button(page, 'Escuchar').click();
    await page.getByRole('checkbox', { name: 'Silenciar: Melodía' }).check();
    await expect.poll(volumes).toBe('0,1,1,1');
    await page.getByRole('checkbox', { name: 'Solo: Tercera arriba' }).check();
    await expect.poll(volumes).toBe('0,1,0,0');
    await expect(roll).toHaveText(/Si.*Do.*Re.*Mi.*Fa#.*Re.*Do.*Si/);
    await expectAccessible(page);
  });

  await test.step('correct the key, for free', async () => {
    await button(page, /^Tono/).click();
    await page.getByRole('radio', { name: 'Do', exact: true }).click();
    await button(page, 'Rehacer en Do mayor').click();
    await expect(page.getByText('Tono: Do mayor')).toBeVisible({ timeout: 60_000 });
    await page.getByRole('checkbox', { name: 'Solo: Tercera arriba' }).check();
    await expect(roll).toHaveText(/Mi.*Fa(?!#).*Re/);
  });

  await test.step('save, share and delete', async () => {
    await button(page, 'Guardar').click();
    await page.getByRole('textbox', { name: 'Nombre' }).fill('Coro del domingo');
    await inSheet(page, 'Guardar').click();
    await button(page, 'Compartir').click();
    const downloading = page.waitForEvent('download');
    await inSheet(page, 'Melodía').click();
    const download = await downloading;
    expect(download.suggestedFilename()).toMatch(/^Coro del domingo .*\.mp3$/);
    expect(heardNotes(await decodeAudio(await readFile(await download.path())))).toEqual(
      TUNE.melody,
    );

    await button(page, 'Volver').click();
    await expect(page.getByText('Te quedan 2 armonías este mes')).toBeVisible();
    await button(page, /^Coro del domingo/).click();
    await button(page, 'Eliminar').click();
    await inSheet(page, 'Eliminar').click();
    await expect(page.getByText(/Aquí aparecerán/)).toBeVisible();
  });
});

test('each kind of unusable file gets its own message, and costs nothing', async ({
  page,
  signUp,
}) => {
  await signUp();
  await page.goto('/app/harmonizer');

  await pick(page, wavOf(new Float32Array(40 * 8000)));
  await expect(page.getByText(/dura más de 30 segundos/)).toBeVisible();
  await expect(button(page, 'Crear armonía')).toBeDisabled();
  await button(page, 'Descartar').click();

  await pick(page, Buffer.from('Esto es una lista de cantos'));
  await send(page);
  await expect(page.getByText(/Ese archivo no es de audio/)).toBeVisible();
  await button(page, 'Descartar').click();

  for (const [samples, message] of [
    [new Float32Array(16_000), 'No se oye nada'],
    [pinkNoise(16_000, 0.1, seededRandom(1)), 'No encontramos una melodía'],
  ] as const) {
    await pick(page, wavOf(samples));
    await send(page);
    await expect(page.getByText(message)).toBeVisible({ timeout: 60_000 });
    await button(page, 'Reintentar').click();
  }
  await expect(page.getByText('Te quedan 3 armonías este mes')).toBeVisible();
});

test('a fourth generation on Free opens the upgrade sheet @acceptance-09', async ({
  page,
  signUp,
}) => {
  const user = await signUp();
  const tune = encodeWav(sing(TUNE.melody, { sampleRate: 16_000 }));
  const generateElsewhere = () => uploadFile(user, tune, '/ai/harmonize?voices=fifth');
  await generateElsewhere();
  await generateElsewhere();
  await page.goto('/app/harmonizer');
  await expect(page.getByText('Te queda 1 armonía este mes')).toBeVisible();
  await pick(page, tune);
  await button(page, 'Crear armonía').click();

  // The third goes to another device while this one asks for confirmation.
  await generateElsewhere();
  const refusal = page.waitForResponse((response) => response.status() === 402);
  await button(page, 'Subir y armonizar').click();
  await refusal;
  await expect(page.getByTestId('upgrade-sheet')).toContainText('las armonías no se acaban');

  await page.reload();
  await expect(page.getByText('Ya usaste las armonías de este mes')).toBeVisible();
  await button(page, 'Crear armonía').click();
  await expect(page.getByTestId('upgrade-sheet')).toBeVisible();
  expect((await user.call(harmonizerCalls.list)).clips).toHaveLength(3);
});

test('the last generation can be sent again after a lost answer', async ({ page, signUp }) => {
  await signUp({ harmonizerMonth: new Date().toISOString().slice(0, 7), harmonizerUsesMonth: 2 });
  await page.goto('/app/harmonizer');
  await pick(page, encodeWav(sing(TUNE.melody, { sampleRate: 16_000 })));
  await loseNextAnswer(page, /\/ai\/harmonize/);
  await send(page);
  await expect(page.getByText('Ya usaste las armonías de este mes')).toBeVisible();
  await send(page);
  await expect(page).toHaveURL(/harmonizer\/.+/);
});
