import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ingestionRuns, listings } from '../../src/db/schema/ingestion.ts';
import { createIngestionDriver } from '../ingestion/support.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { createCatalogueSources, PERFORMANCE_COUNT } from './catalogueSources.ts';
import { FAULT_TEST_TIMEOUT_MS, lockTable } from './support.ts';

const server = await startTestServer();
const { runSources, selectEvents, selectOffers } = createIngestionDriver(server);

async function killIngestionAtTable(tableName: string) {
  const lock = await lockTable(server, tableName);
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/faults/ingestionProcess.ts'], {
    env: { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL, NOW: TEST_NOW.toISOString() },
    stdio: 'inherit',
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  await lock.waitForBlockedStatement();
  child.kill('SIGKILL');
  await once(child, 'exit');
  await lock.releaseLock();
}

describe('SIGKILL during ingestion', { timeout: FAULT_TEST_TIMEOUT_MS }, () => {
  it.each([
    { stage: 'saving listings', tableName: 'listings' },
    { stage: 'updating the catalogue', tableName: 'offers' },
  ])('while $stage leaves no partial catalogue, and the next run completes it', async ({ tableName }) => {
    await killIngestionAtTable(tableName);
    expect(await selectEvents()).toEqual([]);

    await runSources(createCatalogueSources());

    expect((await selectEvents()).map((event) => event.offerCount)).toEqual(Array(PERFORMANCE_COUNT).fill(2));
    expect(await selectOffers()).toHaveLength(2 * PERFORMANCE_COUNT);
    expect(await server.database.$count(listings)).toBe(2 * PERFORMANCE_COUNT);
    const runs = await server.database.select().from(ingestionRuns);
    expect(runs.map((run) => run.state)).not.toContain('running');
  });
});
