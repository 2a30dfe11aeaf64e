import type { Page } from '@playwright/test';
import { WebSocket as NodeWebSocket } from 'ws';
import type { ChatMessage } from '../../src/api/generated';
import { SocketClient, type RequestFrame } from '../../src/api/socketClient';
import { createAccount, createSessionStorage, type Account } from './accounts';
import { getApiUrl, requestApi } from './api';
import type { OpenApp, OpenAppOptions } from './fixtures';
import { createMeetup } from './meetups';

/** A meetup hosted by Deniz, which Ece has joined. */
export async function createRoom() {
  const [host, guest] = await Promise.all([createAccount('Deniz'), createAccount('Ece')]);
  const { id: eventId, title } = await createMeetup(host, {}, [guest]);
  return { eventId, title, host, guest };
}

export function postMessage({ token }: Account, eventId: string, text: string) {
  return requestApi<ChatMessage>('POST', `/events/${eventId}/messages`, { token, body: { text } });
}

/** `ws` throws on an error event without a listener, unlike a phone's WebSocket. */
export function createNodeSocket(url: string) {
  return new NodeWebSocket(url).on('error', () => undefined);
}

/** Sends one frame as `account` and resolves with the acknowledged message. */
export async function requestFrame({ token }: Account, frame: RequestFrame) {
  const client = new SocketClient((url) => createNodeSocket(url) as unknown as WebSocket);
  client.connect(getApiUrl(), token);
  await new Promise<void>((resolve) => client.subscribeToFrames(({ type }) => type === 'ready' && resolve()));
  return client.requestMessage(frame).finally(() => client.disconnect());
}

export function openRoom(openApp: OpenApp, account: Account, eventId: string, options: OpenAppOptions = {}) {
  return openApp({ path: `/chats/${eventId}`, storage: createSessionStorage(account), ...options });
}

export async function sendMessageInApp(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

/** Pass `preparePage` to `openApp`. While interrupted, the socket fails and HTTP keeps working. */
export function createSocketSwitch() {
  let isInterrupted = false;
  let closeSocket = async () => {};
  return {
    preparePage: (page: Page) =>
      page.routeWebSocket(/\/ws$/, (route) => {
        if (isInterrupted) return route.close();
        route.connectToServer();
        closeSocket = () => route.close();
      }),
    interruptSocket() {
      isInterrupted = true;
      return closeSocket();
    },
    restoreSocket() {
      isInterrupted = false;
    },
  };
}

/** From the tap on Send until `readerPage` shows `text`. The pages take both times, so the test runner's latency is not counted. */
export async function measureDeliveryMs(senderPage: Page, readerPage: Page, text: string) {
  const sentAt = senderPage.evaluate(
    () =>
      new Promise<number>((resolve) =>
        addEventListener('click', () => resolve(Date.now()), { capture: true }),
      ),
  );
  const shownAt = readerPage.evaluate(
    (expectedText) =>
      new Promise<number>((resolve) => {
        const observer = new MutationObserver(
          () => document.body.textContent.includes(expectedText) && resolve(Date.now()),
        );
        observer.observe(document.body, { childList: true, subtree: true });
      }),
    text,
  );
  await sendMessageInApp(senderPage, text);
  return (await shownAt) - (await sentAt);
}
