import { expect, it } from 'vitest';
import { ingestListingsJob } from '../../src/ingestion/jobs.ts';
import { enqueueJob } from '../../src/jobs/repository.ts';
import { unlockAbandonedJobsJob } from '../../src/jobs/unlockAbandonedJobs.ts';
import { dispatchJob } from '../../src/modules/notifications/dispatch.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

it.each([
  { job: dispatchJob, lockAge: '3 minutes', expectedOwner: null },
  { job: dispatchJob, lockAge: '10 seconds', expectedOwner: 'pool-1' },
  { job: ingestListingsJob, lockAge: '3 hours', expectedOwner: 'pool-1' },
])('leaves $job.name locked by $expectedOwner after $lockAge', async ({ job, lockAge, expectedOwner }) => {
  const pool = server.database.$client;
  await enqueueJob<unknown>(server.database, job, {});
  await pool.query(
    `update graphile_worker._private_jobs set locked_by = 'pool-1', locked_at = now() - $1::interval`,
    [lockAge],
  );

  await unlockAbandonedJobsJob.run(server.context, {});

  const { rows } = await pool.query('select locked_by from graphile_worker.jobs');
  expect(rows).toEqual([{ locked_by: expectedOwner }]);
});
