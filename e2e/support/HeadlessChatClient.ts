import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { setTimeout as delay } from 'node:timers/promises';
import type { WebSocket as NodeWebSocket } from 'ws';
import type { ChatMessage } from '../../src/api/generated';
import { createClient } from '../../src/api/generated/client';
import {
  SOCKET_TIMINGS,
  SocketClient,
  type RequestFrame,
  type SocketError,
} from '../../src/api/socketClient';
import { ChatCache } from '../../src/services/chatCache';
import { listHistoryMessages, type ChatHistory } from '../../src/services/chatHistory';
import type { Account } from './accounts';
import { getApiUrl } from './api';
import { createNodeSocket } from './chat';

const TIMINGS = { ...SOCKET_TIMINGS, minReconnectDelayMs: 60, maxReconnectDelayMs: 120 };
const RESEND_DELAY_MS = 20;

/** The app's socket client and chat cache with a room open, without React. */
export class HeadlessChatClient {
  private webSocket: NodeWebSocket | undefined;
  private readonly queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always' } } });
  private readonly socket = new SocketClient(
    (url) => (this.webSocket = createNodeSocket(url)) as unknown as WebSocket,
    TIMINGS,
  );
  private readonly cache: ChatCache;
  private readonly observer: QueryObserver<ChatHistory | null>;

  /** Each HTTP response is held for `responseDelayMs`, so that frames overtake it. */
  constructor(
    { token, user }: Account,
    private readonly eventId: string,
    responseDelayMs: number,
  ) {
    const client = createClient({ baseURL: getApiUrl(), auth: token, throwOnError: true });
    client.instance.interceptors.response.use((response) => delay(responseDelayMs, response));
    this.cache = new ChatCache(this.queryClient, this.socket, client);
    this.socket.subscribeToFrames((frame) => void this.cache.applyFrame(frame, user.id));
    this.socket.connect(getApiUrl(), token);
    this.observer = new QueryObserver(this.queryClient, this.cache.getHistoryOptions(eventId));
    this.observer.subscribe(() => undefined);
  }

  listMessages() {
    const { data } = this.observer.getCurrentResult();
    return data ? listHistoryMessages(data) : [];
  }

  loadOlderMessages() {
    return this.cache.loadOlderMessages(this.eventId);
  }

  /** Repeats the frame after each disconnect, as a user who presses Send again does. */
  async sendUntilAcknowledged(frame: RequestFrame): Promise<ChatMessage> {
    try {
      return await this.socket.requestMessage(frame);
    } catch (error) {
      if ((error as SocketError).code !== 'disconnected') throw error;
      await delay(RESEND_DELAY_MS);
      return this.sendUntilAcknowledged(frame);
    }
  }

  dropConnection() {
    this.webSocket?.terminate();
  }

  close() {
    this.socket.disconnect();
    this.observer.destroy();
    this.queryClient.clear();
  }
}
