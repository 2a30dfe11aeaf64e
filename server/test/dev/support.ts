import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { LOCAL_DATABASE_URL, replaceDatabaseName } from '../../dev/databaseAdmin.ts';
import { createDevEnvironment } from '../../dev/devEnvironment.ts';
import { parseDevOptions } from '../../dev/devOptions.ts';
import { TEST_NOW } from '../support/testServer.ts';

export const PUBLIC_URL = 'http://localhost:4000';

/** The address of a database that does not exist yet. */
export function createDatabaseUrl(): string {
  return replaceDatabaseName(LOCAL_DATABASE_URL, `fuaye_test_${randomUUID().slice(0, 8)}`);
}

/** Does everything that `npm run dev` does before it listens. */
export async function startDevEnvironment(databaseUrl: string, args = ['--now', TEST_NOW.toISOString()]) {
  const options = parseDevOptions(args, { DATABASE_URL: databaseUrl, PUBLIC_URL, LOG_LEVEL: 'silent' });
  const { context, app } = await createDevEnvironment(options, () => {});
  return {
    context,
    database: context.database,
    api: supertest(app),
    stop: () => context.database.$client.end(),
  };
}
