import { test as base, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Preferences } from '../../src/store/preferences';
import { getApiUrl } from './api';

export interface OpenAppOptions {
  path?: string;
  /** Null starts a fresh install. */
  preferences?: Partial<Preferences> | null;
  /** AsyncStorage and secure storage entries present at the first start. */
  storage?: Record<string, string>;
  /** Overrides the phone's locale, time zone, viewport or colour scheme. */
  device?: BrowserContextOptions;
  /** Runs before the app loads; for `page.route`, for instance. */
  preparePage?: (page: Page) => Promise<unknown>;
}

export type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

const DEFAULT_PREFERENCES: Preferences = {
  language: 'en',
  appearance: 'system',
  interests: ['concert', 'theatre'],
  homeCity: 'İstanbul',
  hasCompletedOnboarding: true,
};
export const FAKE_SYSTEM_STORAGE_KEY = 'fuaye.dev.notificationSystem';
const EXTERNAL_URL = /^(?!(https?|wss?):\/\/(localhost|127\.0\.0\.1)[:/]|blob:|data:)/;

export const test = base.extend<{ openApp: OpenApp }>({
  /** Each call opens the app on a separate phone. An uncaught exception in any of them fails the test. */
  async openApp({ browser }, provideFixture) {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async ({ path = '/', preferences = {}, storage, device, preparePage } = {}) => {
      const origin = process.env.E2E_APP_URL!;
      const entries = {
        ...(preferences && {
          'fuaye.preferences': JSON.stringify({
            version: 1,
            state: { ...DEFAULT_PREFERENCES, ...preferences },
          }),
        }),
        // With the permission granted, no explanation sheet follows a join.
        [FAKE_SYSTEM_STORAGE_KEY]: JSON.stringify({ version: 0, state: { permission: 'granted' } }),
        ...storage,
      };
      const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...device,
      });
      await context.route(EXTERNAL_URL, (route) => route.abort());
      await context.addInitScript(
        (apiUrl) => Object.assign(globalThis, { FUAYE_API_URL: apiUrl, FUAYE_IS_DEV_MENU_HIDDEN: true }),
        getApiUrl(),
      );

      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});

export const { expect } = test;
