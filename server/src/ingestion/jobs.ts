import type { Job } from '../jobs/job.ts';
import { isRunActive } from './locks.ts';
import { runIngestion } from './runIngestion.ts';
import { expireCatalogue } from './storage/expireCatalogue.ts';
import { pruneCatalogue } from './storage/pruneCatalogue.ts';

export const ingestListingsJob: Job = {
  name: 'ingest_listings',
  // 04:00 in Istanbul, when the ticket sites have the least traffic.
  schedule: '0 1 * * *',
  isLongRunning: true,
  async run(context, _payload, signal) {
    // graphile-worker offers a job again after 4 hours, which a run at polite request rates can exceed.
    if (await isRunActive(context.database)) return;
    for (const summary of await runIngestion(context, { signal })) {
      context.logger[summary.state === 'succeeded' ? 'info' : 'warn'](summary, 'site ingestion finished');
    }
    await pruneCatalogue(context);
  },
};

export const expireCatalogueJob: Job = {
  name: 'expire_catalogue',
  schedule: '*/5 * * * *',
  isLongRunning: true,
  run: expireCatalogue,
};

export const ingestionJobs: Job[] = [ingestListingsJob, expireCatalogueJob];
