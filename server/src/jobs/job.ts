import type { AppContext } from '../context.ts';

export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression in UTC, for a recurring job. */
  schedule?: string;
  /** Selects the long query timeout, for a job that processes whole tables or waits for ingestion. */
  isLongRunning?: boolean;
  /** `signal` aborts when the worker shuts down, so that a long job does not delay the exit. */
  run(context: AppContext, payload: Payload, signal?: AbortSignal): Promise<void>;
}
