import type { Page } from '@playwright/test';
import { EXAMPLE_TITLES } from '../../server/dev/catalogue/exampleTitles';
import type { EventDetail } from '../../src/api/generated';
import { requestApi } from '../support/api';
import { findListedEvent } from '../support/events';
import { defineScreenshots, failRequests, scrollToTop, stallRequests } from '../support/screenshots';

const DETAIL_URL = /\/events\/[\w-]{36}$/;

function findConcert() {
  return findListedEvent(EXAMPLE_TITLES.priceComparison, { city: 'İstanbul' });
}

defineScreenshots('price comparison', async ({ openApp, t, capture }) => {
  const page = await openApp({ path: `/e/${(await findConcert()).id}` });
  await page.getByText(t('prices.compare')).waitFor();
  await capture(page, 'event-compare');
  await scrollToTop(page.getByText(t('prices.history.title')));
  await capture(page, 'event-history');
  await page.getByRole('button', { name: t('prices.tiers') }).click();
  await capture(page, 'event-tiers');
  await page.reload();
  await page.getByRole('button', { name: t('event.viewImage', { position: 1, total: '' }) }).click();
  await capture(page, 'event-gallery');
});

defineScreenshots('ticket browser', async ({ openApp, t, capture }) => {
  const page = await openApp({ path: `/e/${(await findConcert()).id}` });
  await page.getByRole('link', { name: /^Bubilet/ }).click();
  await capture(page, 'browser-page');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.route(/biletix/, (route) => route.abort());
  await page.getByRole('link', { name: /^Biletix/ }).click();
  await capture(page, 'browser-error');
});

defineScreenshots('offer states', async ({ openApp, t, capture }) => {
  const page = await openApp();
  for (const state of [
    'tiedPrices',
    'oneOffer',
    'allSoldOut',
    'priceUnknown',
    'notYetOnSale',
    'postponed',
    'longTitle',
  ] as const) {
    await page.goto(`/e/${(await findListedEvent(EXAMPLE_TITLES[state])).id}`);
    await page.getByText(t('prices.history.title')).waitFor();
    await capture(page, `event-${state}`);
  }
});

const EVENT_STATES: Record<string, Partial<EventDetail>> = {
  cancelled: { status: 'cancelled' },
  past: { status: 'past' },
  noOffers: { offers: [], offerCount: 0, minPriceKurus: null, imageUrls: [] },
};

// These states are in no list, so the response of a listed event is adjusted.
for (const [state, values] of Object.entries(EVENT_STATES)) {
  defineScreenshots(`event state ${state}`, async ({ openApp, t, capture }) => {
    const event = await requestApi<EventDetail>('GET', `/events/${(await findConcert()).id}`);
    const preparePage = (page: Page) =>
      page.route(DETAIL_URL, (route) => route.fulfill({ json: { ...event, ...values } }));
    const page = await openApp({ path: `/e/${event.id}`, preparePage });
    await page.getByRole('heading', { name: t('event.about') }).waitFor();
    await capture(page, `event-${state}`);
  });
}

defineScreenshots('event without content', async ({ openApp, t, capture }) => {
  const page = await openApp({ path: `/e/${crypto.randomUUID()}` });
  await page.getByText(t('event.gone.title')).waitFor();
  await capture(page, 'event-gone');
  await failRequests(DETAIL_URL)(page);
  await page.reload();
  await page.getByText(t('errors.loadFailedTitle')).waitFor();
  await capture(page, 'event-error');
  await stallRequests(DETAIL_URL)(page);
  await page.reload();
  await capture(page, 'event-loading');
});
