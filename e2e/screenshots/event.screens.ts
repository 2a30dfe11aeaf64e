import { EXAMPLE_TITLES } from '../../server/dev/catalogue/exampleTitles';
import type { EventDetail } from '../../src/api/generated';
import { requestApi } from '../support/api';
import { findListedEvent } from '../support/events';
import { blockApiAccess } from '../support/network';
import {
  defineScreenshots,
  failRequests,
  scrollToTop,
  stallRequests,
  answerRequests,
} from '../support/screenshots';

const DETAIL_URL = /\/events\/[\w-]{36}$/;
const HISTORY_URL = /\/price-history/;

async function findConcert() {
  const { id } = await findListedEvent(EXAMPLE_TITLES.priceComparison, { city: 'İstanbul' });
  return requestApi<EventDetail>('GET', `/events/${id}`);
}

defineScreenshots('price comparison', async ({ openApp, t, capture }) => {
  const concert = await findConcert();
  const page = await openApp({ path: `/e/${concert.id}` });
  await page.getByText(t('prices.compare')).waitFor();
  await capture(page, 'event-compare');
  await scrollToTop(page.getByText(t('prices.compare')));
  await capture(page, 'event-offers');
  await scrollToTop(page.getByText(t('prices.history.title')));
  await capture(page, 'event-history');
  await page.getByRole('button', { name: t('prices.tiers') }).click();
  await capture(page, 'event-tiers');
  await page.reload();
  await page
    .getByRole('button', { name: t('event.viewImage', { position: 1, total: concert.imageUrls.length }) })
    .click();
  await capture(page, 'event-gallery');
});

defineScreenshots('ticket browser', async ({ openApp, t, capture }) => {
  const page = await openApp({ path: `/e/${(await findConcert()).id}` });
  await page.getByRole('link', { name: /^Bubilet/ }).click();
  await capture(page, 'browser-page');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.route(/biletix/, (route) => route.abort());
  await page.getByRole('link', { name: /^Biletix/ }).click();
  await page.getByText(t('prices.browser.errorTitle')).waitFor();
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
    const event = await findConcert();
    const preparePage = answerRequests(DETAIL_URL, { ...event, ...values });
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
  await page.getByRole('progressbar').waitFor();
  await capture(page, 'event-loading');
  await blockApiAccess(page);
  await page.reload();
  await page.getByText(t('errors.unreachableTitle')).waitFor();
  await capture(page, 'event-unreachable');
});

defineScreenshots('five-digit prices', async ({ openApp, t, capture }) => {
  const event = await findConcert();
  const offers = event.offers.map((offer) => ({
    ...offer,
    priceMinKurus: offer.priceMinKurus! * 10,
    priceMaxKurus: offer.priceMaxKurus! * 10,
  }));
  const page = await openApp({
    path: `/e/${event.id}`,
    preparePage: answerRequests(DETAIL_URL, { ...event, offers }),
  });
  await scrollToTop(page.getByText(t('prices.compare')));
  await capture(page, 'event-offers-wide');
});

defineScreenshots('price history without content', async ({ openApp, t, capture }) => {
  const path = `/e/${(await findConcert()).id}`;
  const page = await openApp({ path, preparePage: stallRequests(HISTORY_URL) });
  const heading = page.getByText(t('prices.history.title'));
  await scrollToTop(heading);
  await capture(page, 'event-history-loading');
  await failRequests(HISTORY_URL)(page);
  await page.reload();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await scrollToTop(heading);
  await capture(page, 'event-history-error');
});

defineScreenshots('event offline', async ({ openApp, t, capture }) => {
  const page = await openApp({ path: `/e/${(await findConcert()).id}` });
  await page.getByText(t('prices.otherDates')).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor();
  await capture(page, 'event-offline');
});
