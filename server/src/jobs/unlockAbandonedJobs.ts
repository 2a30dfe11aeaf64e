import { ingestListingsJob } from '../ingestion/jobs.ts';
import { MINUTE_MS } from '../time/istanbulTime.ts';
import type { Job } from './job.ts';
import { unlockStaleWorkers } from './repository.ts';

const MAX_LOCK_AGE_MS = 2 * MINUTE_MS;

/**
 * A job stays locked for 4 hours when its process dies or loses the database. That suits ingestion, but
 * not a push. Every job is safe to run twice, so unlocking one that is merely slow does no harm.
 */
export const unlockAbandonedJobsJob: Job = {
  name: 'unlock_abandoned_jobs',
  schedule: '* * * * *',
  run: ({ database }) => unlockStaleWorkers(database, MAX_LOCK_AGE_MS, ingestListingsJob),
};
