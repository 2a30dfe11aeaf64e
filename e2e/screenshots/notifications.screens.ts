import { createInstance } from 'i18next';
import { de } from '../../server/src/modules/notifications/locales/de';
import { en } from '../../server/src/modules/notifications/locales/en';
import { ru } from '../../server/src/modules/notifications/locales/ru';
import type { NotificationItem } from '../../src/api/generated';
import { DAY_MS } from '../../src/constants/durations';
import { createNotificationItem } from '../../src/test/notificationFactories';
import { createAccount, createSessionStorage } from '../support/accounts';
import { requestApi } from '../support/api';
import { postMessage } from '../support/chat';
import { findListedEvent } from '../support/events';
import { cancelMeetup, createMeetup, joinMeetup } from '../support/meetups';
import {
  createFakeSystemStorage,
  getSystemNotifications,
  openAppWithPush,
  sendToBackground,
} from '../support/notifications';
import {
  answerRequests,
  defineScreenshots,
  failRequests,
  stallRequests,
  type Scenario,
} from '../support/screenshots';

const LIST_URL = /\/notifications\?/;

/** Deniz hosts a walk with three joins, and attends a meetup that moved and one that was cancelled. */
async function createActivity(language: Scenario['language']) {
  const [deniz, selin, mert, ece] = await Promise.all([
    createAccount('Deniz', { language }),
    createAccount('Selin'),
    createAccount('Mert'),
    createAccount('Ece'),
  ]);
  const match = await createMeetup(mert, { title: 'Derby night in Kadıköy', category: 'match' }, [deniz]);
  await cancelMeetup(mert, match.id);
  const club = await createMeetup(mert, { title: 'Play-reading club', category: 'bookclub' }, [deniz]);
  await requestApi('PATCH', `/events/${club.id}`, {
    token: mert.token,
    body: { startsAt: new Date(Date.parse(club.startsAt) + 1_800_000) },
  });
  const walk = await createMeetup(deniz, {}, [selin, mert, ece]);
  return { deniz, selin, eventId: walk.id };
}

/** Makes the two oldest rows read and days old, and the last one's event gone. */
function ageOldestRows(items: NotificationItem[]): NotificationItem[] {
  return items.map((item, index) =>
    index < items.length - 2
      ? item
      : { ...item, read: true, createdAt: new Date(Date.now() - index * DAY_MS).toISOString(), target: null },
  );
}

/** Rows that only ingestion causes, in the server's words. A real run would change every scenario's catalogue. */
async function createIngestionRows(language: Scenario['language']): Promise<NotificationItem[]> {
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: { de, en, ru }[language] } },
  });
  const translateKey = (key: string, values = {}) => t(key as never, values) as string;
  const [concert, newDate] = await Promise.all([
    findListedEvent('Gece Vapuru'),
    findListedEvent('Lodos Quartet'),
  ]);
  const day = new Date(newDate.startsAt).toLocaleDateString(language === 'en' ? 'en-GB' : language, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const venue = `${newDate.venueName}, ${newDate.city}`;
  const rows = [
    [
      'price_alert',
      concert,
      translateKey('priceDropped', { price: '₺400' }),
      `${concert.title} · ${translateKey('previousPrice', { price: '₺450' })}`,
    ],
    [
      'artist_event',
      newDate,
      translateKey('newDates', { count: 1, artist: newDate.title }),
      `${day} · ${venue}`,
    ],
    [
      'price_alert',
      newDate,
      translateKey('backOnSale'),
      `${newDate.title} · ${translateKey('fromPrice', { price: '₺650' })}`,
    ],
    [
      'artist_event',
      concert,
      translateKey('newDates', { count: 5, artist: 'İstanbul Devlet Senfoni Orkestrası' }),
      `${translateKey('firstDate', { day })} · ${venue}`,
    ],
  ] as const;
  return rows.map(([type, { category, imageUrl }, title, body], index) =>
    createNotificationItem({
      id: String(index),
      groupKey: String(index),
      type,
      category,
      imageUrl,
      title,
      body,
    }),
  );
}

defineScreenshots('Notifications of artists and prices', async ({ openApp, language, t, capture }) => {
  const page = await openApp({
    path: '/notifications',
    storage: createSessionStorage(await createAccount('Ece', { language })),
    preparePage: answerRequests(LIST_URL, { items: await createIngestionRows(language), nextCursor: null }),
  });
  await page.getByRole('button', { name: t('notifications.tabs.events'), exact: true }).click();
  await page.getByText('Senfoni Orkestrası').last().waitFor();
  await capture(page, 'notifications-artists-and-prices');
});

defineScreenshots('Notifications list', async ({ openApp, language, t, capture }) => {
  const { deniz, selin, eventId } = await createActivity(language);
  for (const text of ['Hi all!', 'Which gate?', 'Either works. I’ll bring simit!'])
    await postMessage(selin, eventId, text);
  const page = await openApp({
    path: '/notifications',
    storage: createSessionStorage(deniz),
    preparePage: (newPage) =>
      newPage.route(LIST_URL, async (route) => {
        const response = await route.fetch();
        await route.fulfill({
          response,
          json: { items: ageOldestRows((await response.json()).items), nextCursor: null },
        });
      }),
  });
  await page.getByText(t('notifications.earlier')).waitFor();
  await capture(page, 'notifications-list');
  await page.getByText('Derby night').click();
  await capture(page, 'notifications-target-gone');
  await page.getByRole('button', { name: t('common.close') }).click({ position: { x: 20, y: 60 } });
  await page.context().setOffline(true);
  await page.getByText(t('common.offline.title')).last().waitFor();
  await capture(page, 'notifications-offline');
});

defineScreenshots('Notifications states', async ({ openApp, language, t, capture }) => {
  const options = {
    path: '/notifications',
    storage: createSessionStorage(await createAccount('Ece', { language })),
  };
  for (const [state, overrides] of Object.entries({
    empty: {},
    loading: { preparePage: stallRequests(LIST_URL) },
    error: { preparePage: failRequests(LIST_URL) },
    visitor: { storage: {} },
  })) {
    const page = await openApp({ ...options, ...overrides });
    await page.getByRole('heading', { name: t('notifications.title') }).waitFor();
    if (state === 'error') await page.getByText(t('errors.loadFailedTitle')).waitFor();
    await capture(page, `notifications-${state}`);
  }
});

defineScreenshots('Pushes and mute', async ({ openApp, language, t, capture }) => {
  const { deniz, selin, eventId } = await createActivity(language);
  const page = await openAppWithPush(openApp, deniz);
  await postMessage(selin, eventId, 'Which side of the park do we start from?');
  await page.getByRole('alert').getByText('Which side').waitFor();
  await capture(page, 'notifications-banner');

  await sendToBackground(page);
  await joinMeetup(await createAccount('Kaan'), eventId);
  await postMessage(selin, eventId, 'I’ll bring simit!');
  await getSystemNotifications(page).nth(1).waitFor();
  await capture(page, 'notifications-lock-screen');

  await getSystemNotifications(page).getByText('simit').click();
  await page.getByRole('button', { name: t('notifications.mute.title') }).click();
  await capture(page, 'notifications-mute');
});

defineScreenshots('Notification permission and settings', async ({ openApp, language, t, capture }) => {
  const { id: eventId } = await createMeetup(await createAccount('Deniz'));
  const storage = {
    ...createSessionStorage(await createAccount('Ece', { language })),
    ...createFakeSystemStorage({ permission: 'undetermined' }),
  };
  const page = await openApp({ path: `/e/${eventId}`, storage });
  await page.getByRole('button', { name: t('meetups.join.action'), exact: true }).click();
  await page.getByText(t('notifications.permission.title')).waitFor();
  await capture(page, 'notifications-permission');

  await page.getByRole('button', { name: t('notifications.permission.allow') }).click();
  await page.getByRole('button', { name: 'Don’t allow' }).click();
  await page.goto('/settings');
  await page.getByRole('button', { name: t('notifications.title') }).click();
  await page.getByRole('switch', { name: t('notifications.channels.join') }).click();
  await capture(page, 'notifications-settings');
  await page.context().setOffline(true);
  await capture(page, 'notifications-settings-offline');
});
