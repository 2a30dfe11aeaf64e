import type { WebSocket } from 'ws';
import type { Clock } from '../context.ts';
import type { Viewer } from '../modules/accounts/sessions.ts';
import type { ServerFrame } from './frames.ts';
import type { SocketSelector } from './signals.ts';

const MAX_BUFFERED_BYTES = 1024 * 1024;

export const CLOSE_CODES = {
  goingAway: 1001,
  tryAgainLater: 1013,
  unauthorized: 4401,
  authTimeout: 4408,
} as const;

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** Disconnects a client that does not read; it catches up over HTTP after reconnecting. */
export function writeFrame(socket: WebSocket, encodedFrame: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(encodedFrame, { binary: false });
}

/** The authenticated sockets of this process. */
export class SocketRegistry {
  private readonly socketsByUserId = new Map<string, Map<WebSocket, Viewer>>();

  constructor(private readonly clock: Clock) {}

  isEmpty(): boolean {
    return this.socketsByUserId.size === 0;
  }

  addSocket(socket: WebSocket, viewer: Viewer): void {
    const sockets = this.socketsByUserId.get(viewer.id) ?? new Map<WebSocket, Viewer>();
    this.socketsByUserId.set(viewer.id, sockets.set(socket, viewer));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUserId.delete(viewer.id);
    });
  }

  listSockets(): [WebSocket, Viewer][] {
    return [...this.socketsByUserId.values()].flatMap((sockets) => [...sockets]);
  }

  /** Serialises `frame` once, whatever the number of recipients. */
  sendFrame(userIds: Iterable<string>, frame: ServerFrame): void {
    const now = this.clock.getNow().getTime();
    let encodedFrame: Buffer | undefined;
    for (const userId of userIds) {
      this.socketsByUserId.get(userId)?.forEach((viewer, socket) => {
        if (viewer.sessionExpiresAt.getTime() <= now) socket.close(CLOSE_CODES.unauthorized);
        else writeFrame(socket, (encodedFrame ??= encodeFrame(frame)));
      });
    }
  }

  broadcastFrame(frame: ServerFrame): void {
    this.sendFrame(this.socketsByUserId.keys(), frame);
  }

  closeSockets(selector: SocketSelector): void {
    for (const [socket, viewer] of this.listSockets()) {
      const isSelected =
        'userId' in selector ? viewer.id === selector.userId : viewer.sessionId === selector.sessionId;
      if (isSelected) socket.close(CLOSE_CODES.unauthorized);
    }
  }
}
