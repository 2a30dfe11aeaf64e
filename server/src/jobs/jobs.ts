import { ingestionJobs } from '../ingestion/jobs.ts';
import { pruneAccountDataJob } from '../modules/accounts/jobs.ts';
import { notificationJobs } from '../modules/notifications/jobs.ts';
import type { Job } from './job.ts';
import { unlockAbandonedJobsJob } from './unlockAbandonedJobs.ts';

export const jobs: Job[] = [
  ...ingestionJobs,
  ...notificationJobs,
  pruneAccountDataJob,
  unlockAbandonedJobsJob,
];
