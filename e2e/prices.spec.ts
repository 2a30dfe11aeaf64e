import { EXAMPLE_TITLES } from '../server/dev/catalogue/exampleTitles';
import { findListedEvent } from './support/events';
import { expect, test, type OpenApp } from './support/fixtures';

async function openConcert(openApp: OpenApp) {
  const event = await findListedEvent(EXAMPLE_TITLES.priceComparison, { city: 'İstanbul' });
  return openApp({ path: `/e/${event.id}` });
}

test('the bottom bar opens the cheapest site in the in-app browser', async ({ openApp }) => {
  const page = await openConcert(openApp);
  await page.getByRole('button', { name: 'Open Bubilet' }).click();
  await expect(page.frameLocator('iframe').locator('body')).toContainText(/Gece Vapuru/i);
});

test('a broken ticket link shows an error and the offer stays listed', async ({ openApp }) => {
  const page = await openConcert(openApp);
  await page.route(/biletix/, (route) => route.abort());
  await page.getByRole('link', { name: /^Biletix/ }).click();
  await expect(page.getByText('This page didn’t open')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('link', { name: /^Biletix/ })).toBeVisible();
});

test('the price history says for how long the price has been lowest', async ({ openApp }) => {
  const page = await openConcert(openApp);
  await expect(page.getByText(/^Lowest in 1\d days$/)).toBeVisible();
});

test('the cheapest other date opens with its own prices', async ({ openApp }) => {
  const page = await openConcert(openApp);
  await page.getByRole('button', { name: /Ankara.*Lowest$/ }).click();
  await expect(page.getByTestId('lowest-price')).toHaveText(/^₺3\d\d$/);
});

test('the list of other dates starts scrolled to the open date', async ({ openApp }) => {
  const event = await findListedEvent(EXAMPLE_TITLES.priceComparison, { city: 'Ankara' });
  const page = await openApp({ path: `/e/${event.id}`, device: { viewport: { width: 320, height: 693 } } });
  await page.getByRole('heading', { name: 'Other dates' }).evaluate((heading) => heading.scrollIntoView());
  await expect(page.getByRole('button', { name: /Ankara.*Lowest$/ })).toBeInViewport({ ratio: 0.95 });
});
