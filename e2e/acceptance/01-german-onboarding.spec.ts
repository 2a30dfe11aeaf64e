import { expect, test } from '../support/fixtures';

test('Acceptance check 1: a fresh install on a German phone onboards in German and formats dates in German', async ({
  openApp,
}) => {
  const page = await openApp({ preferences: null, device: { locale: 'de-DE' } });
  const continueButton = page.getByRole('button', { name: 'Weiter' });

  await expect(page.getByRole('heading', { name: 'Willkommen bei Fuaye' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  await continueButton.click();

  await expect(page.getByRole('heading', { name: 'Worauf hast du Lust?' })).toBeVisible();
  await expect(continueButton).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Konzerte' }).click();
  await continueButton.click();
  await page.getByRole('button', { name: 'Ohne Stadt fortfahren' }).click();

  const germanDate =
    /(Mo|Di|Mi|Do|Fr|Sa|So)\., \d{1,2}\. (Januar|Februar|März|April|Mai|Juni|Juli|August|September|Oktober|November|Dezember)/;
  await expect(page.getByRole('button', { name: germanDate }).first()).toBeVisible();
  await expect(page.getByText(/^(Mo|Di|Mi|Do|Fr|Sa|So)\. \d\d:\d\d/).first()).toBeVisible();
});
