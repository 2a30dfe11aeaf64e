import { expect } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('filters', async ({ openApp, t, capture }) => {
  const page = await openApp();
  const getSheetButton = (name: string) => page.getByRole('button', { name, exact: true }).last();
  await page.getByRole('button', { name: t('filters.title') }).click();
  await expect(page.getByLabel(t('filters.priceMin'))).toBeAttached();
  await getSheetButton(t('common.categories.theatre')).click();
  await getSheetButton(t('common.categories.standup')).click();
  await page.getByLabel(t('filters.priceMax')).fill('300');
  await capture(page, 'filters-sheet');

  await getSheetButton(t('filters.chooseDates')).click();
  await page.getByLabel(t('filters.priceMin')).fill('1.250');
  await page.getByText(t('filters.errors.minAboveMax')).scrollIntoViewIfNeeded();
  await capture(page, 'filters-price-error');

  await page.getByRole('button', { name: new RegExp(`^${t('filters.city')}, `) }).click();
  await expect(page.getByRole('radio').nth(2)).toBeVisible();
  await capture(page, 'filters-city');
  const cityField = page.getByRole('textbox', { name: t('filters.searchCity') });
  await cityField.fill('xyzzy');
  await capture(page, 'filters-city-empty');
  await cityField.clear();
  await page.getByRole('radio').nth(2).click();

  await page.getByLabel(t('filters.priceMin')).fill('');
  await page.getByLabel(t('filters.priceMax')).fill('10');
  await getSheetButton(t('filters.showCount', { count: 0, total: 0 })).click();
  await expect(page.getByText(t('filters.empty.title'))).toBeVisible();
  await capture(page, 'filters-empty');
});

defineScreenshots('date picker', async ({ openApp, t, capture }) => {
  const page = await openApp();
  await page.getByRole('button', { name: t('filters.title') }).click();
  await page.getByRole('button', { name: t('filters.chooseDates') }).click();
  await page.getByRole('button', { name: new RegExp(`^${t('filters.dateFrom')}, `) }).click();
  await page.getByRole('heading', { name: t('filters.dateFrom') }).waitFor();
  await capture(page, 'filters-date-picker');
});
