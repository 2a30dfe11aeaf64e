import { expect, test } from '../support/fixtures';
import { denyLocation, expectCentre, getMarkers, recordViewports } from '../support/map';

const CASES = [
  { homeCity: null, expectedCity: 'İstanbul, the default', lat: 41.03, lng: 28.985 },
  { homeCity: 'Ankara', expectedCity: 'Ankara, the home city', lat: 39.92, lng: 32.854 },
];

for (const { homeCity, expectedCity, lat, lng } of CASES) {
  test(`Acceptance check 10: with location denied the map centres on ${expectedCity}, with a banner and pins`, async ({
    openApp,
  }) => {
    const page = await openApp({ preferences: { homeCity }, preparePage: denyLocation });
    const viewports = recordViewports(page);
    await page.getByRole('tab', { name: 'Map' }).click();

    const banner = page.getByRole('alert').filter({ hasText: 'Location access is off.' });
    await expect(banner.getByRole('button', { name: 'Settings' })).toBeVisible();
    await expectCentre(viewports, lat, lng);
    await expect(getMarkers(page).first()).toBeInViewport();
    await expect(page.getByRole('button', { name: /^[1-9]\d* events here$/ })).toBeVisible();
    await expect(page.getByTestId('user-location')).toHaveCount(0);
  });
}
