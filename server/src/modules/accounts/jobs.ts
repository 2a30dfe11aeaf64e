import type { Job } from '../../jobs/job.ts';
import { addMilliseconds, DAY_MS } from '../../time/istanbulTime.ts';
import { deleteUnusedImages } from '../images/repository.ts';
import { deleteExpiredSessions } from './repository.ts';

/** An upload precedes the request that attaches it, so a recent unused image is kept. */
const UNUSED_IMAGE_RETENTION_MS = DAY_MS;

export const pruneAccountDataJob: Job = {
  name: 'prune_account_data',
  schedule: '30 1 * * *',
  async run({ database, clock }) {
    const now = clock.getNow();
    await deleteExpiredSessions(database, now);
    await deleteUnusedImages(database, addMilliseconds(now, -UNUSED_IMAGE_RETENTION_MS));
  },
};
