import type { Page } from '@playwright/test';

/** A step of Android's setting, and past the end of iOS's ordinary slider (1.35). */
export const LARGE_TEXT = 1.5;

/** Runs in the page: scales each text as far as its props allow, which the DOM does not show. */
function scaleLikeAPhone() {
  const limitOf = (element: Element) => {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (
      let node = element[key]?.return;
      node && typeof node.type !== 'string';
      node = node.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = node.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return element instanceof SVGElement ? 1 : undefined;
  };
  const scale = (root: Element) => {
    for (const element of [root, ...root.querySelectorAll('*')] as HTMLElement[]) {
      const limit = element === document.body ? Infinity : limitOf(element);
      if (limit) element.style.textSizeAdjust = `${100 * Math.min(limit, window.fontScale)}%`;
    }
  };

  window.fontScale = Number(sessionStorage.fontScale ?? 1);
  addEventListener('fontscale', () => scale(document.body));
  addEventListener('DOMContentLoaded', () => scale(document.body));
  new MutationObserver((changes) => {
    const added = changes.flatMap(({ addedNodes }) => [...addedNodes]);
    added.filter((node) => node instanceof Element).forEach(scale);
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Gives the page a phone's text-size setting, and returns the way to change it.
 * Call it before opening a screen, under `test.use({ isMobile: true })`: only then does Chromium
 * scale text.
 */
export async function addTextSizeSetting(page: Page) {
  await page.addInitScript(scaleLikeAPhone);
  // react-native-web always reports a font scale of 1.
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:window.fontScale,');
    await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body });
  });

  return (fontScale: number) =>
    page.evaluate(async (value) => {
      sessionStorage.fontScale = window.fontScale = value;
      visualViewport.dispatchEvent(new Event('resize'));
      // The limits are read once the app has drawn itself for the new size.
      await new Promise(requestAnimationFrame);
      dispatchEvent(new Event('fontscale'));
    }, fontScale);
}
