import { EXAMPLE_TITLES } from '../../server/dev/catalogue/exampleTitles';
import { findListedEvent } from '../support/events';
import { expect, test } from '../support/fixtures';

test('Acceptance check 2: of offers at 450, 380 (sold out) and 400 TRY, the 400 one is marked cheapest', async ({
  openApp,
}) => {
  const event = await findListedEvent(EXAMPLE_TITLES.priceComparison, { city: 'İstanbul' });
  const page = await openApp({ path: `/e/${event.id}` });

  await expect(page.getByRole('link', { name: /^Biletix, ₺450/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Biletinial, ₺380.*Sold out/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Cheapest/ })).toHaveAccessibleName(/^Bubilet, Cheapest, ₺400/);
  await expect(page.getByTestId('lowest-price')).toHaveText('₺400');
  expect(event.minPriceKurus).toBe(40_000);
});
