import {defineConfig} from '@playwright/test';
import {LAUNCH_OPTIONS, PHONE_VIEWPORT} from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    viewport: PHONE_VIEWPORT,
    // Far from the agency's zone, so a screen that reads the device's zone fails its test.
    timezoneId: 'America/Curacao',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
});
