import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { beforeEach, onTestFinished, vi } from 'vitest';
import { createServerEnvironment, startServerProcess } from '../../dev/serverProcess.ts';
import { UNLIMITED_RATES } from '../../dev/unlimitedRates.ts';
import { pruneJob } from '../../src/modules/notifications/jobs.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/istanbulTime.ts';
import { createMeetup, createMember, type TestMember } from '../support/factories.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

export const FAULT_TEST_TIMEOUT_MS = 180_000;
export const PROCESS_APPLICATION_NAME = 'fuaye-fault-test';

export function waitUntil<Result>(checkCondition: () => Result | Promise<Result>) {
  return vi.waitUntil(checkCondition, { timeout: 90_000, interval: 20 });
}

/** The in-process server, on the system clock like the spawned ones. It stands for a process that survives. */
export async function startPeerServer() {
  const server = await startTestServer(UNLIMITED_RATES);
  beforeEach(() => void (server.clock.now = new Date()));
  return server;
}

/** Spawns src/main.ts on the peer's database, with every ticket source disabled. */
export async function spawnProductionServer(
  { context: { config } }: TestServer,
  databaseUrl = config.DATABASE_URL,
) {
  const url = new URL(databaseUrl);
  url.searchParams.set('application_name', PROCESS_APPLICATION_NAME);
  const serverProcess = await startServerProcess(['--import', 'tsx', 'src/main.ts'], {
    ...createServerEnvironment(config),
    DATABASE_URL: url.href,
    // Small, so that a leaked connection soon exhausts the pool.
    DATABASE_POOL_SIZE: '4',
  });
  return { ...serverProcess, url: `http://127.0.0.1:${serverProcess.port}` };
}

export async function createUpcomingMeetup(server: TestServer, capacity = 100) {
  const host = await createMember(server);
  const startsAt = addMilliseconds(server.clock.now, DAY_MS);
  const { id: eventId } = await createMeetup(server, host, [], { startsAt, capacity });
  return { host, eventId };
}

/** Resolves with the status, or undefined when the connection fails before the whole response arrives. */
export async function postRequest(url: string, { token }: TestMember, body?: object) {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    await response.text();
    return response.status;
  } catch {
    return undefined;
  }
}

export function createMessageInput() {
  const clientMessageId = randomUUID();
  return { clientMessageId, text: clientMessageId };
}

export async function selectTexts({ database }: TestServer): Promise<string[]> {
  const { rows } = await database.$client.query(`select text from messages where kind = 'text'`);
  return rows.map((row) => row.text).sort();
}

/** Blocks writes to `tableName`, which stops the server's transactions at a known statement. */
export async function lockTable(
  { context, database }: TestServer,
  tableName: string,
  lockMode = 'exclusive',
) {
  const client = new pg.Client(context.config.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in ${lockMode} mode`);

  const waitForBlockedBackend = (condition: string) =>
    waitUntil(async () => {
      const { rowCount } = await database.$client.query(
        `select from pg_stat_activity where datname = current_database() and wait_event = 'relation' and ${condition}`,
      );
      return rowCount;
    });
  return {
    waitForBlockedStatement: (durationMs = 0) =>
      waitForBlockedBackend(`now() - query_start >= interval '${durationMs} milliseconds'`),
    /** Waits for a blocked transaction that has already written other rows. */
    waitForPartialTransaction: () => waitForBlockedBackend('backend_xid is not null'),
    releaseLock: () => client.query('rollback'),
  };
}

/** Enqueues a job and resolves once a worker has completed it. */
export async function runProbeJob({ database }: TestServer) {
  const pool = database.$client;
  await pool.query(`select graphile_worker.add_job($1, job_key => 'probe')`, [pruneJob.name]);
  await waitUntil(
    async () => !(await pool.query(`select from graphile_worker.jobs where key = 'probe'`)).rowCount,
  );
}
