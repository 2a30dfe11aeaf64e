import { setTimeout as delay } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type JobHelpers,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { AppContext } from '../context.ts';
import { describeError, isConnectionError } from '../db/errors.ts';
import { DAY_MS } from '../time/istanbulTime.ts';
import {
  createJobDatabases,
  WORKER_CONCURRENCY,
  type JobDatabases,
  type QueryTimeouts,
} from './jobDatabases.ts';
import { jobs } from './jobs.ts';

const RESTART_DELAY_MS = 1000;
/** A delayed job starts at most this long after it is due; other jobs start at once. */
const POLL_INTERVAL_MS = 500;
/** A recurring job whose time passed while no server was running starts late, within this period. */
const BACKFILL_PERIOD_MS = DAY_MS;

export function createRunnerOptions(context: AppContext, { short, long }: JobDatabases): RunnerOptions {
  return {
    pgPool: short.$client,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger[(level as string) === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        (payload: unknown, { abortSignal }: JobHelpers) =>
          job
            .run({ ...context, database: job.isLongRunning ? long : short }, payload, abortSignal)
            .catch((error: unknown) => {
              // graphile-worker logs and stores the message, so it must not quote query parameters.
              throw new Error(describeError(error).message);
            }),
      ]),
    ),
  };
}

function startRunner(context: AppContext, databases: JobDatabases): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { jobKey: name, backfillPeriod: BACKFILL_PERIOD_MS } }]
      : [],
  );
  return run({
    ...createRunnerOptions(context, databases),
    concurrency: WORKER_CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs jobs until `stopSignal` resolves, and then waits for those in progress. */
export async function runWorker(
  context: AppContext,
  stopSignal: Promise<unknown>,
  queryTimeouts?: QueryTimeouts,
): Promise<void> {
  // graphile-worker does not await the statement that records a job's result, so an outage would end the process.
  process.on('unhandledRejection', (error) => {
    if (!isConnectionError(error)) throw error;
    context.logger.warn({ error: describeError(error) }, 'job result not recorded');
  });

  const databases = createJobDatabases(context, queryTimeouts);
  const stopRequest = stopSignal.then(() => 'stop' as const);
  do {
    try {
      const runner = await startRunner(context, databases);
      await Promise.race([stopRequest, runner.promise, waitForFailedStart(runner)]);
      await runner.stop();
    } catch (error) {
      context.logger.error({ error: describeError(error) }, 'job runner failed');
    }
  } while ((await Promise.race([stopRequest, delay(RESTART_DELAY_MS)])) !== 'stop');
  await Promise.all([databases.short.$client.end(), databases.long.$client.end()]);
}

/**
 * Resolves if the first poll fails. A runner survives later outages, but it caches the result of its
 * first query even when that is an error, and then never runs a job.
 */
function waitForFailedStart({ events }: Runner): Promise<void> {
  return new Promise((resolve) => {
    const handleFailure = (): void => resolve();
    const handleSuccess = (): void => void events.off('worker:getJob:error', handleFailure);
    events.once('worker:getJob:error', handleFailure);
    events.once('worker:getJob:empty', handleSuccess);
    events.once('job:start', handleSuccess);
  });
}
