import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/chromium';

const baseURL = 'http://127.0.0.1:4173';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'dot',
  use: { baseURL, launchOptions, hasTouch: true, viewport: { width: 390, height: 844 } },
  webServer: { command: 'npm run serve', url: baseURL },
});
