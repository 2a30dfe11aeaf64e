import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { AppContext } from '../context.ts';
import { describeError } from '../db/errors.ts';
import { assertAccess } from '../http/authorize.ts';
import { convertToProblem, parseInput, ProblemError } from '../http/problem.ts';
import { PROBLEM_STATUSES } from '../http/problemCodes.ts';
import { consumePoint } from '../http/rateLimit.ts';
import { authenticateToken } from '../modules/accounts/sessions.ts';
import { clientFrameSchema, type ClientFrame, type ServerFrame } from './frames.ts';
import { handleFrame } from './handleFrame.ts';
import { CLOSE_CODES, encodeFrame, writeFrame, type SocketRegistry } from './socketRegistry.ts';

const AUTH_TIMEOUT_MS = 5000;

const correlationSchema = z.object({ clientMessageId: z.uuid() });

interface ConnectionDependencies {
  context: AppContext;
  registry: SocketRegistry;
  frameLimiter: RateLimiterAbstract;
}

/** One client's socket. Its frames are handled one at a time, in the order of arrival. */
export class SocketConnection {
  private session: { id: string; userId: string } | undefined;
  private queue = Promise.resolve();
  private pendingFrameCount = 0;
  private isAwaitingPong = false;
  private readonly authTimeout: NodeJS.Timeout;

  constructor(
    readonly socket: WebSocket,
    private readonly dependencies: ConnectionDependencies,
  ) {
    this.authTimeout = setTimeout(() => socket.close(CLOSE_CODES.authTimeout), AUTH_TIMEOUT_MS);
    socket.on('message', (data: Buffer) => this.enqueueFrame(data));
    socket.on('pong', () => (this.isAwaitingPong = false));
    socket.on('close', () => clearTimeout(this.authTimeout));
    // ws closes the socket itself after a protocol error or an oversized frame.
    socket.on('error', ({ message }) =>
      dependencies.context.logger.debug({ reason: message }, 'socket error'),
    );
  }

  /** Terminates a socket that did not answer the previous ping. */
  checkHeartbeat(): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.socket.ping();
  }

  waitUntilIdle(): Promise<void> {
    return this.queue;
  }

  /** Pausing leaves further frames in the TCP buffer, which bounds the queue. */
  private enqueueFrame(data: Buffer): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    this.pendingFrameCount += 1;
    this.socket.pause();
    this.queue = this.queue.then(async () => {
      await this.processFrame(data);
      this.pendingFrameCount -= 1;
      if (this.pendingFrameCount === 0) this.socket.resume();
    });
  }

  private async processFrame(data: Buffer): Promise<void> {
    const { context, frameLimiter } = this.dependencies;
    const json = parseJson(data);
    try {
      if (this.session) await consumePoint(frameLimiter, this.session.userId);
      if (json === undefined) throw new ProblemError('invalid_input', 'frame must be JSON');
      const frame = parseInput(clientFrameSchema, json);
      if (!this.session) return await this.authenticateSocket(frame);
      const reply = await handleFrame(context, this.session.id, frame);
      if (reply) this.sendFrame(reply);
    } catch (error) {
      this.refuseFrame(error, correlationSchema.safeParse(json).data?.clientMessageId);
    }
  }

  private async authenticateSocket(frame: ClientFrame): Promise<void> {
    if (frame.type !== 'auth') throw new ProblemError('unauthorized', 'first frame must have type "auth"');
    const viewer = await authenticateToken(this.dependencies.context, frame.token);
    assertAccess(viewer, 'member');
    if (this.socket.readyState !== this.socket.OPEN) return;
    clearTimeout(this.authTimeout);
    this.session = { id: viewer.sessionId, userId: viewer.id };
    this.dependencies.registry.addSocket(this.socket, viewer);
    this.sendFrame({ type: 'ready' });
  }

  private refuseFrame(error: unknown, clientMessageId: string | undefined): void {
    const { code, message, extensions } = convertToProblem(error);
    const { reason, retryAfterSeconds } = extensions;
    this.sendFrame({ type: 'error', clientMessageId, code, detail: message, reason, retryAfterSeconds });

    if (PROBLEM_STATUSES[code] >= 500) {
      this.dependencies.context.logger.error({ error: describeError(error) }, 'frame failed');
      if (!this.session) this.socket.close(CLOSE_CODES.tryAgainLater);
    } else if (code === 'unauthorized' || code === 'account_suspended' || code === 'profile_incomplete') {
      this.socket.close(CLOSE_CODES.unauthorized);
    }
  }

  private sendFrame(frame: ServerFrame): void {
    writeFrame(this.socket, encodeFrame(frame));
  }
}

function parseJson(data: Buffer): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
}
