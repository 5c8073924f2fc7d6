import type { Locator, Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name });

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
  await button(page, 'Más opciones').click();
  await button(page.getByRole('dialog'), entry).click();
}
