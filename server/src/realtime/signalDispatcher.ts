import { setTimeout as delay } from 'node:timers/promises';
import type { AppContext } from '../context.ts';
import { describeError } from '../db/errors.ts';
import { findMessageDeliveries } from '../modules/chat/messageDelivery.ts';
import { closeRevokedSockets } from './closeRevokedSockets.ts';
import type { FrameDelivery, Signal } from './signals.ts';
import type { SocketRegistry } from './socketRegistry.ts';

const RESYNC_RETRY_DELAY_MS = 250;

/** Turns signals into frames, one at a time, so that every socket receives them in commit order. */
export class SignalDispatcher {
  private queue = Promise.resolve();

  constructor(
    private readonly context: AppContext,
    private readonly registry: SocketRegistry,
  ) {}

  enqueueSignal(signal: Signal): void {
    this.queue = this.queue
      .then(() => this.dispatchSignal(signal))
      .catch((error) => {
        this.context.logger.warn({ error: describeError(error) }, 'signal dispatch failed');
        return this.resyncClients();
      });
  }

  enqueueResync(): void {
    this.queue = this.queue.then(() => this.resyncClients());
  }

  waitUntilIdle(): Promise<void> {
    return this.queue;
  }

  private async dispatchSignal(signal: Signal): Promise<void> {
    if (this.registry.isEmpty()) return;
    switch (signal.type) {
      case 'message':
        return this.sendDeliveries(await findMessageDeliveries(this.context.database, signal.messageId));
      case 'frames':
        return this.sendDeliveries(signal.deliveries);
      case 'close':
        return this.registry.closeSockets(signal.selector);
    }
  }

  private sendDeliveries(deliveries: FrameDelivery[]): void {
    for (const { userIds, frame } of deliveries) this.registry.sendFrame(userIds, frame);
  }

  /** After lost signals: waits for the database, then tells every remaining client to catch up. */
  private async resyncClients(): Promise<void> {
    for (;;) {
      try {
        await closeRevokedSockets(this.context, this.registry);
        return this.registry.broadcastFrame({ type: 'resync' });
      } catch (error) {
        this.context.logger.warn({ error: describeError(error) }, 'resync failed');
        await delay(RESYNC_RETRY_DELAY_MS);
      }
    }
  }
}
