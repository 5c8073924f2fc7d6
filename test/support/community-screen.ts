import type { Page } from '@playwright/test';

import { button } from './buttons';

export const postCard = (page: Page, hasText: string) =>
  page.getByRole('article').filter({ hasText });

/** Presses the button that opens the picker, and hands it a file. */
export async function chooseFile(
  page: Page,
  opener: string,
  buffer: Buffer,
  mimeType = 'image/jpeg',
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles({ name: mimeType.replace('/', '.'), mimeType, buffer });
}

export async function sendReport(page: Page, menuItem: string) {
  await button(page, menuItem).click();
  await page.getByRole('radio', { name: 'Spam o estafa' }).click();
  await button(page, 'Enviar reporte').click();
  await page.getByText('Recibimos tu reporte').waitFor();
}
