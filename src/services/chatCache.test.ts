import type { ChatMessage, MessagePage } from '../api/generated';
import { client } from '../api/generated/client.gen';
import { socketClient } from '../api/socketClient';
import { apiMock } from '../test/apiMock';
import { createMessage, createMessagePage } from '../test/chatFactories';
import { connectFakeSocket } from '../test/fakeWebSocket';
import { ChatCache, chatKeys, MAX_CACHED_ROOM_COUNT } from './chatCache';
import { createHistory, listHistoryMessages, RETAINED_ENTRY_COUNT, type ChatHistory } from './chatHistory';
import { queryClient } from './queryClient';

const PAGE_URL = /\/messages\?/;
const CHANGES_URL = /\/messages\/changes/;
const cache = new ChatCache(queryClient, socketClient, client);

function storeHistory(messages: ChatMessage[], values?: Partial<MessagePage>, eventId = 'event-1') {
  queryClient.setQueryData(chatKeys.history(eventId), createHistory(createMessagePage(messages, values)));
}

function getHistory(eventId = 'event-1') {
  return queryClient.getQueryData<ChatHistory | null>(chatKeys.history(eventId));
}

function listTexts() {
  return listHistoryMessages(getHistory()!).map(({ text }) => text);
}

afterEach(() => socketClient.disconnect());

it('keeps a message that arrives while the first page is loading', async () => {
  const socket = connectFakeSocket();
  apiMock.onGet(PAGE_URL).reply(() => {
    socket.receiveFrame({ type: 'message', message: createMessage(2) });
    return [200, createMessagePage([createMessage(1)])];
  });
  await queryClient.fetchQuery(cache.getHistoryOptions('event-1'));
  expect(listTexts()).toEqual(['Text 1', 'Text 2']);
});

it('catches up from the last response, not from the last frame', async () => {
  storeHistory([createMessage(1)]);
  await cache.applyFrame({ type: 'message', message: createMessage(3) }, 'me');
  apiMock
    .onGet(/changes\?after=1$/)
    .reply(200, { ...createMessagePage([createMessage(2), createMessage(3)]), isComplete: true });
  await cache.applyFrame({ type: 'resync' }, 'me');
  expect(listTexts()).toEqual(['Text 1', 'Text 2', 'Text 3']);
});

it('does not restore a removed message from a stale older page', async () => {
  storeHistory([createMessage(3)], { nextCursor: '3' });
  await cache.applyFrame(
    {
      type: 'message_removed',
      message: { kind: 'removed', id: 'message-1', eventId: 'event-1', sequence: 1, changeSequence: 4 },
    },
    'me',
  );
  apiMock.onGet(PAGE_URL).reply(200, createMessagePage([createMessage(1), createMessage(2)]));
  await cache.loadOlderMessages('event-1');
  expect(listTexts()).toEqual(['Text 2', 'Text 3']);
});

it('does not show a changed message from before the loaded pages', async () => {
  storeHistory([createMessage(3)], { nextCursor: '3' });
  await cache.applyFrame({ type: 'message', message: createMessage(1, { changeSequence: 4 }) }, 'me');
  expect(listTexts()).toEqual(['Text 3']);
});

it.each([
  ['the visibility key changed', { isComplete: true, visibilityKey: 'blocked' }],
  ['there are too many changes', { isComplete: false, visibilityKey: '' }],
])('replaces the history when %s', async (_description, changes) => {
  storeHistory([createMessage(1)]);
  apiMock.onGet(CHANGES_URL).reply(200, { items: [], changeSequence: 2, ...changes });
  apiMock.onGet(PAGE_URL).reply(200, createMessagePage([createMessage(2)]));
  await cache.applyFrame({ type: 'ready' }, 'me');
  expect(listTexts()).toEqual(['Text 2']);
});

it('erases a closed room to which access was lost while offline', async () => {
  storeHistory([createMessage(1)]);
  apiMock.onGet(CHANGES_URL).reply(403, { code: 'not_attending' });
  await cache.applyFrame({ type: 'ready' }, 'me');
  expect(getHistory()).toBeNull();
});

it('discards every cached room on rooms_reset', async () => {
  storeHistory([createMessage(1)]);
  await cache.applyFrame({ type: 'rooms_reset' }, 'me');
  expect(getHistory()).toBeUndefined();
});

it('trims a closed room and leaves the rest to paging', async () => {
  storeHistory(Array.from({ length: RETAINED_ENTRY_COUNT }, (_, index) => createMessage(index + 1)));
  await cache.applyFrame({ type: 'message', message: createMessage(RETAINED_ENTRY_COUNT + 1) }, 'me');
  expect(getHistory()).toMatchObject({ firstSequence: 2, entries: { length: RETAINED_ENTRY_COUNT } });
});

it('evicts the least recently active room above the limit', async () => {
  for (let index = 0; index <= MAX_CACHED_ROOM_COUNT; index += 1)
    storeHistory([createMessage(index + 1)], {}, `room-${index}`);
  apiMock.onGet(CHANGES_URL).reply(200, { ...createMessagePage([]), isComplete: true });
  await cache.applyFrame({ type: 'ready' }, 'me');
  expect(getHistory('room-0')).toBeUndefined();
  expect(getHistory('room-1')?.entries).toHaveLength(1);
});
