import { expect, test } from '../support/browser';
import { measurePosition, measureQuietRoom, roomMicrophone } from '../support/eq-flow';

test.use(roomMicrophone('flat-room', (noise) => noise));

test('flat noise gets no advice, before or after', async ({ page }) => {
  await measureQuietRoom(page);
  const before = await measurePosition(page);
  await expect(page.getByText('La sala suena pareja')).toBeVisible();

  await page.getByRole('button', { name: 'Ya ajusté: comparar' }).click();
  const after = await measurePosition(page);
  await expect(page.getByText('Quedó casi igual')).toBeVisible();
  expect(after[5].detail).toContain('antes');
  expect(new Set([...before, ...after].map(({ advice }) => advice))).toEqual(
    new Set(['Está bien']),
  );
});

test('explains a microphone that is denied', async ({ openDevice }) => {
  const page = await openDevice(undefined, { permissions: [] });
  await page.goto('/app/eq');
  await page.getByRole('button', { name: 'Medir la sala en silencio' }).click();
  await expect(page.getByText(/No graba ni envía ningún audio/)).toBeVisible();
});
