import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databaseAdmin.ts';
import { prepareDevDatabase, withDevDatabaseLock } from '../../dev/devDatabase.ts';
import { withClient } from '../../src/db/client.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createDatabaseUrl } from './support.ts';

const INSERT_USER = `insert into users (google_sub, created_at) values ('someone', '2027-01-01')`;
const REFUSAL = 'holds data that the dev server did not seed';

let databaseUrl: string;

beforeEach(() => {
  databaseUrl = createDatabaseUrl();
});
afterEach(() => dropDatabase(databaseUrl));

function prepareDatabase(url = databaseUrl) {
  return withDevDatabaseLock(url, () => prepareDevDatabase(url, () => {}));
}

async function runQuery(statement: string) {
  return (await withClient(databaseUrl, (client) => client.query(statement))).rows;
}

async function createProductionDatabase() {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
}

test('two servers that start at once create one database', async () => {
  await Promise.all([prepareDatabase(), prepareDatabase()]);
  expect(await runQuery('select * from dev.state')).toEqual([{ advanced_day_count: 0 }]);
});

test('keeps the rows of its own database', async () => {
  await prepareDatabase();
  await runQuery(INSERT_USER);
  await prepareDatabase();
  expect(await runQuery('select google_sub from users')).toEqual([{ google_sub: 'someone' }]);
});

test('recreates its own database when an applied migration has changed', async () => {
  await prepareDatabase();
  await runQuery(`${INSERT_USER}; update drizzle.__drizzle_migrations set hash = 'outdated'`);
  await prepareDatabase();
  expect(await runQuery('select from users')).toEqual([]);
});

test('accepts a migrated database without rows', async () => {
  await createProductionDatabase();
  await prepareDatabase();
  expect(await runQuery('select from dev.state')).toHaveLength(1);
});

test('refuses a migrated database with users and leaves it unmarked', async () => {
  await createProductionDatabase();
  await runQuery(INSERT_USER);
  await expect(prepareDatabase()).rejects.toThrow(REFUSAL);
  expect(await runQuery(`select to_regclass('dev.state') as marker from users`)).toEqual([{ marker: null }]);
});

test("refuses another application's database", async () => {
  await createDatabaseIfMissing(databaseUrl);
  await runQuery('create table invoices (id integer)');
  await expect(prepareDatabase()).rejects.toThrow(REFUSAL);
});

test('explains an unreachable PostgreSQL in one sentence', async () => {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await expect(prepareDatabase(`postgres://fuaye@127.0.0.1:${port}/fuaye`)).rejects.toThrow(
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ \(.+\); start it or correct DATABASE_URL\.$/,
  );
  server.close();
});
