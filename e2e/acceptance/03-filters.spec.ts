import { EXAMPLE_TITLES } from '../../server/dev/catalogue/exampleTitles';
import type { EventCard } from '../../src/api/generated';
import { requestApi } from '../support/api';
import { getEventCards } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('Acceptance check 3: theatre in Ankara up to 300 TRY shows only matches, and Reset when there are none', async ({
  openApp,
}) => {
  const { items } = await requestApi<{ items: EventCard[] }>(
    'GET',
    '/events?city=Ankara&category=theatre&limit=100',
  );
  const expectedEvents = items.filter(
    ({ minPriceKurus }) => minPriceKurus !== null && minPriceKurus <= 30_000,
  );
  // Tall enough for the list to draw every match at once.
  const page = await openApp({
    device: { viewport: { width: 390, height: 600 + 260 * expectedEvents.length } },
  });

  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByLabel('Lowest price')).toBeAttached();
  await page.getByRole('button', { name: 'Theatre', exact: true }).last().click();
  await page.getByRole('button', { name: 'City, İstanbul', exact: true }).click();
  await page.getByRole('radio', { name: 'Ankara' }).click();
  await page.getByLabel('Lowest price').fill('0');
  await page.getByLabel('Highest price').fill('300');
  await page.getByRole('button', { name: `Show ${expectedEvents.length} event` }).click();

  await expect(getEventCards(page)).toHaveCount(expectedEvents.length);
  await expect(getEventCards(page).filter({ hasText: /Ankara.*Theatre/ })).toHaveCount(expectedEvents.length);
  await expect(page.getByText(EXAMPLE_TITLES.cheapTheatre).first()).toBeVisible();
  await expect(page.getByText(EXAMPLE_TITLES.expensiveTheatre)).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Remove filter/ })).toHaveText([
    'Theatre',
    'Ankara',
    '₺0–300',
  ]);

  await page.getByRole('button', { name: 'Filters, 3 active' }).click();
  await page.getByLabel('Highest price').fill('1');
  await page.getByRole('button', { name: 'Show 0 events' }).click();
  await expect(page.getByText('No events match these filters')).toBeVisible();
  await expect(page.getByLabel('Highest price')).toHaveCount(0);

  await page.getByRole('button', { name: 'Reset' }).click();
  await expect(getEventCards(page).first()).toContainText('İstanbul');
  await expect(page.getByRole('button', { name: /^Remove filter/ })).toHaveCount(0);
});
