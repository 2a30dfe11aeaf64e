import type { Page } from '@playwright/test';
import type { Viewport } from '../../src/utils/geometry';
import { expect, type OpenAppOptions } from './fixtures';

/** A phone that has granted location permission and is at this position. */
export function createLocatedDevice(latitude: number, longitude: number): OpenAppOptions['device'] {
  return { geolocation: { latitude, longitude }, permissions: ['geolocation'] };
}

export const DEVICE_IN_MACKA = createLocatedDevice(41.0435, 28.9975);

/** Granting an empty list denies every permission. */
export function denyLocation(page: Page) {
  return page.context().grantPermissions([]);
}

export function disableLocationServices(page: Page) {
  return page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'geolocation'));
}

/** The storage entry that makes the dev entry's map report a load error. */
export const MAP_FAILURE_STORAGE = { 'fuaye.dev.mapFailure': 'true' };

/** Collects the viewport of every marker request that `page` sends from now on. */
export function recordViewports(page: Page) {
  const viewports: Viewport[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname !== '/events/map' || request.method() !== 'GET') return;
    const entries = [...url.searchParams].map(([name, value]) => [name, Number(value)]);
    viewports.push(Object.fromEntries(entries) as Viewport);
  });
  return viewports;
}

/** Waits until the latest viewport is centred within about 1 km of the point. */
export async function expectCentre(viewports: Viewport[], lat: number, lng: number) {
  await expect
    .poll(() => {
      const viewport = viewports.at(-1);
      if (!viewport) return Infinity;
      return Math.hypot(
        (viewport.south + viewport.north) / 2 - lat,
        (viewport.west + viewport.east) / 2 - lng,
      );
    })
    .toBeLessThan(0.01);
}

export async function searchPlace(
  page: Page,
  text: string,
  resultName: RegExp,
  label = 'Search a district or venue',
) {
  await page.getByRole('button', { name: label }).first().click();
  await page.getByRole('textbox', { name: label }).fill(text);
  await page.getByRole('button', { name: resultName }).first().click();
}

export function getMarkers(page: Page) {
  return page.getByTestId('map-screen').getByTestId('map').getByRole('button');
}
