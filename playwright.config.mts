import { defineConfig } from '@playwright/test';

import { chromiumWith } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: '50%',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    launchOptions: chromiumWith(),
    viewport: { width: 390, height: 844 },
    locale: 'es',
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
