import type { Job } from '../../jobs/job.ts';
import { addMilliseconds, DAY_MS } from '../../time/istanbulTime.ts';
import { dispatchJob } from './dispatch.ts';
import { deleteExpiredMutes } from './muteRepository.ts';
import { deleteInactiveNotifications } from './writeRepository.ts';

const RETENTION_PERIOD_MS = 90 * DAY_MS;

export const pruneJob: Job = {
  name: 'prune_notifications',
  schedule: '20 1 * * *',
  isLongRunning: true,
  async run({ database, clock }) {
    const now = clock.getNow();
    await deleteInactiveNotifications(database, addMilliseconds(now, -RETENTION_PERIOD_MS));
    await deleteExpiredMutes(database, now);
  },
};

export const notificationJobs: Job[] = [dispatchJob, pruneJob];
