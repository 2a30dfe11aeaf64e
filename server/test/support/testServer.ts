import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  LOCAL_DATABASE_URL,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.ts';
import { createDevConfig } from '../../dev/devConfig.ts';
import { createFakeGoogleIssuer } from '../../dev/fakeGoogleIssuer.ts';
import { createApp } from '../../src/app.ts';
import type { Config } from '../../src/config.ts';
import { createContext, type AppContext } from '../../src/context.ts';
import { createRunnerOptions } from '../../src/jobs/worker.ts';
import { startServer } from '../../src/server.ts';

/** Sunday 10 January 2027, 12:00 in Istanbul. */
export const TEST_NOW = new Date('2027-01-10T09:00:00Z');

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Call at the top level of a test file. Each test starts with empty tables and the clock at TEST_NOW. */
export async function startTestServer(configOverrides: Partial<Record<keyof Config, string>> = {}) {
  const databaseUrl = replaceDatabaseName(LOCAL_DATABASE_URL, `fuaye_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseName'));

  const clock = { now: TEST_NOW, getNow: () => clock.now };
  const googleIssuer = await createFakeGoogleIssuer(clock);
  const config = createDevConfig({
    DATABASE_URL: databaseUrl,
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...configOverrides,
  });
  const context = createContext({ config, clock, googleKeySet: googleIssuer.keySet, ticketSources: [] });
  const server = await startServer(context, createApp(context));
  const url = `http://127.0.0.1:${server.port}`;

  beforeEach(async () => {
    clock.now = TEST_NOW;
    await deleteAllRows(context);
  });
  afterAll(async () => {
    await server.stop();
    await context.database.$client.end();
    await dropDatabase(databaseUrl);
  });

  return {
    url,
    context,
    clock,
    googleIssuer,
    database: context.database,
    visitor: supertest(url),
    runDueJobs: () =>
      runOnce(createRunnerOptions(context, { short: context.database, long: context.database })),
  };
}

async function deleteAllRows({ database }: AppContext) {
  const { rows } = await database.$client.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'cities'`,
  );
  const tableNames = ['graphile_worker._private_jobs', ...rows.map((row) => row.tablename)];
  // One statement, so that foreign keys are checked after all the deletes.
  await database.$client.query(
    `with ${tableNames.map((name, index) => `deleted_${index} as (delete from ${name})`).join(', ')} select`,
  );
}
