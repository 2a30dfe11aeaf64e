import { sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context.ts';
import type { Executor } from '../db/client.ts';

export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression in UTC, for a recurring job. */
  schedule?: string;
  /** `signal` aborts when the worker shuts down, so that a long job does not delay the exit. */
  run(context: AppContext, payload: Payload, signal?: AbortSignal): Promise<void>;
}

const MAX_ATTEMPTS = 8;

/** The job becomes visible to workers when the executor's transaction commits, and is due after `delayMs`. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  delayMs: number | SQL<number> = 0,
): Promise<void> {
  await executor.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json,
      max_attempts => ${MAX_ATTEMPTS}, run_at => now() + ${delayMs} * interval '1 millisecond')`,
  );
}
