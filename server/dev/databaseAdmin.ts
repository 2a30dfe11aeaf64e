import pg from 'pg';
import { assertDatabaseReachable, withClient } from '../src/db/client.ts';

export const LOCAL_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://fuaye:fuaye@localhost:5432/fuaye_dev';

/** The address of the database `databaseName` on the server that `databaseUrl` points to. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template1',
): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const databaseName = getDatabaseName(databaseUrl);
  await assertDatabaseReachable(maintenanceUrl);
  await withClient(maintenanceUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0)
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
      );
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await withClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    // `with (force)` fails for an ordinary role while an autovacuum worker is connected.
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    );
    await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)}`);
  });
}
