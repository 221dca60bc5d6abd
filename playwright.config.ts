import { defineConfig } from '@playwright/test';

import { CHROMIUM } from './scripts/chromium';

const PORT = 4173;

/** Tests the web build in `dist/`, or the running app that APP_URL names. */
export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: CHROMIUM,
    screenshot: 'only-on-failure',
  },
  webServer: process.env.APP_URL ? undefined : { command: `npm run -s serve:web -- --port ${PORT}`, port: PORT },
});
