import { expect, it, onTestFinished } from 'vitest';
import { startDatabaseProxy } from './databaseProxy.ts';
import {
  FAULT_TEST_TIMEOUT_MS,
  lockTable,
  runProbeJob,
  spawnProductionServer,
  startPeerServer,
} from './support.ts';

const peer = await startPeerServer();

it(
  'runs jobs after losing the database while the worker starts',
  { timeout: FAULT_TEST_TIMEOUT_MS },
  async () => {
    const proxy = await startDatabaseProxy(peer.context.config.DATABASE_URL);
    onTestFinished(() => proxy.stop());
    const lock = await lockTable(peer, 'graphile_worker._private_tasks');
    const serverProcess = await spawnProductionServer(peer, proxy.databaseUrl);
    onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));

    await lock.waitForBlockedStatement();
    proxy.dropConnections();
    await lock.releaseLock();

    await expect(runProbeJob(peer)).resolves.toBeUndefined();
  },
);
