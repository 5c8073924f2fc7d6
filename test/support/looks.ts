import { test, type Page } from '@playwright/test';

import { addTextSizeSetting, LARGE_TEXT } from './large-text';
import { expectLaidOut } from './screen-faults';

const SIZES = [
  { name: 'on a tablet', width: 1024, height: 768, textSize: 1 },
  { name: 'with large text', width: 360, height: 740, textSize: LARGE_TEXT },
  { name: 'on a small phone', width: 320, height: 568, textSize: 1 },
];

/** For `test.use`. Colours move nothing and words change no contrast, so two pairs cover all four. */
export const LOOKS = [
  { locale: 'es', colorScheme: 'light', isMobile: true },
  { locale: 'pt', colorScheme: 'dark', isMobile: true },
] as const;

/** Call it before opening a screen. It returns a check of what shows, at each size in turn. */
export async function prepareSizes(page: Page) {
  const setTextSize = await addTextSizeSetting(page);
  return async function expectWhole() {
    for (const { name, textSize, ...viewport } of SIZES) {
      await page.setViewportSize(viewport);
      await setTextSize(textSize);
      await test.step(name, () => expectLaidOut(page));
    }
  };
}
