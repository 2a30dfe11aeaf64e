import type { Job } from '../../jobs/job.ts';
import { addMilliseconds, DAY_MS } from '../../time/istanbulTime.ts';
import { deleteUnusedImages } from '../images/repository.ts';
import { deleteIncompleteUsers } from './repository.ts';
import { deleteExpiredSessions } from './sessionRepository.ts';

/** Within this period an upload may still be attached and a first sign-in completed. */
const GRACE_PERIOD_MS = DAY_MS;

export const pruneAccountDataJob: Job = {
  name: 'prune_account_data',
  schedule: '30 1 * * *',
  isLongRunning: true,
  async run({ database, clock }) {
    const now = clock.getNow();
    await deleteExpiredSessions(database, now);
    const createdBefore = addMilliseconds(now, -GRACE_PERIOD_MS);
    await deleteUnusedImages(database, createdBefore);
    await deleteIncompleteUsers(database, createdBefore);
  },
};
