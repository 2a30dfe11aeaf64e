import { defineScreenshots, failRequests, stallRequests } from '../support/screenshots';

const FEED_URL = /\/(events|recommendations)(\?|$)/;

defineScreenshots('feed', async ({ openApp, capture }) => {
  const page = await openApp();
  await page.waitForLoadState('networkidle');
  await capture(page, 'feed');
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, 900);
  await capture(page, 'feed-scrolled');
  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor();
  await capture(page, 'feed-offline');
});

defineScreenshots('feed states', async ({ openApp, capture }) => {
  await capture(await openApp({ preparePage: stallRequests(FEED_URL) }), 'feed-loading');
  await capture(await openApp({ preparePage: failRequests(FEED_URL) }), 'feed-error');
  const json = { items: [], nextCursor: null };
  await capture(
    await openApp({
      preferences: { homeCity: null },
      preparePage: (page) => page.route(FEED_URL, (route) => route.fulfill({ json })),
    }),
    'feed-empty',
  );
});
