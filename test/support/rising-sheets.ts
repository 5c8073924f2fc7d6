import type { Page } from '@playwright/test';

/**
 * Runs in the page. A sheet moves by React's renders, so on a busy machine it can stand still for
 * two frames on its way. Playwright takes that for rest, and presses one thing and releases another.
 */
function holdClicks() {
  const OVERSHOOT = 8;
  new MutationObserver(() => {
    for (const sheet of document.querySelectorAll<HTMLElement>('[role=dialog]')) {
      const toGo = Math.abs(sheet.getBoundingClientRect().bottom - innerHeight);
      sheet.style.pointerEvents = toGo > OVERSHOOT ? 'none' : '';
    }
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

/** An init script would also be tried in the sandboxed frame that prints, which logs an error. */
export const holdClicksUntilSheetsRise = (page: Page) =>
  // The page may already have moved on, or closed.
  page.on('domcontentloaded', () => page.evaluate(holdClicks).catch(() => {}));
