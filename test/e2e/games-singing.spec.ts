import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { sungTake } from '../support/games-screen';
import { fakeMicrophone } from '../support/microphone';
import { expectAccessible } from '../support/screen-faults';

// "Do, re, mi, mi, re, do", with the first re sharp and the second flat.
const LEVEL = 3;
test.use(fakeMicrophone('take', () => sungTake(LEVEL, { 1: 0.45, 4: -0.45 }), { loop: false }));

async function openLevel(page: Page) {
  await page.goto('/app/games/singing');
  await page.getByText('Do, re, mi').click();
  await page.getByText('Contralto').click();
}

test(
  'a singer hears a level, sings it, and learns which notes were sharp or flat',
  { tag: '@games' },
  async ({ page }) => {
    const sent: string[] = [];
    page.on('request', (request) => request.postDataBuffer() && sent.push(request.url()));
    await openLevel(page);
    await expectAccessible(page);
    await button(page, 'Escuchar y cantar').click();
    await expect(page.getByText('Escucha…')).toBeVisible();

    await expect(page.getByText('Nota por nota')).toBeVisible({ timeout: 60_000 });
    await expect(page.getByText('Afinada: 4')).toBeVisible();
    await expect(page.getByLabel(/^re: Alta \+4\d$/)).toBeVisible();
    await expect(page.getByLabel(/^re: Baja −4\d$/)).toBeVisible();
    const score = Number(await page.getByTestId('score').innerText());
    expect(score).toBeGreaterThan(75);
    expect(score).toBeLessThan(95);
    await expectAccessible(page);

    await page.goto('/app/games/singing');
    await expect(page.getByText(`Tu récord: ${score}`)).toBeVisible();
    expect(sent).toEqual([]);
  },
);

test('a refused microphone is explained', { tag: '@games' }, async ({ openDevice }) => {
  const page = await openDevice(undefined, { permissions: [] });
  await openLevel(page);
  await button(page, 'Cantar ya').click();
  await expect(page.getByText('El juego escucha tu voz')).toBeVisible();
});
