import type { Locator, Page } from '@playwright/test';

/** By its whole name. */
export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const press = (scope: Page | Locator, name: string | RegExp) => button(scope, name).click();
