import { sql } from 'drizzle-orm';
import type { AppContext } from '../context.ts';
import { withClient, type Transaction } from '../db/client.ts';

/** Waits until no other run is active. PostgreSQL releases the lock when the process or its connection dies. */
export function withRunLock<Result>(
  { config, logger }: AppContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  return withClient(config.DATABASE_URL, async (client) => {
    client.on('error', (error) => logger.warn({ reason: error.message }, 'ingestion lock connection lost'));
    await client.query(`select pg_advisory_lock(hashtext('ingestion_run'))`);
    return operation();
  });
}

/** Runs `operation` in a transaction that excludes every other writer of listed events and offers. */
export function withCatalogueLock(
  { database, clock }: AppContext,
  operation: (transaction: Transaction, now: Date) => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('ingestion_catalogue'))`);
    await operation(transaction, clock.getNow());
  });
}
