import { defineConfig } from '@playwright/test';
import which from 'which';

/** Chromium starts extra renderers for its own toolbar in every window, which nearly doubles the cost of a page. */
const UNUSED_BROWSER_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 240_000,
  expect: { timeout: 40_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    colorScheme: 'dark',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', `--disable-features=${UNUSED_BROWSER_FEATURES.join()}`],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.ts', fullyParallel: true },
  ],
});
