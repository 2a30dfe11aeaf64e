import { sql } from 'drizzle-orm';
import { ingestListingsJob } from '../ingestion/jobs.ts';
import type { Job } from './job.ts';

/**
 * A job stays locked for 4 hours when its process dies or loses the database. That suits ingestion, but
 * not a push. Every job is safe to run twice, so unlocking one that is merely slow does no harm.
 */
export const unlockAbandonedJobsJob: Job = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  async run({ database }) {
    // The worker writes `locked_at` with the database's clock.
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < now() - interval '2 minutes' and task_identifier <> ${ingestListingsJob.name}))`);
  },
};
