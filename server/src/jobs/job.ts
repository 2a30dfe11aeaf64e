import type { AppContext } from '../context.ts';

export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression in UTC, for a recurring job. */
  schedule?: string;
  /** `signal` aborts when the worker shuts down, so that a long job does not delay the exit. */
  run(context: AppContext, payload: Payload, signal?: AbortSignal): Promise<void>;
}
