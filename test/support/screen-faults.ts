import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { layoutFaults } from './layout-faults';
import { ALL_WORDING } from './wording';

export const findLayoutFaults = (page: Page) => page.evaluate(layoutFaults, ALL_WORDING);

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
