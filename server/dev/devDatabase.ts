import { readMigrationFiles } from 'drizzle-orm/migrator';
import { fileURLToPath } from 'node:url';
import type pg from 'pg';
import { assertDatabaseReachable, withClient } from '../src/db/client.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from './databaseAdmin.ts';
import { createDevState, DEV_STATE_TABLE } from './devState.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations';
/** The tables that hold rows after `npm run migrate` alone. */
const BOOKKEEPING_TABLE = /^(drizzle\.|graphile_worker\.|public\.cities$)/;

/**
 * Serialises `operation` among the dev servers that share a database. The lock is taken in the
 * maintenance database, so that `operation` may create or drop the target.
 */
export async function withDevDatabaseLock<Result>(
  databaseUrl: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await assertDatabaseReachable(maintenanceUrl);
  return withClient(maintenanceUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [
      `fuaye:dev:${getDatabaseName(databaseUrl)}`,
    ]);
    return operation();
  });
}

/** Creates, marks and migrates the database. Throws, changing nothing, if it holds foreign data. */
export async function prepareDevDatabase(databaseUrl: string, log: (line: string) => void): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  const state = await withClient(databaseUrl, inspectDatabase);
  if (state === 'foreign')
    throw new Error(
      `Database "${databaseName}" holds data that the dev server did not seed; set DATABASE_URL to a new or empty database.`,
    );
  if (state === 'outdated') {
    log(`The migrations no longer match database "${databaseName}"; recreating it.`);
    await dropDatabase(databaseUrl);
    await createDatabaseIfMissing(databaseUrl);
  }
  await withClient(databaseUrl, createDevState);
  await migrateDatabase(databaseUrl);
}

async function inspectDatabase(client: pg.Client): Promise<'usable' | 'outdated' | 'foreign'> {
  const { rows } = await client.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const tableNames = rows.map(({ name }) => name);
  if (tableNames.length === 0) return 'usable';

  const isMigrated = tableNames.includes(MIGRATIONS_TABLE);
  const isOutdated = isMigrated && (await hasUnknownMigration(client));
  if (tableNames.includes(DEV_STATE_TABLE)) return isOutdated ? 'outdated' : 'usable';
  return !isMigrated || isOutdated || (await hasApplicationRows(client, tableNames)) ? 'foreign' : 'usable';
}

async function hasUnknownMigration(client: pg.Client): Promise<boolean> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const { rows } = await client.query<{ hash: string; created_at: string }>(
    `select hash, created_at from ${MIGRATIONS_TABLE}`,
  );
  return !rows.every((row) =>
    migrations.some(({ hash, folderMillis }) => hash === row.hash && folderMillis === Number(row.created_at)),
  );
}

async function hasApplicationRows(client: pg.Client, tableNames: string[]): Promise<boolean> {
  for (const tableName of tableNames.filter((name) => !BOOKKEEPING_TABLE.test(name))) {
    const { rowCount } = await client.query(`select from ${tableName} limit 1`);
    if (rowCount) return true;
  }
  return false;
}
