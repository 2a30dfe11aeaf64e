import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { AppContext } from '../context.ts';
import { describeError } from '../db/errors.ts';
import { createSignalDecoder, SIGNAL_CHANNEL, type Signal } from './signals.ts';

export const LISTENER_APPLICATION_NAME = 'fuaye-realtime';

const RECONNECT_DELAY_MS = 250;
const CONNECTION_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 15_000;

interface SignalHandlers {
  onSignal(signal: Signal): void;
  /** Signals published while the connection was down are lost. */
  onReconnect(): void;
}

/** Listens on a dedicated connection and replaces it when it drops. Returns the function that stops it. */
export async function startSignalListener(
  { config, logger }: AppContext,
  handlers: SignalHandlers,
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const { signal: stopSignal } = stopController;

  async function connectListener(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    const decodeSignal = createSignalDecoder();
    client.on('error', (error) => logger.warn({ reason: error.message }, 'LISTEN connection lost'));
    client.on('notification', ({ payload = '' }) => {
      const signal = decodeSignal(payload);
      if (signal) handlers.onSignal(signal);
    });
    await client.connect();
    await client.query(`listen ${SIGNAL_CHANNEL}`);
    return client;
  }

  /** The probe detects a connection that died without closing. */
  async function waitUntilLost(client: pg.Client): Promise<void> {
    const endController = new AbortController();
    client.once('end', () => endController.abort());
    const signal = AbortSignal.any([stopSignal, endController.signal]);
    try {
      for (;;) {
        await delay(PROBE_INTERVAL_MS, undefined, { signal });
        await client.query('select');
      }
    } catch {
      await client.end();
    }
  }

  async function maintainConnection(firstClient: pg.Client): Promise<void> {
    await waitUntilLost(firstClient);
    while (!stopSignal.aborted) {
      try {
        const client = await connectListener();
        handlers.onReconnect();
        await waitUntilLost(client);
      } catch (error) {
        logger.warn({ error: describeError(error) }, 'LISTEN connection failed');
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  const maintenance = maintainConnection(await connectListener());
  return () => {
    stopController.abort();
    return maintenance;
  };
}
