import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.ts';
import { withClient, type Database, type Transaction } from '../db/client.ts';

const RUN_LOCK_KEY = `hashtext('ingestion_run')`;
const CATALOGUE_LOCK_KEY = sql`hashtext('ingestion_catalogue')`;

export async function isRunActive(database: Database): Promise<boolean> {
  const { rows } = await database.execute(
    sql.raw(`select where not pg_try_advisory_xact_lock(${RUN_LOCK_KEY})`),
  );
  return rows.length > 0;
}

/** Waits until no other run is active. PostgreSQL releases the lock when the process or its connection dies. */
export function withRunLock<Result>(
  { config, logger }: AppContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  return withClient(config.DATABASE_URL, async (client) => {
    client.on('error', (error) => logger.warn({ reason: error.message }, 'ingestion lock connection lost'));
    await client.query(`select pg_advisory_lock(${RUN_LOCK_KEY})`);
    return operation();
  });
}

/** Runs `operation` in a transaction that excludes every other writer of listed events and offers. */
export function withCatalogueLock(
  { database, clock }: AppContext,
  operation: (transaction: Transaction, now: Date) => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(${CATALOGUE_LOCK_KEY})`);
    await operation(transaction, clock.getNow());
  });
}

/** Sites write their listings side by side, but never while the catalogue is derived from them. */
export function withSharedCatalogueLock<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock_shared(${CATALOGUE_LOCK_KEY})`);
    return operation(transaction);
  });
}
