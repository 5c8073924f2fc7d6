import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { require as load } from 'tsx/cjs/api';

import { layoutFaults } from './layout-faults';

const textsOf = (entry: object | string): string[] =>
  typeof entry === 'string' ? [entry] : Object.values(entry).flatMap(textsOf);
// Playwright cannot import the app's files, whose package is not a module.
const WORDING = ['es', 'pt']
  .flatMap((language) =>
    textsOf(load(`../../src/lib/i18n/${language}-dictionary`, import.meta.url)),
  )
  .join('\0');

export const findLayoutFaults = (page: Page) => page.evaluate(layoutFaults, WORDING);

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Retries, since a colour in the middle of its fade has too little contrast. */
export const expectAccessible = (page: Page) =>
  expect.poll(() => seriousFaults(page), { message: page.url() }).toEqual([]);

export const expectLaidOut = (page: Page) =>
  expect.poll(() => findLayoutFaults(page), { message: page.url() }).toEqual([]);
