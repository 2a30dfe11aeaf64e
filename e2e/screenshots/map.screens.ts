import type { Page } from '@playwright/test';
import { expect, type OpenAppOptions } from '../support/fixtures';
import { findListedEvent } from '../support/events';
import {
  createLocatedDevice,
  denyLocation,
  DEVICE_IN_MACKA,
  disableLocationServices,
  getMarkers,
  MAP_FAILURE_STORAGE,
  searchPlace,
} from '../support/map';
import {
  defineScreenshots,
  EMPTY_LIST,
  failRequests,
  stallRequests,
  answerRequests,
  waitForSkeletonRemoval,
  type Scenario,
} from '../support/screenshots';

const MARKERS_URL = /\/events\/map/;
const NEARBY_URL = /\/events\/nearby/;
const PLACES_URL = /\/places\?/;

async function openMap({ openApp, t }: Scenario, options: OpenAppOptions = {}): Promise<Page> {
  const page = await openApp(options);
  await page.getByRole('tab', { name: t('common.tabs.Map') }).click();
  return page;
}

defineScreenshots('map, list, search and pin', async (scenario) => {
  const { t, capture } = scenario;
  const page = await openMap(scenario, { device: DEVICE_IN_MACKA });
  await expect(page.getByTestId('user-location')).toBeVisible();
  await expect(getMarkers(page).first()).toBeAttached();
  await capture(page, 'map-overview');

  await page.getByTestId('map-footer').getByRole('button').first().click();
  await expect(page.getByText(t('map.nearestToUser'))).toBeVisible();
  await capture(page, 'map-list');
  await page.getByRole('button', { name: t('map.showMap') }).click();

  await page.getByRole('button', { name: t('map.search.label') }).click();
  await capture(page, 'map-search-prompt');
  await page.getByRole('textbox').fill('moda');
  await expect(page.getByText('Moda', { exact: true }).first()).toBeVisible();
  await capture(page, 'map-search-results');
  await page.getByRole('textbox').fill('zorlu');
  await page.getByRole('button', { name: /^Zorlu PSM/ }).click();
  await expect(page.getByTestId('pin-cards')).toBeVisible();
  await page.mouse.move(160, 320);
  await page.mouse.wheel(0, 1700);
  await expect(getMarkers(page).nth(2)).toBeAttached();
  await capture(page, 'map-pin');
});

defineScreenshots('map of the country, and an empty area', async (scenario) => {
  const { t, capture } = scenario;
  const page = await openMap(scenario);
  await expect(getMarkers(page).first()).toBeAttached();
  await capture(page, 'map-permission-prompt');
  await searchPlace(page, 'Polatlı', /^Polatlı/, t('map.search.label'));
  await expect(page.getByRole('button', { name: t('map.empty.showNearest') })).toBeVisible();
  await capture(page, 'map-empty');
  await page.mouse.move(160, 350);
  await page.mouse.wheel(0, 4900);
  await expect(getMarkers(page).first()).toBeAttached();
  await capture(page, 'map-country');
});

const LOCATION_STATES = {
  denied: { preparePage: denyLocation, preferences: { homeCity: 'Ankara' } },
  servicesOff: { preparePage: disableLocationServices, preferences: { homeCity: 'İzmir' } },
  abroad: { device: createLocatedDevice(52.52, 13.4) },
} satisfies Record<string, OpenAppOptions>;

for (const status of ['denied', 'servicesOff', 'abroad'] as const) {
  defineScreenshots(`map with location ${status}`, async (scenario) => {
    const page = await openMap(scenario, LOCATION_STATES[status]);
    await expect(page.getByText(scenario.t(`map.location.${status}`))).toBeVisible();
    await expect(getMarkers(page).first()).toBeAttached();
    await scenario.capture(page, `map-location-${status}`);
  });
}

defineScreenshots('map that failed to load', async (scenario) => {
  const page = await openMap(scenario, { storage: MAP_FAILURE_STORAGE });
  await expect(page.getByText(scenario.t('map.nearestToCentre'))).toBeVisible();
  await scenario.capture(page, 'map-failed');
});

defineScreenshots('map loading', async (scenario) => {
  await scenario.capture(await openMap(scenario, { preparePage: stallRequests(MARKERS_URL) }), 'map-loading');
});

defineScreenshots('map failing and offline', async (scenario) => {
  const { t, capture } = scenario;
  const page = await openMap(scenario, { preparePage: failRequests(MARKERS_URL) });
  await expect(page.getByText(t('map.markersFailed'))).toBeVisible();
  await capture(page, 'map-error');
  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(getMarkers(page).first()).toBeAttached();
  await page.context().setOffline(true);
  await expect(page.getByTestId('map-screen').getByText(t('common.offline.checkConnection'))).toBeVisible();
  await capture(page, 'map-offline');
});

defineScreenshots('venue map', async ({ openApp, t, capture }) => {
  const { id } = await findListedEvent('Gece Vapuru');
  const page = await openApp({ path: `/e/${id}`, device: DEVICE_IN_MACKA });
  await page
    .getByRole('button', { name: t('map.directionsTo', { place: 'Zorlu PSM' }) })
    .scrollIntoViewIfNeeded();
  await capture(page, 'map-venue');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
  ['empty', (url: RegExp) => answerRequests(url, EMPTY_LIST)],
] as const) {
  defineScreenshots(`map list and place search ${state}`, async (scenario) => {
    const { t, capture } = scenario;
    const page = await openMap(scenario, { preparePage: interceptRequests(NEARBY_URL) });
    await interceptRequests(PLACES_URL)(page);
    await expect(getMarkers(page).first()).toBeAttached();
    await page.getByTestId('map-footer').getByRole('button').first().click();
    if (state !== 'loading') await waitForSkeletonRemoval(page);
    await capture(page, `map-list-${state}`);

    await page
      .getByRole('button', { name: t('map.search.label') })
      .first()
      .click();
    await Promise.all([page.waitForRequest(PLACES_URL), page.getByRole('textbox').fill('xyzzy')]);
    if (state !== 'loading') await waitForSkeletonRemoval(page);
    await capture(page, `map-search-${state}`);
  });
}
