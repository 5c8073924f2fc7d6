import type { Page } from '@playwright/test';

import type { TestServer } from './server';

export const codeField = (page: Page) => page.getByRole('textbox', { name: 'Código', exact: true });

/** On the sign-in screen: asks for a code, and returns it. */
export async function askForCode(page: Page, server: TestServer, email: string) {
  await page.getByLabel('Correo electrónico').fill(email);
  await page.getByRole('button', { name: 'Enviar código' }).click();
  await codeField(page).waitFor();
  return server.mailer.lastCode(email);
}

export async function signInByCode(page: Page, server: TestServer, email: string) {
  await codeField(page).fill(await askForCode(page, server, email));
}

export async function setUpProfile(page: Page, name: string) {
  await page.getByRole('checkbox', { name: 'Guitarra' }).click();
  await page.getByRole('textbox', { name: 'Nombre', exact: true }).fill(name);
  await page.getByRole('button', { name: 'Empezar' }).click();
}
