import type { ChatMessage, ClientFrame, ProblemCode, ServerFrame } from './generated';

export const SOCKET_TIMINGS = {
  connectTimeoutMs: 10_000,
  replyTimeoutMs: 10_000,
  pingIntervalMs: 25_000,
  minReconnectDelayMs: 500,
  maxReconnectDelayMs: 30_000,
};

/** `connecting` is the first attempt; after any failure the status is `reconnecting`. */
export type SocketStatus = 'closed' | 'connecting' | 'connected' | 'reconnecting';

export type RequestFrame = Extract<ClientFrame, { type: 'send' | 'propose_point' | 'confirm_point' }> & {
  clientMessageId: string;
};

/** `disconnected` means that no reply arrived, so the server may or may not have applied the request. */
export class SocketError extends Error {
  constructor(readonly code: ProblemCode | 'disconnected') {
    super(`socket request failed with code (${code})`);
  }
}

interface PendingRequest {
  resolve(message: ChatMessage): void;
  reject(error: SocketError): void;
}

type Timer = ReturnType<typeof setTimeout>;

/** Keeps one authenticated WebSocket open. It never queues a frame. */
export class SocketClient {
  private status: SocketStatus = 'closed';
  private target: { url: string; token: string } | undefined;
  private socket: WebSocket | undefined;
  private failureCount = 0;
  private reconnectTimer: Timer | undefined;
  private pingTimer: Timer | undefined;
  private replyTimer: Timer | undefined;
  private readonly pendingRequests = new Map<string, PendingRequest>();
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly statusListeners = new Set<() => void>();

  constructor(
    private readonly createSocket = (url: string): WebSocket => new WebSocket(url),
    private readonly timings = SOCKET_TIMINGS,
  ) {}

  readonly getStatus = (): SocketStatus => this.status;

  readonly subscribeToStatus = (listener: () => void): (() => void) => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  /** After a `ready` or `resync` frame, earlier frames may have been missed. */
  subscribeToFrames(listener: (frame: ServerFrame) => void): () => void {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  connect(apiUrl: string, token: string): void {
    this.disconnect();
    this.target = { url: `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`, token };
    this.setStatus('connecting');
    this.openSocket();
  }

  disconnect(): void {
    this.target = undefined;
    this.failureCount = 0;
    this.closeSocket();
    this.setStatus('closed');
  }

  /** For a return to the foreground or to the network: skips the backoff, or tests the open socket. */
  checkConnection(): void {
    if (this.status === 'connected') this.sendPing();
    else if (!this.socket) this.openSocket();
  }

  /** Returns false, and sends nothing, without a connection. */
  sendFrame(frame: ClientFrame): boolean {
    if (this.status !== 'connected') return false;
    this.socket?.send(JSON.stringify(frame));
    return true;
  }

  /** Resolves with the committed message, or rejects with a SocketError. */
  requestMessage(frame: RequestFrame): Promise<ChatMessage> {
    return new Promise((resolve, reject) => {
      if (!this.sendFrame(frame)) return reject(new SocketError('disconnected'));
      const timeout = setTimeout(() => this.handleConnectionLoss(), this.timings.replyTimeoutMs);
      const settleRequest = (): void => {
        clearTimeout(timeout);
        this.pendingRequests.delete(frame.clientMessageId);
      };
      this.pendingRequests.set(frame.clientMessageId, {
        resolve(message) {
          settleRequest();
          resolve(message);
        },
        reject(error) {
          settleRequest();
          reject(error);
        },
      });
    });
  }

  private openSocket(): void {
    if (!this.target) return;
    clearTimeout(this.reconnectTimer);
    const { url, token } = this.target;
    const socket = this.createSocket(url);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token } satisfies ClientFrame));
    socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    socket.onclose = () => this.handleConnectionLoss();
    this.expectFrameWithin(this.timings.connectTimeoutMs);
  }

  private closeSocket(): void {
    [this.reconnectTimer, this.pingTimer, this.replyTimer].forEach((timer) => clearTimeout(timer));
    if (this.socket) Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null }).close();
    this.socket = undefined;
    this.pendingRequests.forEach((request) => request.reject(new SocketError('disconnected')));
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      this.failureCount = 0;
      this.setStatus('connected');
    }
    if (this.status === 'connected') this.schedulePing();
    if (frame.type === 'ack') this.pendingRequests.get(frame.clientMessageId ?? '')?.resolve(frame.message);
    if (frame.type === 'error')
      this.pendingRequests.get(frame.clientMessageId ?? '')?.reject(new SocketError(frame.code));
    this.frameListeners.forEach((listener) => listener(frame));
  }

  /** Exponential backoff. The jitter keeps clients from returning together after a server restart. */
  private handleConnectionLoss(): void {
    const { minReconnectDelayMs, maxReconnectDelayMs } = this.timings;
    const maxDelayMs = Math.min(maxReconnectDelayMs, minReconnectDelayMs * 2 ** this.failureCount);
    this.failureCount += 1;
    this.closeSocket();
    this.reconnectTimer = setTimeout(() => this.openSocket(), maxDelayMs * (0.5 + Math.random() / 2));
    this.setStatus('reconnecting');
  }

  private schedulePing(): void {
    clearTimeout(this.replyTimer);
    clearTimeout(this.pingTimer);
    this.pingTimer = setTimeout(() => this.sendPing(), this.timings.pingIntervalMs);
  }

  private sendPing(): void {
    this.sendFrame({ type: 'ping' });
    this.expectFrameWithin(this.timings.replyTimeoutMs);
  }

  private expectFrameWithin(timeoutMs: number): void {
    clearTimeout(this.replyTimer);
    this.replyTimer = setTimeout(() => this.handleConnectionLoss(), timeoutMs);
  }

  private setStatus(status: SocketStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.statusListeners.forEach((listener) => listener());
  }
}

export const socketClient = new SocketClient();
