import { sql } from 'drizzle-orm';
import type { Executor } from '../db/client.ts';
import { prepareStatement } from '../db/prepareQuery.ts';
import type { Job } from './job.ts';

const MAX_ATTEMPTS = 8;

const addJob = prepareStatement<{ name: string; payload: string; delayMs: number }>(
  ({ name, payload, delayMs }) => sql`select graphile_worker.add_job(${name}, ${payload}::json,
    max_attempts => ${MAX_ATTEMPTS}, run_at => now() + ${delayMs} * interval '1 millisecond')`,
);

/** The job becomes visible to workers when the executor's transaction commits, and is due after `delayMs`. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
  delayMs = 0,
): Promise<void> {
  await addJob(executor, { name: job.name, payload: JSON.stringify(payload), delayMs });
}

/** Unlocks the jobs of every worker that has held a job other than `exemptJob` for `lockAgeMs`. */
export async function unlockStaleWorkers(
  executor: Executor,
  lockAgeMs: number,
  exemptJob: Job,
): Promise<void> {
  // The worker writes `locked_at` with the database's clock.
  await executor.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - ${lockAgeMs} * interval '1 millisecond' and task_identifier <> ${exemptJob.name}))`);
}
