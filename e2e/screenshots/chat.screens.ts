import { randomUUID } from 'node:crypto';
import { createAccount, createSessionStorage, type Account } from '../support/accounts';
import { getApiUrl, requestApi } from '../support/api';
import { createSocketSwitch, openRoom, postMessage, requestFrame } from '../support/chat';
import { createMeetup } from '../support/meetups';
import { defineScreenshots } from '../support/screenshots';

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
  const host = await createAccount('Deniz', { language });
  const [mert, selin, ece] = await Promise.all([
    createAccount('Mert'),
    createAccount('Selin'),
    createAccount('Ece'),
  ]);
  const cancelled = await createMeetup(mert, { title: 'Derby night in Kadıköy', category: 'match' }, [host]);
  await requestApi('POST', `/events/${cancelled.id}/cancel`, { token: mert.token });
  const empty = await createMeetup(host, { title: 'Play-reading club', category: 'bookclub' });
  const breakfast = await createMeetup(
    selin,
    { title: 'A long Sunday breakfast by the water in Kuzguncuk', category: 'breakfast' },
    [host],
  );
  await postMessage(host, breakfast.id, 'I booked the table by the window');

  const { id: eventId } = await createMeetup(host, { title: 'Sunday walk in Maçka' }, [mert, selin, ece]);
  await proposePoint(host, eventId, 'Cable car entrance', true);
  await postMessage(ece, eventId, 'Hi all! Which side of the park do we start from?');
  await postMessage(host, eventId, 'The top gate is closest to the metro');
  await Promise.all([markRead(host, eventId), markRead(ece, eventId)]);
  await proposePoint(mert, eventId, 'By the clock tower', false);
  await postMessage(selin, eventId, 'Either works. I’ll bring simit!');
  await postMessage(selin, eventId, 'Route: www.example.com/macka');
  return { host, mert, eventId, cancelledEventId: cancelled.id, emptyEventId: empty.id };
}

defineScreenshots('chat', async ({ openApp, capture, t, language }) => {
  const { host, eventId, cancelledEventId, emptyEventId } = await createConversation(language);
  const { preparePage, interruptSocket } = createSocketSwitch();
  const page = await openApp({ path: '/chats', storage: createSessionStorage(host), preparePage });
  const roomRow = page.getByRole('button', { name: 'Sunday walk in Maçka' });
  await roomRow.waitFor();
  await capture(page, 'chat-list');

  await roomRow.click();
  const bubble = page.getByRole('listitem', { name: 'Route:' });
  await bubble.waitFor();
  await capture(page, 'chat-room');
  await bubble.click({ delay: 900, position: { x: 20, y: 20 } });
  await capture(page, 'chat-menu');
  await page.getByRole('button', { name: t('chat.menu.copy') }).click();

  await page.goto(`/chats/${eventId}`);
  await page.getByRole('button', { name: t('chat.point.pinTitle') }).click();
  await capture(page, 'chat-point-picker');
  await page.getByRole('button', { name: t('common.close') }).click();
  const pinnedCard = page.getByRole('button', { name: `${t('chat.point.title')}: Cable` });
  await pinnedCard.click();
  await page.getByRole('textbox').fill('Long text. '.repeat(92));
  await capture(page, 'chat-point-expanded-too-long');
  await pinnedCard.click();

  await page.getByRole('textbox').fill('On my way');
  await interruptSocket();
  await capture(page, 'chat-reconnecting');

  for (const [name, path] of Object.entries({
    'chat-cancelled': `/chats/${cancelledEventId}`,
    'chat-room-empty': `/chats/${emptyEventId}`,
    'chat-no-access': `/chats/${randomUUID()}`,
    'chat-event-point': `/e/${eventId}`,
  })) {
    const statePage = await openApp({ path, storage: createSessionStorage(host) });
    await statePage.getByRole('button', { name: t('common.back') }).waitFor();
    await statePage.waitForLoadState('networkidle');
    await capture(statePage, name);
  }

  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.reload();
  await page.getByText(t('chat.composer.offline')).waitFor();
  await capture(page, 'chat-offline');
});

defineScreenshots('chat without content', async ({ openApp, capture, t, language }) => {
  const visitorPage = await openApp({ path: '/chats' });
  await visitorPage.getByText(t('chat.signIn.title')).waitFor();
  await capture(visitorPage, 'chat-visitor');

  const account = await createAccount('Ece', { language });
  const page = await openApp({ path: '/chats', storage: createSessionStorage(account) });
  await page.getByText(t('chat.list.empty.title')).waitFor();
  await capture(page, 'chat-list-empty');

  const roomUrl = new RegExp(`^${getApiUrl()}/(chats/|events/.+/messages)`);
  const loadingPage = await openRoom(openApp, account, randomUUID(), {
    preparePage: (newPage) => newPage.route(roomUrl, () => undefined),
  });
  await loadingPage.getByRole('progressbar').waitFor();
  await capture(loadingPage, 'chat-room-loading');

  const errorPage = await openRoom(openApp, account, randomUUID(), {
    preparePage: (newPage) =>
      newPage.route(roomUrl, (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } })),
  });
  await errorPage.getByText(t('errors.loadFailedTitle')).waitFor();
  await capture(errorPage, 'chat-room-error');
});
