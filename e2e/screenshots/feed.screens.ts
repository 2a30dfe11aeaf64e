import { blockApiAccess } from '../support/network';
import {
  defineScreenshots,
  EMPTY_LIST,
  failRequests,
  stallRequests,
  answerRequests,
} from '../support/screenshots';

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

const FEED_STATES = [
  { name: 'error', preparePage: failRequests(FEED_URL), titleKey: 'errors.loadFailedTitle' },
  { name: 'unreachable', preparePage: blockApiAccess, titleKey: 'errors.unreachableTitle' },
  { name: 'empty', preparePage: answerRequests(FEED_URL, EMPTY_LIST), titleKey: 'feed.empty.title' },
] as const;

defineScreenshots('feed states', async ({ openApp, t, capture }) => {
  await capture(await openApp({ preparePage: stallRequests(FEED_URL) }), 'feed-loading');
  for (const { name, preparePage, titleKey } of FEED_STATES) {
    const page = await openApp({ preferences: { homeCity: null }, preparePage });
    await page.getByText(t(titleKey)).waitFor();
    await capture(page, `feed-${name}`);
  }
});
