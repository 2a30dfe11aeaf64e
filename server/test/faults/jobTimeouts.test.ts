import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { Job } from '../../src/jobs/job.ts';
import { enqueueJob } from '../../src/jobs/repository.ts';
import { runWorker } from '../../src/jobs/worker.ts';
import { dispatchJob } from '../../src/modules/notifications/dispatch.ts';
import { pruneJob } from '../../src/modules/notifications/jobs.ts';
import { MINUTE_MS } from '../../src/time/istanbulTime.ts';
import { startDatabaseProxy } from './databaseProxy.ts';
import { FAULT_TEST_TIMEOUT_MS, lockTable, runProbeJob, startPeerServer, waitUntil } from './support.ts';

const SHORT_TIMEOUT_MS = 2000;

const peer = await startPeerServer();

async function startProxiedWorker(longMs = MINUTE_MS) {
  const proxy = await startDatabaseProxy(peer.context.config.DATABASE_URL);
  const context = { ...peer.context, config: { ...peer.context.config, DATABASE_URL: proxy.databaseUrl } };
  const stopController = new AbortController();
  const workerExit = runWorker(context, once(stopController.signal, 'abort'), {
    shortMs: SHORT_TIMEOUT_MS,
    longMs,
  });
  onTestFinished(async () => {
    stopController.abort();
    await workerExit;
    await proxy.stop();
  });
  await runProbeJob(peer);
  return proxy;
}

/** Undefined once the job has completed. */
async function selectJobRow({ name }: Job) {
  const { rows } = await peer.database.$client.query(
    'select last_error from graphile_worker.jobs where task_identifier = $1',
    [name],
  );
  return rows[0];
}

function waitForJobError(job: Job) {
  return waitUntil(async () => (await selectJobRow(job))?.last_error);
}

describe('job query timeouts', { timeout: FAULT_TEST_TIMEOUT_MS }, () => {
  it('let the worker replace connections that stopped responding', async () => {
    const proxy = await startProxiedWorker(SHORT_TIMEOUT_MS);

    proxy.silenceConnections();
    await enqueueJob(peer.database, dispatchJob, { groupKeys: ['message:unknown'] });

    await expect(waitUntil(async () => !(await selectJobRow(dispatchJob)))).resolves.toBe(true);
  });

  it('fail a short job whose query gets no answer', async () => {
    await startProxiedWorker();
    await lockTable(peer, 'notifications', 'access exclusive');

    await enqueueJob(peer.database, dispatchJob, { groupKeys: ['message:unknown'] });

    expect(await waitForJobError(dispatchJob)).toMatch(/timeout|terminated|not queryable/);
  });

  it('fail a long-running job at the long timeout', async () => {
    await startProxiedWorker(SHORT_TIMEOUT_MS);
    await lockTable(peer, 'room_mutes');

    await enqueueJob(peer.database, pruneJob, {});

    expect(await waitForJobError(pruneJob)).toBe('Query read timeout');
  });

  it('let a long-running job wait beyond the short timeout', async () => {
    await startProxiedWorker();
    const lock = await lockTable(peer, 'room_mutes');

    await enqueueJob(peer.database, pruneJob, {});
    await lock.waitForBlockedStatement(2 * SHORT_TIMEOUT_MS);

    expect(await selectJobRow(pruneJob)).toEqual({ last_error: null });
  });
});
