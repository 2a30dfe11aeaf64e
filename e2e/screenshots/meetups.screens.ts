import type { Page } from '@playwright/test';
import type { EventDetail } from '../../src/api/generated';
import { createAccount, createSessionStorage } from '../support/accounts';
import { requestApi } from '../support/api';
import { findListedEvent } from '../support/events';
import { cancelMeetup, createMeetup, openEventDetail } from '../support/meetups';
import { answerRequests, defineScreenshots, failRequests, stallRequests } from '../support/screenshots';

const GUEST_NAMES = ['Ece', 'Mert', 'Selin Aydın', 'Kerem', 'Şerife Nurgül Büyükçekmeceli', 'Umut'];

/** Presses the button whose name starts with `label`. */
const pressButton = (page: Page, label: string) =>
  page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .last()
    .click();

async function createBusyMeetup(capacity = 12) {
  // A banner about the joins would cover the header.
  const host = await createAccount('Deniz', { notifyJoins: false });
  const guests = await Promise.all(GUEST_NAMES.map((name) => createAccount(name)));
  return { host, guest: guests[0]!, meetup: await createMeetup(host, { capacity }, guests) };
}

async function captureDetail(page: Page, name: string, capture: (page: Page, name: string) => Promise<void>) {
  await page
    .getByRole('button', { name: /\d+\s\/\s\d+/ })
    .first()
    .waitFor();
  await capture(page, `meetups-detail-${name}`);
}

defineScreenshots('meetup form', async ({ openApp, t, capture }) => {
  const page = await openApp({ storage: createSessionStorage(await createAccount('Deniz')) });
  await pressButton(page, t('common.tabs.Create'));
  await capture(page, 'meetups-form-empty');
  await page.getByRole('textbox', { name: t('meetups.form.capacity') }).fill('1');
  await pressButton(page, t('meetups.form.create'));
  await capture(page, 'meetups-form-errors');
  await pressButton(page, `${t('meetups.form.ends')},`);
  await capture(page, 'meetups-form-date');
  await pressButton(page, t('common.done'));
  await page.context().setOffline(true);
  await capture(page, 'meetups-form-offline');
  await pressButton(page, t('common.back'));
  await capture(page, 'meetups-form-discard');
});

defineScreenshots('meetup for its host', async ({ openApp, t, capture }) => {
  const { host, meetup } = await createBusyMeetup();
  const page = await openEventDetail(openApp, meetup.id, host);
  await pressButton(page, t('meetups.attendees.title'));
  await capture(page, 'meetups-attendees');
  await pressButton(page, t('safety.userMenu', { name: 'Ece' }));
  await capture(page, 'meetups-attendees-menu');
  await pressButton(page, t('meetups.attendees.removeAction'));
  await capture(page, 'meetups-attendees-remove');
  await page.goto(`/e/${meetup.id}`);
  await pressButton(page, t('meetups.manage.action'));
  await capture(page, 'meetups-host-menu');
  await pressButton(page, t('meetups.manage.cancel'));
  await capture(page, 'meetups-cancel');
  await pressButton(page, t('meetups.manage.keep'));
  await pressButton(page, t('meetups.manage.action'));
  await pressButton(page, t('meetups.form.editTitle'));
  await capture(page, 'meetups-form-edit');
});

defineScreenshots('meetup without guests', async ({ openApp, t, capture }) => {
  const host = await createAccount('Deniz');
  const page = await openEventDetail(openApp, (await createMeetup(host)).id, host);
  await pressButton(page, t('meetups.attendees.title'));
  await capture(page, 'meetups-attendees-alone');
});

defineScreenshots('meetup for a visitor', async ({ openApp, capture }) => {
  const page = await openEventDetail(openApp, (await createBusyMeetup()).meetup.id);
  await captureDetail(page, 'visitor', capture);
  await page.context().setOffline(true);
  await captureDetail(page, 'offline', capture);
  await captureDetail(await openEventDetail(openApp, (await createBusyMeetup(7)).meetup.id), 'full', capture);
});

defineScreenshots('meetup for a guest', async ({ openApp, t, capture }) => {
  const { host, guest, meetup } = await createBusyMeetup();
  const page = await openEventDetail(openApp, meetup.id, guest);
  await captureDetail(page, 'going', capture);
  await pressButton(page, t('meetups.leave.action'));
  await capture(page, 'meetups-leave');
  await page.goto(`/e/${meetup.id}`);
  await pressButton(page, t('meetups.attendees.title'));
  await page.getByText('Umut', { exact: true }).waitFor();
  await page.context().setOffline(true);
  await capture(page, 'meetups-attendees-offline');
  await requestApi('DELETE', `/events/${meetup.id}/attendees/${guest.user.id}`, host);
  await captureDetail(await openEventDetail(openApp, meetup.id, guest), 'removed', capture);
  await cancelMeetup(host, meetup.id);
  await captureDetail(await openEventDetail(openApp, meetup.id, host), 'cancelled', capture);
});

defineScreenshots('meetup that is past or hidden', async ({ openApp, capture }) => {
  const { host, meetup } = await createBusyMeetup();
  for (const [name, changes] of Object.entries({
    past: { status: 'past' },
    hidden: { status: 'hidden', hiddenBy: 'reports' },
    'hidden-by-moderator': { status: 'hidden', hiddenBy: 'moderator' },
  } satisfies Record<string, Partial<EventDetail>>)) {
    const page = await openApp({
      path: `/e/${meetup.id}`,
      storage: createSessionStorage(host),
      preparePage: answerRequests(new RegExp(`/events/${meetup.id}$`), { ...meetup, ...changes }),
    });
    await captureDetail(page, name, capture);
  }
});

defineScreenshots('attendees without content', async ({ openApp, t, capture }) => {
  const { guest, meetup } = await createBusyMeetup();
  for (const [state, prepareRequests] of Object.entries({ loading: stallRequests, error: failRequests })) {
    const page = await openApp({
      path: `/e/${meetup.id}`,
      storage: createSessionStorage(guest),
      preparePage: prepareRequests(/\/attendees/),
    });
    await pressButton(page, t('meetups.attendees.title'));
    if (state === 'error') await page.getByText(t('errors.loadFailedTitle')).waitFor();
    await capture(page, `meetups-attendees-${state}`);
  }
});

defineScreenshots('meetup place', async ({ openApp, t, capture }) => {
  const page = await openApp({ storage: createSessionStorage(await createAccount('Deniz')) });
  await pressButton(page, t('common.tabs.Create'));
  await pressButton(page, `${t('meetups.form.place')},`);
  await capture(page, 'meetups-place-picker');
  await pressButton(page, t('map.search.label'));
  await page.getByRole('textbox', { name: t('map.search.label') }).fill('kadikoy');
  const result = page.getByRole('button', { name: /^Kadıköy,/ }).first();
  await result.waitFor();
  await capture(page, 'meetups-place-search');
  await result.click();
  await pressButton(page, t('map.picker.confirm'));
  await page.getByRole('textbox', { name: t('meetups.form.description') }).scrollIntoViewIfNeeded();
  await capture(page, 'meetups-form-end');
});

defineScreenshots('go together', async ({ openApp, t, capture }) => {
  const page = await openEventDetail(
    openApp,
    (await findListedEvent('Gece Vapuru')).id,
    await createAccount('Kaan'),
  );
  await page
    .getByRole('button', { name: t('meetups.goTogether.start') })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await capture(page, 'meetups-go-together');
  await pressButton(page, t('meetups.goTogether.start'));
  await capture(page, 'meetups-form-go-together');
  await pressButton(page, t('common.back'));
  await pressButton(page, 'Gece Vapuru’na birlikte gidelim');
  await capture(page, 'meetups-detail-linked');
});
