import type { Page } from '@playwright/test';
import type { NearbyEvent } from '../src/api/generated';
import { requestApi } from './support/api';
import { findListedEvent } from './support/events';
import { expect, test, type OpenApp, type OpenAppOptions } from './support/fixtures';
import {
  DEVICE_IN_MACKA,
  expectCentre,
  getMarkers,
  MAP_FAILURE_STORAGE,
  recordViewports,
  searchPlace,
} from './support/map';

async function openMap(openApp: OpenApp, options: OpenAppOptions = {}) {
  const page = await openApp(options);
  const viewports = recordViewports(page);
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText(/\d events here/)).toBeVisible();
  return { page, viewports };
}

/** Each step lists the `[x, y]` of every finger. */
async function performTouchGesture(page: Page, steps: [number, number][][]) {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, fingers] of steps.entries()) {
    const touchPoints = fingers.map(([x, y], id) => ({ x, y, id }));
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const GESTURE_OFFSETS = [0, 20, 40, 60, 80];

test('dragging with the mouse loads the new viewport', async ({ openApp }) => {
  const { page, viewports } = await openMap(openApp);
  await page.mouse.move(100, 620);
  await page.mouse.down();
  await page.mouse.move(200, 620, { steps: 5 });
  await page.mouse.up();
  await expectCentre(viewports, 41.03, 28.936);
});

test('dragging with a finger loads the new viewport', async ({ openApp }) => {
  const { page, viewports } = await openMap(openApp);
  await performTouchGesture(
    page,
    GESTURE_OFFSETS.map((offset) => [[100 + offset, 620]]),
  );
  await expectCentre(viewports, 41.03, 28.946);
});

test('pinching zooms in', async ({ openApp }) => {
  const { page, viewports } = await openMap(openApp);
  await performTouchGesture(
    page,
    GESTURE_OFFSETS.map((offset) => [
      [160 - offset, 620],
      [220 + offset, 620],
    ]),
  );
  await expect.poll(() => viewports.at(-1)?.zoom).toBeGreaterThan(11);
});

test('the wheel zooms out to the whole country', async ({ openApp }) => {
  const { page, viewports } = await openMap(openApp);
  await page.mouse.move(100, 500);
  await page.mouse.wheel(0, 5000);
  await expect.poll(() => viewports.at(-1)?.zoom).toBe(3);
});

test('tapping a cluster zooms in and keeps its events in view', async ({ openApp }) => {
  const { page, viewports } = await openMap(openApp, { preferences: { homeCity: 'Ankara' } });
  await expectCentre(viewports, 39.92, 32.854);
  const cluster = getMarkers(page).filter({ hasText: /^\d+$/ }).first();
  await cluster.hover();
  const clusterCount = Number(await cluster.textContent());
  const response = page.waitForResponse(
    (candidate) => candidate.url().includes('/events/map') && candidate.request().method() === 'GET',
  );
  await cluster.tap();

  const { items } = (await (await response).json()) as { items: { eventCount: number }[] };
  expect(viewports.at(-1)?.zoom).toBeGreaterThanOrEqual(11.5);
  expect(items.length).toBeGreaterThan(1);
  expect(items.reduce((sum, item) => sum + item.eventCount, 0)).toBeGreaterThanOrEqual(clusterCount);
});

test("a venue's pin pages through every event, with the distance, and opens Event detail", async ({
  openApp,
}) => {
  const { lat, lng } = await findListedEvent('Gece Vapuru');
  const bounds = `west=${lng}&east=${lng}&south=${lat}&north=${lat}`;
  const { items } = await requestApi<{ items: NearbyEvent[] }>(
    'GET',
    `/events/nearby?${bounds}&category=concert&limit=100`,
  );
  const { page } = await openMap(openApp, { device: DEVICE_IN_MACKA });
  await page.getByTestId('map-screen').getByRole('button', { name: 'Concert', exact: true }).click();
  await searchPlace(page, 'zorlu', /^Zorlu PSM/);
  await page.getByTestId('map-footer').getByRole('button', { name: 'Close' }).click();
  await getMarkers(page)
    .filter({ hasText: `+${items.length - 1}` })
    .tap();

  for (let position = 1; position < items.length; position++) {
    await expect(page.getByText(`${position} / ${items.length}`)).toBeVisible();
    await page.getByRole('button', { name: 'Next event' }).click();
  }
  const lastCard = page
    .getByTestId('pin-cards')
    .getByRole('button', { name: /Zorlu PSM, 3(\.\d)? km/ })
    .last();
  await expect(lastCard).toBeInViewport({ ratio: 0.9 });
  await lastCard.click();
  await expect(page).toHaveURL(new RegExp(items.at(-1)!.id));
});

test("the feed's city and category apply to the map, which moves to that city", async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Theatre', exact: true }).click();
  await page.getByRole('button', { name: 'Change city, İstanbul' }).click();
  await page.getByRole('textbox', { name: 'Search cities' }).fill('IZMIR');
  await page.getByRole('radio', { name: 'İzmir' }).click();
  const viewports = recordViewports(page);
  const request = page.waitForRequest(/events\/map\?.*category=theatre.*city=%C4%B0zmir/);
  await page.getByRole('tab', { name: 'Map' }).click();

  await request;
  await expectCentre(viewports, 38.413, 27.138);
  await expect(page.getByTestId('map-screen').getByRole('button', { name: /^Remove filter/ })).toHaveText([
    'Theatre',
    'İzmir',
  ]);
});

test("searching for a venue opens its pin's cards", async ({ openApp }) => {
  const { page } = await openMap(openApp);
  await searchPlace(page, 'zorlu', /^Zorlu PSM/);
  await expect(page.getByTestId('pin-cards').getByRole('button').first()).toHaveAccessibleName(/Zorlu PSM/);
});

test('an empty area leads to the nearest event', async ({ openApp }) => {
  const { page } = await openMap(openApp);
  await searchPlace(page, 'POLATLI', /^Polatlı/);
  await page.getByRole('button', { name: 'Show the nearest' }).click();
  await expect(page.getByText(/\d events? here/)).toBeVisible();
});

test('when the map fails to load, the list follows a search', async ({ openApp }) => {
  const { page } = await openMap(openApp, { storage: MAP_FAILURE_STORAGE });
  await expect(page.getByText('The map didn’t load')).toBeVisible();
  await searchPlace(page, 'zorlu', /^Zorlu PSM/);
  await expect(page.getByTestId('nearby-list').getByRole('button').first()).toHaveAccessibleName(
    /Zorlu PSM, 0 m/,
  );
});

test('Directions opens the route to the venue in one tap', async ({ openApp }) => {
  const { id, lat, lng } = await findListedEvent('Gece Vapuru');
  const page = await openApp({ path: `/e/${id}`, device: DEVICE_IN_MACKA });
  await expect(page.getByText(/İstanbul · 3(\.\d)? km/)).toBeVisible();
  // The fixture aborts the external request, so only its address is observed.
  const request = page
    .context()
    .waitForEvent('request', (candidate) => candidate.url().includes('/maps/dir/'));
  await page.getByRole('button', { name: 'Directions', exact: true }).click();
  expect(new URL((await request).url()).searchParams.get('destination')).toBe(`${lat},${lng}`);
});
