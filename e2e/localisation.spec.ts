import { createSessionStorage } from './support/accounts';
import { createRoom, openRoom, postMessage } from './support/chat';
import { findListedEvent } from './support/events';
import { expect, test } from './support/fixtures';

const device = { timezoneId: 'Europe/Berlin' };
const ISTANBUL_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: 'Europe/Istanbul',
});

test('changing the language updates the cached Feed without a restart', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: /\d\d:\d\d, .+, İstanbul, / }).first()).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.getByRole('tab').first().click();

  // The server translates a card's city, so only a refetch can change it.
  await expect(page.getByRole('button', { name: /\d\d:\d\d, .+, Стамбул, / }).first()).toBeVisible();
});

test.describe('on a phone in Berlin', () => {
  test('the Feed shows Istanbul times and says so', async ({ openApp }) => {
    const page = await openApp({ device });
    await expect(page.getByText('Istanbul time').first()).toBeVisible();
    const cardButton = page.getByRole('button', { name: /\d\d:\d\d, .+, İstanbul, Compare/ }).last();
    const label = await cardButton.getAttribute('aria-label');

    const [response] = await Promise.all([page.waitForResponse(/\/events\/[\w-]{36}$/), cardButton.click()]);
    expect(label).toContain(ISTANBUL_TIME_FORMAT.format(Date.parse((await response.json()).startsAt)));
  });

  test('Event detail shows the Istanbul time and says so', async ({ openApp }) => {
    const { id } = await findListedEvent('Gece Vapuru', { city: 'İstanbul' });
    const page = await openApp({ path: `/e/${id}`, device });
    await expect(
      page
        .getByText(/, 21:00$/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
    await expect(page.getByText(/In 5 days.*Istanbul time/)).toBeVisible();
  });

  test('the meetup form shows Istanbul times and says so', async ({ openApp }) => {
    const { eventId, host } = await createRoom();
    const page = await openApp({ path: `/e/${eventId}`, storage: createSessionStorage(host), device });
    await page.getByRole('button', { name: 'Manage' }).click();
    await page.getByRole('button', { name: 'Edit event' }).click();
    await expect(page.getByRole('button', { name: /^Starts, .*10:00/ })).toBeVisible();
    await expect(page.getByText('Times are in Istanbul time.')).toBeVisible();
  });

  test('a chat shows Istanbul times and says so', async ({ openApp }) => {
    const { eventId, host, guest } = await createRoom();
    const { createdAt } = await postMessage(host, eventId, 'Top gate at ten');
    const page = await openRoom(openApp, guest, eventId, { device });
    await expect(page.getByRole('listitem', { name: 'Top gate at ten' })).toContainText(
      ISTANBUL_TIME_FORMAT.format(Date.parse(createdAt)),
    );
    await expect(page.getByRole('heading', { name: 'Today · Istanbul time' })).toBeVisible();
  });
});
