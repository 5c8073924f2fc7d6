import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { chromiumWith } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Math.min(3, Math.ceil(availableParallelism() / 2)),
  forbidOnly: !!process.env.CI,
  // A test that passes on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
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
