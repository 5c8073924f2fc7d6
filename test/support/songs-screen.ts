import type { Page } from '@playwright/test';

import { press } from './buttons';

export const searchBox = (page: Page) => page.getByRole('searchbox', { name: 'Buscar canciones' });

/** The rows of the screen on top. */
export const songRows = (page: Page) => page.getByTestId('song-row').filter({ visible: true });

/** From the Songs tab. */
export async function findAndOpen(page: Page, title: string) {
  await searchBox(page).fill(title);
  await page.getByText('Todas las canciones').waitFor({ state: 'hidden' });
  await songRows(page).filter({ hasText: title }).first().click();
  await page.getByRole('heading', { name: title }).waitFor();
}

/** From Song view. */
export async function chooseInMenu(page: Page, entry: string) {
  await press(page, 'Más opciones');
  await press(page.getByRole('dialog'), new RegExp(entry));
}
