import type { Page } from '@playwright/test';
import type { Pcm } from '@salterio/core/audio/pcm';
import { renderTestNoise } from '@salterio/core/eq/test-noise';
import { QUIET_ROOM_SECONDS } from '@salterio/core/rules/eq';

import { expect } from './browser';
import { fakeMicrophone } from './microphone';
import { afterQuiet, looped } from './room';

/** A room that is quiet for well over the first step, and then sounds the app's noise its own way. */
export const roomMicrophone = (name: string, colour: (noise: Pcm) => Pcm) =>
  fakeMicrophone(
    name,
    () => afterQuiet(2 * QUIET_ROOM_SECONDS, colour(looped(renderTestNoise(), 100, 0.3))),
    { loop: false },
  );

export async function measureQuietRoom(page: Page) {
  await page.goto('/app/eq');
  await expect(page.getByText(/Baja el volumen antes de empezar/)).toBeVisible();
  await page.getByRole('button', { name: 'Medir la sala en silencio' }).click();
  await expect(page.getByRole('switch', { name: /Ruido rosa/ })).not.toBeChecked();
}

/** Measures a position, and returns what each band's row then says. */
export async function measurePosition(page: Page) {
  await page.getByRole('switch', { name: /Ruido rosa/ }).check();
  await page.getByRole('button', { name: 'Medir aquí' }).click();
  await expect(page.getByTestId('eq-band')).toHaveCount(10, { timeout: 40_000 });
  return (await page.getByTestId('eq-band').allInnerTexts()).map((row) => {
    const [, detail, advice] = row.split('\n');
    const figure = /Medido: (\S+)/.exec(detail)?.[1];
    return { detail, advice, decibels: Number(figure?.replace('−', '-').replace(',', '.')) };
  });
}
