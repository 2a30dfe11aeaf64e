import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { AppState, Linking } from 'react-native';
import type { ChatMessage, ChatRoom, ServerFrame } from '../../api/generated';
import { socketClient } from '../../api/socketClient';
import { useServerFrames } from '../../hooks/useSocket';
import { applyChatFrame } from '../../services/chats';
import { useChatDraftStore } from '../../store/chatDrafts';
import { apiMock } from '../../test/apiMock';
import { createChatRoom, createMessage, createMessagePage } from '../../test/chatFactories';
import { connectFakeSocket, type FakeWebSocket } from '../../test/fakeWebSocket';
import { renderWithProviders } from '../../test/renderWithProviders';
import { Room } from './Room';
import * as textBubbleModule from './TextBubble';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(false) }));

// The throttles of the read position and the chat list start timeouts that would outlive the test file.
jest.useFakeTimers();

const OWN_SENDER = { senderId: 'me', senderName: 'Deniz' };
let socket: FakeWebSocket;

function SyncedRoom() {
  useServerFrames((frame) => applyChatFrame(frame, 'me'));
  return <Room eventId="event-1" userId="me" />;
}

async function renderRoom(
  messages: ChatMessage[] = [],
  room: Partial<ChatRoom> = {},
  nextCursor: string | null = null,
) {
  apiMock.onGet(/\/chats\/event-1/).reply(200, createChatRoom(room));
  apiMock.onGet(/\/messages\?limit/).reply(200, createMessagePage(messages, { nextCursor }));
  await renderWithProviders(<SyncedRoom />);
  return screen.findByLabelText('Message');
}

function receiveFrame(frame: ServerFrame) {
  return act(() => socket.receiveFrame(frame));
}

function listSendFrames() {
  return socket.sentFrames.filter((frame) => frame.type === 'send');
}

async function pressSend() {
  await userEvent.press(await screen.findByRole('button', { name: 'Send', disabled: false }));
  return listSendFrames().at(-1)!.clientMessageId;
}

beforeEach(() => {
  socket = connectFakeSocket();
  AppState.currentState = 'active';
  useChatDraftStore.setState({}, true);
});
afterEach(async () => {
  await act(() => socketClient.disconnect());
  jest.restoreAllMocks();
});

describe('composer', () => {
  it('keeps the text until it is acknowledged, and keeps what was typed meanwhile', async () => {
    const input = await renderRoom();
    await fireEvent.changeText(input, 'Hello');
    const clientMessageId = await pressSend();
    expect(input).toHaveDisplayValue('Hello');

    await fireEvent.changeText(input, 'Hello and');
    await receiveFrame({
      type: 'ack',
      clientMessageId,
      message: createMessage(1, { ...OWN_SENDER, text: 'Hello' }),
    });
    await waitFor(() => expect(input).toHaveDisplayValue('and'));
  });

  it('keeps a refused text and shows the reason', async () => {
    const input = await renderRoom();
    await fireEvent.changeText(input, 'Hello');
    await receiveFrame({
      type: 'error',
      clientMessageId: await pressSend(),
      code: 'rate_limited',
      detail: '',
    });
    expect(await screen.findByText(/That was a lot at once/)).toBeOnTheScreen();
    expect(input).toHaveDisplayValue('Hello');
  });

  it('repeats the id for a retry, but not for the same text typed again', async () => {
    const input = await renderRoom();
    await fireEvent.changeText(input, 'OK');
    const clientMessageId = await pressSend();
    await receiveFrame({ type: 'error', clientMessageId, code: 'service_unavailable', detail: '' });
    expect(await pressSend()).toBe(clientMessageId);

    await receiveFrame({ type: 'ack', clientMessageId, message: createMessage(1, OWN_SENDER) });
    await waitFor(() => expect(input).toHaveDisplayValue(''));
    await fireEvent.changeText(input, 'OK');
    expect(await pressSend()).not.toBe(clientMessageId);
  });

  it('clears the text when the message arrives although its acknowledgement did not', async () => {
    const input = await renderRoom();
    await fireEvent.changeText(input, 'Hello');
    await receiveFrame({
      type: 'message',
      message: createMessage(1, { ...OWN_SENDER, clientMessageId: await pressSend() }),
    });
    await waitFor(() => expect(input).toHaveDisplayValue(''));
  });

  it.each([
    [1000, false],
    [1001, true],
  ])('counts %d emoji as the server does', async (count, isDisabled) => {
    await fireEvent.changeText(await renderRoom(), '🎭'.repeat(count));
    expect(screen.getByRole('button', { name: 'Send', disabled: isDisabled })).toBeOnTheScreen();
  });
});

describe('messages', () => {
  it('copies a message from the long-press menu', async () => {
    await renderRoom([createMessage(1)]);
    await fireEvent(screen.getByLabelText(/Ece: Text 1/), 'longPress');
    await userEvent.press(await screen.findByText('Copy'));
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Text 1');
  });

  it('opens a link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderRoom([createMessage(1, { text: 'See www.example.com.' })]);
    await userEvent.press(screen.getByText('www.example.com'));
    expect(openUrl).toHaveBeenCalledWith('https://www.example.com');
  });

  it('shows an erased message of a deleted user', async () => {
    await renderRoom([createMessage(1, { senderId: null, senderName: null, text: null })]);
    expect(screen.getByLabelText(/^Deleted user: This message was deleted/)).toBeOnTheScreen();
  });

  it.each([
    ['reports', /^Under review/],
    ['moderator', /^Removed by a moderator/],
  ] as const)('tells the author that a message was hidden by %s', async (hiddenBy, expectedText) => {
    await renderRoom([createMessage(1, { ...OWN_SENDER, hidden: true, hiddenBy })]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['active', [{ type: 'read', eventId: 'event-1', sequence: 2 }]],
    ['background', []],
  ] as const)('reports the read position only in the foreground (%s)', async (appState, expectedFrames) => {
    AppState.currentState = appState;
    await renderRoom([createMessage(1), createMessage(2)], { unreadCount: 2 });
    await screen.findByText('2 new messages');
    expect(socket.sentFrames.filter(({ type }) => type === 'read')).toEqual(expectedFrames);
  });
});

describe('render counts', () => {
  async function renderObservedRoom() {
    const textBubble = jest.spyOn(textBubbleModule, 'TextBubble');
    const messages = Array.from({ length: 10 }, (_, index) =>
      createMessage(index + 2, index % 2 ? OWN_SENDER : {}),
    );
    const input = await renderRoom(messages, {}, '2');
    expect(textBubble).toHaveBeenCalledTimes(messages.length);
    textBubble.mockClear();
    return {
      input,
      listRenderedSequences: () => textBubble.mock.calls.map(([{ message }]) => message.sequence),
    };
  }

  it('renders only the new row when a message arrives', async () => {
    const { listRenderedSequences } = await renderObservedRoom();
    await receiveFrame({ type: 'message', message: createMessage(12) });
    await screen.findByLabelText(/Text 12/);
    expect(listRenderedSequences()).toEqual([12]);
  });

  it('renders only the rows whose read mark changes', async () => {
    const { listRenderedSequences } = await renderObservedRoom();
    await receiveFrame({ type: 'read', eventId: 'event-1', userId: 'ece', sequence: 5 });
    await screen.findByLabelText(/Text 5,.*read$/);
    expect(listRenderedSequences()).toEqual([5, 3]);
  });

  it('renders only the added row when an older page loads', async () => {
    const { listRenderedSequences } = await renderObservedRoom();
    apiMock.onGet(/cursor=2/).reply(200, createMessagePage([createMessage(1, OWN_SENDER)]));
    await userEvent.press(screen.getByRole('button', { name: 'Show earlier messages' }));
    await screen.findByLabelText(/Text 1,/);
    expect(listRenderedSequences()).toEqual([1]);
  });

  it('renders no row while the user types', async () => {
    const { input, listRenderedSequences } = await renderObservedRoom();
    await userEvent.type(input, 'Hello');
    expect(listRenderedSequences()).toEqual([]);
  });
});
