import type { Page } from '@playwright/test';

/** Everything that the app has stored, as text. */
export function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The app's stored query cache, as text. */
export function readStoredCache(page: Page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('fuaye.cache.'))
      .join(),
  );
}
