import { installFakeWebSocket } from '../test/fakeWebSocket';
import { SOCKET_TIMINGS, SocketClient } from './socketClient';

const SEND_FRAME = { type: 'send', eventId: 'event-1', text: 'Hi', clientMessageId: 'client-1' } as const;

function connectClient() {
  const sockets = installFakeWebSocket();
  const client = new SocketClient();
  client.connect('https://api.example', 'token-1');
  sockets[0]!.acceptConnection();
  return { client, sockets, socket: sockets[0]! };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('authenticates in the first frame, not in the URL', () => {
  const { client, socket } = connectClient();
  expect(socket.url).toBe('wss://api.example/ws');
  expect(socket.sentFrames).toEqual([{ type: 'auth', token: 'token-1' }]);
  expect(client.getStatus()).toBe('connected');
});

it.each([
  [0, [250, 500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('doubles the reconnect delay up to a limit, with jitter %d', (jitter, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const { sockets } = connectClient();
  const delays = expectedDelays.map(() => {
    const droppedAt = Date.now();
    sockets.at(-1)!.dropConnection();
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  });
  expect(delays).toEqual(expectedDelays);
});

it('skips the backoff when the connection is checked', () => {
  const { client, sockets, socket } = connectClient();
  socket.dropConnection();
  client.checkConnection();
  expect(sockets).toHaveLength(2);
});

it('reconnects when a ping gets no answer', () => {
  const { client, socket } = connectClient();
  jest.advanceTimersByTime(SOCKET_TIMINGS.pingIntervalMs + SOCKET_TIMINGS.replyTimeoutMs);
  expect(socket.isClosed).toBe(true);
  expect(client.getStatus()).toBe('reconnecting');
});

it('stays connected when a ping is answered', () => {
  const { client, socket } = connectClient();
  jest.advanceTimersByTime(SOCKET_TIMINGS.pingIntervalMs);
  socket.receiveFrame({ type: 'pong' });
  jest.advanceTimersByTime(SOCKET_TIMINGS.replyTimeoutMs);
  expect(client.getStatus()).toBe('connected');
});

it('rejects a request with the code of its error frame', async () => {
  const { client, socket } = connectClient();
  const request = client.requestMessage(SEND_FRAME);
  socket.receiveFrame({ type: 'error', clientMessageId: 'client-1', code: 'event_cancelled', detail: '' });
  await expect(request).rejects.toMatchObject({ code: 'event_cancelled' });
});

it('rejects a request that gets no reply', async () => {
  const request = connectClient().client.requestMessage(SEND_FRAME);
  jest.advanceTimersByTime(SOCKET_TIMINGS.replyTimeoutMs);
  await expect(request).rejects.toMatchObject({ code: 'disconnected' });
});

it('does not queue a request made while disconnected', async () => {
  const { client, sockets, socket } = connectClient();
  socket.dropConnection();
  await expect(client.requestMessage(SEND_FRAME)).rejects.toMatchObject({ code: 'disconnected' });
  jest.advanceTimersToNextTimer();
  sockets[1]!.acceptConnection();
  expect(sockets[1]!.sentFrames.map(({ type }) => type)).toEqual(['auth']);
});

it('does not reconnect after disconnect', () => {
  const { client, sockets, socket } = connectClient();
  socket.dropConnection();
  client.disconnect();
  client.checkConnection();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
});
