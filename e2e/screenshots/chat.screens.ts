import { randomUUID } from 'node:crypto';
import { createAccount, createSessionStorage, type Account } from '../support/accounts';
import { getApiUrl, requestApi } from '../support/api';
import { createSocketSwitch, openRoom, postMessage, requestFrame } from '../support/chat';
import { cancelMeetup, createMeetup } from '../support/meetups';
import { openMessageMenu } from '../support/safety';
import { defineScreenshots, failRequests, stallRequests } from '../support/screenshots';

function proposePoint(account: Account, eventId: string, note: string, confirmed: boolean) {
  return requestFrame(account, {
    type: 'propose_point',
    eventId,
    lat: 41.0435,
    lng: 28.9935,
    note,
    confirmed,
    clientMessageId: randomUUID(),
  });
}

function markRead({ token }: Account, eventId: string) {
  return requestApi('POST', `/events/${eventId}/messages/read`, { token, body: {} });
}

async function createConversation(language: Account['user']['language']) {
  const host = await createAccount('Deniz', { language, notifyMessages: false, notifyJoins: false });
  const [mert, selin, ece] = await Promise.all([
    createAccount('Mert'),
    createAccount('Selin'),
    createAccount('Ece'),
  ]);
  const cancelled = await createMeetup(mert, { title: 'Derby night in Kadıköy', category: 'match' }, [host]);
  await cancelMeetup(mert, cancelled.id);
  const empty = await createMeetup(host, { title: 'Play-reading club', category: 'bookclub' });
  const breakfast = await createMeetup(
    selin,
    { title: 'A long Sunday breakfast by the water in Kuzguncuk', category: 'breakfast' },
    [host],
  );
  await postMessage(host, breakfast.id, 'I booked the table by the window');
  await requestApi('POST', '/notifications/read-all', { token: host.token });

  const { id: eventId } = await createMeetup(host, { title: 'Sunday walk in Maçka' }, [mert, selin, ece]);
  await proposePoint(host, eventId, 'Cable car entrance', true);
  await postMessage(ece, eventId, 'Hi all! Which side of the park do we start from?');
  await postMessage(host, eventId, 'The top gate is closest to the metro');
  await Promise.all([markRead(host, eventId), markRead(ece, eventId)]);
  await proposePoint(mert, eventId, 'By the clock tower', false);
  await postMessage(selin, eventId, 'Either works. I’ll bring simit!');
  await postMessage(selin, eventId, 'Route: www.example.com/macka');
  return { host, eventId, cancelledEventId: cancelled.id, emptyEventId: empty.id };
}

defineScreenshots('chat room', async ({ openApp, capture, t, language }) => {
  const { host } = await createConversation(language);
  const page = await openApp({ path: '/chats', storage: createSessionStorage(host) });
  const meetupButton = page.getByRole('button', { name: /^Sunday walk/ });
  await meetupButton.waitFor();
  await capture(page, 'chat-list');

  await meetupButton.click();
  const bubble = page.getByRole('listitem', { name: 'Route:' });
  await bubble.waitFor();
  await capture(page, 'chat-room');
  await openMessageMenu(page, 'Route:', t('chat.menu.copy'));
  await capture(page, 'chat-menu');
  await page.getByRole('button', { name: t('chat.menu.copy') }).click();

  await page.getByRole('button', { name: t('chat.point.pinTitle') }).click();
  await capture(page, 'chat-point-picker');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: `${t('chat.point.title')}: Cable` }).click();
  await page.getByRole('textbox').fill('Long text. '.repeat(92));
  await capture(page, 'chat-point-expanded-too-long');

  await meetupButton.click();
  await page.getByRole('region', { name: t('chat.point.title') }).scrollIntoViewIfNeeded();
  await capture(page, 'chat-event-point');
});

defineScreenshots('chat connection', async ({ openApp, capture, t, language }) => {
  const { host, eventId } = await createConversation(language);
  const { preparePage, interruptSocket } = createSocketSwitch();
  const page = await openRoom(openApp, host, eventId, { preparePage });
  await page.getByRole('button', { name: t('chat.point.pinTitle'), disabled: false }).waitFor();
  await interruptSocket();
  await page.getByText(t('chat.reconnecting.title')).waitFor();
  await capture(page, 'chat-reconnecting');

  await page.context().setOffline(true);
  await page.getByText(t('chat.composer.offline')).waitFor();
  await capture(page, 'chat-offline');
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('common.tabs.Chats') }).click();
  await capture(page, 'chat-list-offline');
});

defineScreenshots('chat that is closed or empty', async ({ openApp, capture, t, language }) => {
  const { host, cancelledEventId, emptyEventId } = await createConversation(language);
  for (const [name, eventId, expectedText] of [
    ['chat-cancelled', cancelledEventId, t('chat.composer.cancelled')],
    ['chat-room-empty', emptyEventId, t('chat.room.empty.message')],
    ['chat-no-access', randomUUID(), t('chat.room.noAccess.title')],
  ] as const) {
    const page = await openRoom(openApp, host, eventId);
    await page.getByText(expectedText).waitFor();
    await capture(page, name);
  }
});

defineScreenshots('chat without content', async ({ openApp, capture, t, language }) => {
  const visitorPage = await openApp({ path: '/chats' });
  await visitorPage.getByText(t('chat.signIn.title')).waitFor();
  await capture(visitorPage, 'chat-visitor');

  const account = await createAccount('Ece', { language });
  const page = await openApp({ path: '/chats', storage: createSessionStorage(account) });
  await page.getByText(t('chat.list.empty.title')).waitFor();
  await capture(page, 'chat-list-empty');

  const listUrl = new RegExp(`^${getApiUrl()}/chats\\?`);
  const listOptions = { path: '/chats', storage: createSessionStorage(account) };
  const loadingListPage = await openApp({ ...listOptions, preparePage: stallRequests(listUrl) });
  await loadingListPage.getByRole('progressbar').waitFor();
  await capture(loadingListPage, 'chat-list-loading');
  const errorListPage = await openApp({ ...listOptions, preparePage: failRequests(listUrl) });
  await errorListPage.getByText(t('errors.loadFailedTitle')).waitFor();
  await capture(errorListPage, 'chat-list-error');
});

defineScreenshots('chat room without content', async ({ openApp, capture, t, language }) => {
  const account = await createAccount('Ece', { language });
  const roomUrl = new RegExp(`^${getApiUrl()}/(chats/|events/.+/messages)`);
  const loadingPage = await openRoom(openApp, account, randomUUID(), {
    preparePage: stallRequests(roomUrl),
  });
  await loadingPage.getByRole('progressbar').waitFor();
  await capture(loadingPage, 'chat-room-loading');

  const errorPage = await openRoom(openApp, account, randomUUID(), {
    preparePage: failRequests(roomUrl),
  });
  await errorPage.getByText(t('errors.loadFailedTitle')).waitFor();
  await capture(errorPage, 'chat-room-error');
});
