import type { ClientFrame, ServerFrame } from '../api/generated';
import { socketClient } from '../api/socketClient';
import { TEST_API_URL } from './apiMock';

/** The test plays the server through `receiveFrame`, `acceptConnection` and `dropConnection`. */
export class FakeWebSocket {
  readonly sentFrames: ClientFrame[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(readonly url: string) {}

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  receiveFrame(frame: ServerFrame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  acceptConnection() {
    this.onopen?.();
    this.receiveFrame({ type: 'ready' });
  }

  dropConnection() {
    this.onclose?.();
  }
}

/** Replaces the global WebSocket and returns the list to which each new socket is appended. */
export function installFakeWebSocket() {
  const sockets: FakeWebSocket[] = [];
  Object.assign(globalThis, {
    WebSocket: class extends FakeWebSocket {
      constructor(url: string) {
        super(url);
        sockets.push(this);
      }
    },
  });
  return sockets;
}

/** Connects the app's socket client. Call `socketClient.disconnect()` after the test. */
export function connectFakeSocket() {
  const sockets = installFakeWebSocket();
  socketClient.connect(TEST_API_URL, 'token');
  sockets[0]!.acceptConnection();
  return sockets[0]!;
}
