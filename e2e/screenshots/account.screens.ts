import { createAccount, createSessionStorage, signInAccount, simulateSuspension } from '../support/accounts';
import { pressButton } from '../support/controls';
import { createMeetup } from '../support/meetups';
import { defineScreenshots, failRequests, stallRequests } from '../support/screenshots';

const MY_EVENTS_URL = /\/me\/events/;

defineScreenshots('onboarding', async ({ openApp, t, capture }) => {
  const page = await openApp({ preferences: null });
  const continueButton = page.getByRole('button', { name: t('common.continue') });
  await continueButton.waitFor();
  await capture(page, 'account-01-onboarding-language');
  await continueButton.click();
  await page.getByRole('checkbox', { name: t('onboarding.interests.concert') }).click();
  await page.getByRole('checkbox', { name: t('onboarding.interests.standup') }).click();
  await page.getByRole('button', { name: t('common.categories.walk') }).click();
  await capture(page, 'account-02-onboarding-interests');
  await continueButton.click();
  await page.getByRole('radio').nth(1).click();
  await capture(page, 'account-03-onboarding-city');
});

defineScreenshots('sign-in', async ({ openApp, t, capture }) => {
  const page = await openApp({ path: '/profile' });
  const signInButton = page.getByRole('button', { name: t('account.signIn.action') });
  await signInButton.waitFor();
  await capture(page, 'account-04-profile-visitor');
  await signInButton.click();
  await capture(page, 'account-05-sign-in');
  await page.getByRole('button', { name: t('account.signIn.withGoogle') }).click();
  await page.getByRole('button', { name: 'New user' }).click();
  await page.getByRole('button', { name: t('account.firstSignIn.submit') }).click();
  await capture(page, 'account-06-first-sign-in-errors');
});

defineScreenshots('profile and settings', async ({ openApp, t, capture }) => {
  const page = await openApp({
    path: '/profile',
    storage: createSessionStorage(await signInAccount('dev-host')),
  });
  await page.getByRole('heading', { name: t('account.myEvents.title') }).waitFor();
  await capture(page, 'account-07-profile');
  await pressButton(page, t('account.settings.title'));
  await capture(page, 'account-08-settings');
  for (const [name, title] of [
    ['09-interests', t('account.settings.interests')],
    ['10-appearance', t('account.settings.appearance.title')],
    ['11-data-sources', t('account.attribution.title')],
  ]) {
    await page.getByRole('button', { name: title }).first().click();
    await capture(page, `account-${name}`);
    await page.mouse.click(160, 20);
  }
  await pressButton(page, t('account.deletion.title'));
  await capture(page, 'account-12-delete');
});

defineScreenshots('empty profile', async ({ openApp, t, capture }) => {
  const account = await createAccount('Zeynep Nur Karaosmanoğlu Aydın');
  const page = await openApp({ path: '/profile', storage: createSessionStorage(account) });
  await page.getByText(t('account.myEvents.hosting.empty')).waitFor();
  await capture(page, 'account-13-profile-empty');
  await page.getByRole('button', { name: t('account.profile.edit') }).click();
  await capture(page, 'account-14-edit-profile');
  await pressButton(page, t('account.editProfile.addPhoto'));
  await capture(page, 'account-14-photo-source');
  await page.mouse.click(160, 20);
  await page.context().setOffline(true);
  await capture(page, 'account-15-edit-profile-offline');
});

defineScreenshots('suspension', async ({ openApp, t, capture }) => {
  const page = await openApp({
    storage: createSessionStorage(await createAccount('Kaan')),
    preparePage: simulateSuspension,
  });
  await page.getByText(t('account.suspended.title')).waitFor();
  await capture(page, 'account-16-suspended');
});

defineScreenshots('sign-in problems', async ({ openApp, t, capture }) => {
  const page = await openApp({ path: '/settings', preparePage: failRequests(/\/auth\/google$/) });
  await page.getByRole('heading', { name: t('account.settings.preferences') }).waitFor();
  await capture(page, 'account-17-settings-visitor');
  await pressButton(page, t('account.signIn.action'));
  await pressButton(page, t('account.signIn.withGoogle'));
  await page.getByRole('button', { name: 'New user' }).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'account-18-sign-in-error');
  await page.context().setOffline(true);
  await page.getByText(t('account.signIn.offline')).waitFor();
  await capture(page, 'account-19-sign-in-offline');
});

defineScreenshots('profile without content', async ({ openApp, t, capture }) => {
  const options = { path: '/profile', storage: createSessionStorage(await createAccount('Ece')) };
  const loadingPage = await openApp({ ...options, preparePage: stallRequests(MY_EVENTS_URL) });
  await loadingPage.getByRole('progressbar').waitFor();
  await capture(loadingPage, 'account-20-profile-loading');
  const errorPage = await openApp({ ...options, preparePage: failRequests(MY_EVENTS_URL) });
  await errorPage.getByText(t('errors.loadFailedTitle')).waitFor();
  await capture(errorPage, 'account-21-profile-error');
});

defineScreenshots('settings sheets and offline', async ({ openApp, t, capture }) => {
  const account = await createAccount('Deniz');
  await createMeetup(account);
  const page = await openApp({ path: '/profile', storage: createSessionStorage(account) });
  await page.getByText('Sunday walk').waitFor();
  await page.context().setOffline(true);
  await capture(page, 'account-22-profile-offline');
  await pressButton(page, t('account.settings.title'));
  await capture(page, 'account-23-settings-offline');
  await page.context().setOffline(false);
  for (const [name, title] of [
    ['24-language', t('account.settings.language')],
    ['25-sign-out', t('account.signOut.action')],
  ] as const) {
    await page.getByRole('button', { name: title }).first().click();
    await capture(page, `account-${name}`);
    await page.mouse.click(160, 20);
  }
  await capture(page, 'account-26-settings-end');
});
