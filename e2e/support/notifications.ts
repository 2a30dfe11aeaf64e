import type { Page } from '@playwright/test';
import type { useFakeSystem } from '../../dev/notifications/fakeSystemState';
import { createSessionStorage, type Account } from './accounts';
import { FAKE_SYSTEM_STORAGE_KEY, type OpenApp, type OpenAppOptions } from './fixtures';

type FakeSystemState = ReturnType<typeof useFakeSystem.getState>;

export function createFakeSystemStorage(state: Partial<FakeSystemState>) {
  return { [FAKE_SYSTEM_STORAGE_KEY]: JSON.stringify({ state, version: 0 }) };
}

/** The fake system's tray, scheduled reminders and badge. */
export function readFakeSystem(page: Page): Promise<FakeSystemState> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)!).state, FAKE_SYSTEM_STORAGE_KEY);
}

/** Opens the app signed in, and resolves once the server has its push token. */
export async function openAppWithPush(openApp: OpenApp, account: Account, options: OpenAppOptions = {}) {
  let registration: Promise<unknown> | undefined;
  const page = await openApp({
    ...options,
    storage: { ...createSessionStorage(account), ...options.storage },
    async preparePage(newPage) {
      registration = newPage.waitForResponse((response) =>
        Boolean(response.request().postData()?.includes('pushToken')),
      );
      await options.preparePage?.(newPage);
    },
  });
  await registration;
  return page;
}

export async function sendToBackground(page: Page) {
  await page.keyboard.press('Alt+KeyB');
  await page.getByTestId('lock-screen').waitFor();
}

export function getSystemNotifications(page: Page) {
  return page.getByTestId('system-notification');
}
