import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page: targets too small for a thumb, and text that is cut off or untranslated. */
function layoutFaults() {
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const scrollsSideways = (element: HTMLElement | null): boolean =>
    !!element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const named = (fault: string) => (element: HTMLElement) =>
    `${fault}: ${element.ariaLabel ?? element.textContent}`;

  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'];
  const targets = shown(roles.map((role) => `[role=${role}]`).join());
  const texts = shown('#root :is(div, span, h1):not(:has(*), :empty)');
  return [
    ...targets
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map(named('small target')),
    ...texts
      .filter(
        (text) => text.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(text),
      )
      .map(named('off the screen')),
    ...texts
      .filter(({ textContent }) => /^[a-z]+(\.[\w-]+)+$|\{\{/i.test(textContent))
      .map(named('untranslated')),
  ];
}

/** Retries, since a colour in the middle of its fade has too little contrast. */
export const expectAccessible = (page: Page) =>
  expect.poll(() => seriousFaults(page), { message: page.url() }).toEqual([]);

export const expectLaidOut = (page: Page) =>
  expect.poll(() => page.evaluate(layoutFaults), { message: page.url() }).toEqual([]);
