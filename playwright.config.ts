import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE_CONTEXT, SHORT_LIVED } from './e2e/support/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  // Much of a browser test is spent waiting on a date's clock, so three fit on two cores.
  workers: 3,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: launchOptions({ args: SHORT_LIVED }),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
