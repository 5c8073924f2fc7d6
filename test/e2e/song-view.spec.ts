import type { Page } from '@playwright/test';
import { parseChordPro } from '@salterio/core/chart/read-text';
import { songFields } from '@salterio/core/songs/song-fields';
import { storeSongs } from '@salterio/server/features/songs/store';
import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/browser';
import { button, press } from '../support/buttons';
import { expectAccessible, expectLaidOut } from '../support/screen-faults';
import type { TestServer } from '../support/server';
import { searchBox, songRows } from '../support/songs-screen';

const sheet = (page: Page) => page.getByRole('dialog');

async function closeSheet(page: Page) {
  await sheet(page).getByRole('button', { name: 'Cerrar' }).click();
  await expect(sheet(page)).toHaveCount(0);
}

async function findByLyrics(page: Page, words: string, title: string) {
  await page.goto('/app');
  await page.getByText('Letra', { exact: true }).click();
  await searchBox(page).fill(words);
  await songRows(page).filter({ hasText: title }).filter({ hasText: '«' }).click();
  await expect(page.getByTestId('chord').first()).toBeVisible();
}

async function openChart(page: Page, { db }: TestServer, chordPro: string) {
  const id = randomUUID();
  const fields = songFields(parseChordPro(`{title: Prueba}\n${chordPro}`));
  const updatedAt = new Date().toISOString();
  await storeSongs(db, [{ ...fields, id, ownerId: null, churchId: null, updatedAt }]);
  await page.goto(`/app/song/${id}`);
}

test('a hymn in G, moved up two with capo 2, sounds in A on G shapes @acceptance-01', async ({
  page,
}) => {
  await findByLyrics(page, 'cerca de ti senor quiero morar', 'Cerca de ti');
  const key = page.getByTestId('key-label');
  const chords = page.getByTestId('chord');
  await expect(key).toHaveText('G');
  const inG = await chords.allTextContents();
  expect(inG).toEqual(expect.arrayContaining(['G', 'C']));

  await press(page, 'Subir medio tono');
  await press(page, 'Subir medio tono');
  await expect(key).toHaveText('A');
  await expect(chords.nth(inG.indexOf('G'))).toHaveText('A');
  await expect(chords.nth(inG.lastIndexOf('C'))).toHaveText('D');

  await press(page, 'Sin capo');
  await page.getByRole('radio', { name: 'Capo 2, formas de G' }).click();
  await expect(key).toHaveText('A');
  await expect(chords).toHaveText(inG);
  await expect(page.getByText('Suena en A · Formas de G')).toBeVisible();
  await expect(button(page, 'Ver el acorde G').first()).toBeVisible();

  await page.reload();
  await expect(key).toHaveText('A');
  await expect(chords).toHaveText(inG);
  await expectAccessible(page);
  await expectLaidOut(page);
});

test('each player reads the same song their own way', async ({ page, server }) => {
  await openChart(page, server, '{lyricist: Salterio}\n{key: Bb}\n[Bb]uno [Eb]dos [Gm]tres');
  const chords = page.getByTestId('chord');

  await press(page, 'Más fácil con capo 3');
  await expect(chords).toHaveText(['G', 'C', 'Em']);
  await expect(page.getByText('Suena en Bb · Formas de G')).toBeVisible();

  await chords.nth(1).click();
  await expect(sheet(page)).toContainText('Con capo 3 suena como Eb');
  await expect(sheet(page)).toContainText('Trastes: x 3 2 0 1 0');
  await sheet(page).getByText('Piano').click();
  await expect(sheet(page)).toContainText('Mano izquierda: Eb Bb');
  await expect(chords).toHaveText(['Bb', 'Eb', 'Gm']);
  await closeSheet(page);
  await expect(button(page, /capo/i)).toHaveCount(0);

  await press(page, /Elegir otro/);
  await page.getByRole('radio', { name: 'D', exact: true }).click();
  await expect(sheet(page)).toHaveCount(0);
  await press(page, 'Vista');
  await sheet(page).getByText('Do Re Mi').click();
  await expect(chords).toHaveText(['Re', 'Sol', 'Sim']);
  await sheet(page).getByText('Nashville').click();
  await expect(chords).toHaveText(['1', '4', '6m']);
  await sheet(page).getByText('Solo letra').click();
  await expect(chords).toHaveCount(0);
  await expect(page.getByText('uno dos tres')).toBeVisible();
  await closeSheet(page);

  await press(page, 'Créditos');
  await expect(sheet(page)).toContainText(/Letra\s*Salterio.*Tono original\s*Bb/);

  const address = page.url();
  await page.goto(`${address}?key=Eb`);
  await expect(page.getByTestId('key-label')).toHaveText('Eb');
  await page.goto(address);
  await expect(page.getByTestId('key-label')).toHaveText('D');
});

test('chords wrap with their syllables, 320 wide at the largest font', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openChart(
    page,
    server,
    '[G]una frase bastante [D/F#]larga para forzar un [Em]salto de [C]línea',
  );
  await press(page, 'Vista');
  const larger = button(page, 'Subir: Tamaño de letra');
  while (await larger.isEnabled()) await larger.click();
  await closeSheet(page);

  const chart = page.getByTestId('chart');
  const rows = new Set<number>();
  for (const [index, word] of ['una', 'larga', 'salto', 'línea'].entries()) {
    const chord = (await page.getByTestId('chord').nth(index).boundingBox())!;
    const sung = (await chart.getByText(word).boundingBox())!;
    expect(Math.abs(chord.x - sung.x)).toBeLessThan(4);
    expect(chord.y + chord.height).toBeCloseTo(sung.y, 0);
    rows.add(sung.y);
  }
  expect(rows.size).toBeGreaterThan(2);

  const boxes = await chart
    .locator('[dir]')
    .evaluateAll((texts) => texts.map((text) => text.getBoundingClientRect().toJSON() as DOMRect));
  expect(boxes.length).toBeGreaterThan(12);
  for (const [index, a] of boxes.entries()) {
    expect(a.right).toBeLessThanOrEqual(320);
    const overlaps = (b: DOMRect) =>
      a.left + 1 < b.right && b.left + 1 < a.right && a.top + 1 < b.bottom && b.top + 1 < a.bottom;
    expect(boxes.slice(index + 1).filter(overlaps)).toEqual([]);
  }
});

test('the melody plays through the chart, whole or by section, until it is stopped', async ({
  page,
}) => {
  await findByLyrics(page, 'cuando andemos con Dios', 'Cuando andemos');
  const current = page.getByTestId('current-line');
  await page.getByRole('checkbox', { name: 'Escuchar la melodía' }).click();
  await expect(current).toHaveAccessibleName(/Cuando andemos/);

  await page.getByRole('checkbox', { name: 'Escuchar: Coro' }).click();
  await expect(current.locator('..')).toContainText('Coro');
  await expect(current).toBeInViewport();

  await press(page, 'Detener la melodía');
  await expect(current).toHaveCount(0);
});

test("two tabs keep each other's keys", async ({ page, context, server }) => {
  const otherTab = await context.newPage();
  await openChart(page, server, '{key: G}\n[G]Uno');
  await openChart(otherTab, server, '{key: C}\n[C]Dos');
  await press(page, 'Subir medio tono');
  await press(otherTab, 'Bajar medio tono');

  await Promise.all([page.reload(), otherTab.reload()]);
  await expect(page.getByTestId('key-label')).toHaveText('Ab');
  await expect(otherTab.getByTestId('key-label')).toHaveText('B');
});
