import {
  Logger,
  parseCronItems,
  run,
  type JobHelpers,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { AppContext } from '../context.ts';
import { describeError } from '../db/errors.ts';
import { jobs } from './jobs.ts';

const WORKER_CONCURRENCY = 4;
/** A delayed job starts at most this long after it is due; other jobs start at once. */
const POLL_INTERVAL_MS = 500;
/** A recurring job whose time passed while no server was running starts late, within this period. */
const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000;

export function createRunnerOptions(context: AppContext): RunnerOptions {
  return {
    connectionString: context.config.DATABASE_URL,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger[(level as string) === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        (payload: unknown, { abortSignal }: JobHelpers) =>
          job.run(context, payload, abortSignal).catch((error: unknown) => {
            // graphile-worker logs and stores the message, so it must not quote query parameters.
            throw new Error(describeError(error).message);
          }),
      ]),
    ),
  };
}

export function startWorker(context: AppContext): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { jobKey: name, backfillPeriod: BACKFILL_PERIOD_MS } }]
      : [],
  );
  return run({
    ...createRunnerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: parseCronItems(cronItems),
  });
}
