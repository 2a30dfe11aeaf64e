import type { Page } from '@playwright/test';
import type { EventCard } from '../src/api/generated';
import { DAY_MS } from '../src/constants/durations';
import { getIstanbulDate } from '../src/utils/istanbulTime';
import { createAccount, createSessionStorage, signUpInApp, type Account } from './support/accounts';
import { requestApi } from './support/api';
import { pressButton } from './support/controls';
import { findListedEvent } from './support/events';
import { expect, test, type OpenApp, type OpenAppOptions } from './support/fixtures';
import { createMeetup, fillNewMeetup, openEventDetail } from './support/meetups';

const getTitleInput = (page: Page) => page.getByRole('textbox', { name: 'Title' });

async function listHostedMeetups(host: Account) {
  return (await requestApi<{ items: EventCard[] }>('GET', '/me/events?role=hosting', host)).items;
}

async function openAsNewHost(openApp: OpenApp, options: OpenAppOptions = {}) {
  const host = await createAccount('Deniz');
  return { host, page: await openApp({ storage: createSessionStorage(host), ...options }) };
}

async function saveNewMeetup(page: Page) {
  await pressButton(page, 'Create event');
  await expect(page.getByText(/^1 \/ \d+ going$/)).toBeVisible();
}

test('a time picked on a phone in Los Angeles is saved as Istanbul time', async ({ openApp }) => {
  const { host, page } = await openAsNewHost(openApp, { device: { timezoneId: 'America/Los_Angeles' } });
  const date = getIstanbulDate(Date.now() + 3 * DAY_MS);
  await fillNewMeetup(page, 'Coast walk');
  await pressButton(page, /^Starts/);
  await pressButton(page, date);
  await pressButton(page, 'Next hour');
  await pressButton(page, 'Done');
  await saveNewMeetup(page);

  expect(await listHostedMeetups(host)).toMatchObject([
    {
      title: 'Coast walk',
      venueName: 'Kadıköy',
      startsAt: `${date}T08:00:00.000Z`,
      endsAt: `${date}T10:00:00.000Z`,
    },
  ]);
});

test('a dropped pin needs a name', async ({ openApp }) => {
  const { host, page } = await openAsNewHost(openApp);
  await pressButton(page, 'New event');
  await getTitleInput(page).fill('Picnic');
  await pressButton(page, /^Place/);
  await pressButton(page, 'Use this location');
  await pressButton(page, 'Create event');
  await expect(page.getByText(/^Name the place/)).toBeVisible();

  await page.getByRole('textbox', { name: 'Place', exact: true }).fill('Under the plane tree');
  await saveNewMeetup(page);
  expect(await listHostedMeetups(host)).toMatchObject([
    { venueName: 'Under the plane tree', city: 'İstanbul' },
  ]);
});

test('a photo from the library becomes the meetup image', async ({ openApp }) => {
  const { host, page } = await openAsNewHost(openApp);
  const poster = await fetch((await findListedEvent('Gece Vapuru')).imageUrl!);
  const buffer = Buffer.from(await poster.arrayBuffer());
  await fillNewMeetup(page, 'Photo walk');
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await saveNewMeetup(page);

  expect((await listHostedMeetups(host))[0]?.imageUrl).toContain('/images/');
});

test('a retry after a lost response keeps the form and creates one meetup', async ({ openApp }) => {
  const { host, page } = await openAsNewHost(openApp);
  await fillNewMeetup(page, 'Lost response');
  await page.route(
    '**/events',
    async (route) =>
      route.fulfill({ response: await route.fetch(), status: 500, json: { code: 'internal_error' } }),
    { times: 1 },
  );
  await pressButton(page, 'Create event');
  await expect(page.getByText(/Something went wrong on our side/)).toBeVisible();
  await saveNewMeetup(page);

  expect(await listHostedMeetups(host)).toMatchObject([{ title: 'Lost response' }]);
});

test('leaving with changes asks first', async ({ openApp }) => {
  const { page } = await openAsNewHost(openApp);
  await pressButton(page, 'New event');
  await getTitleInput(page).fill('Half a thought');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByText('Discard your changes?')).toBeHidden();
  await expect(getTitleInput(page)).toHaveValue('Half a thought');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(getTitleInput(page)).toBeHidden();
});

test('a visitor reaches the form after signing in', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'New event');
  await signUpInApp(page, 'Kaan');
  await expect(getTitleInput(page)).toBeVisible();
});

test("an edit appears on the host's and an attendee's open detail", async ({ openApp }) => {
  const [host, guest] = [await createAccount('Deniz'), await createAccount('Ece')];
  const { id } = await createMeetup(host, {}, [guest]);
  const guestPage = await openEventDetail(openApp, id, guest);
  const hostPage = await openEventDetail(openApp, id, host);
  await pressButton(hostPage, 'Manage');
  await pressButton(hostPage, 'Edit event');
  await hostPage.getByRole('textbox', { name: 'Place', exact: true }).fill('Maçka upper gate');
  await pressButton(hostPage, 'Save changes');

  for (const page of [hostPage, guestPage])
    await expect(page.getByText('Maçka upper gate').filter({ visible: true }).first()).toBeVisible();
});

test('a duplicate is a new meetup one week later', async ({ openApp }) => {
  const host = await createAccount('Deniz');
  const original = await createMeetup(host, {}, [await createAccount('Ece')]);
  const page = await openEventDetail(openApp, original.id, host);
  await pressButton(page, 'Manage');
  await pressButton(page, 'Duplicate event');
  await saveNewMeetup(page);

  const startsAt = new Date(Date.parse(original.startsAt) + 7 * DAY_MS).toISOString();
  expect(await listHostedMeetups(host)).toMatchObject([
    { id: original.id },
    { title: original.title, startsAt },
  ]);
});

test('"Go together" starts a meetup that links back to the listed event', async ({ openApp }) => {
  const host = await createAccount('Deniz');
  const { id, venueName, startsAt, imageUrl } = await findListedEvent('Tek Kişilik Orkestra');
  const page = await openEventDetail(openApp, id, host);
  await pressButton(page, 'Start a meetup');
  await saveNewMeetup(page);
  expect(await listHostedMeetups(host)).toMatchObject([{ listedEventId: id, venueName, startsAt, imageUrl }]);

  await pressButton(page, /^Ticket not included/);
  await expect(
    page.getByRole('button', { name: /^Going together: Tek Kişilik Orkestra, 1 \/ 8 going/ }),
  ).toBeVisible();
});
