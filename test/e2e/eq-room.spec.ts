import { expect, test } from '../support/browser';
import { measurePosition, measureQuietRoom, roomMicrophone } from '../support/eq-flow';
import { BOOMY_ROOM, throughBells, trueResponse } from '../support/room';
import { expectAccessible, expectLaidOut } from '../support/screen-faults';

test.use(roomMicrophone('boomy-room', (noise) => throughBells(noise, BOOMY_ROOM)));

test('measures known filters within 1.5 dB, and keeps only the figures', async ({ page }) => {
  const sent: string[] = [];
  page.on('request', (request) => request.method() !== 'GET' && sent.push(request.url()));
  const truth = trueResponse(BOOMY_ROOM, 48000);

  await measureQuietRoom(page);
  const first = await measurePosition(page);
  await page.getByRole('button', { name: /Medir en otra posición/ }).click();
  const averaged = await measurePosition(page);

  for (const bands of [first, averaged]) {
    bands.forEach(({ decibels }, band) =>
      expect(Math.abs(decibels - truth[band])).toBeLessThan(1.5),
    );
  }
  expect(averaged[2].advice).toMatch(/Baja [678] dB/);
  expect(averaged[5].advice).toMatch(/Sube [23] dB/);
  await expectAccessible(page);
  await expectLaidOut(page);

  await page.reload();
  await page.getByRole('button', { name: 'Ver la última medición' }).click();
  await expect(page.getByText(/Promedio de 2 posiciones/)).toBeVisible();
  const kept = await page.evaluate(() => localStorage['salterio.remembered.eq']);
  expect(kept.length).toBeLessThan(600);
  expect(sent).toEqual([]);
});
