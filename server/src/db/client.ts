import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { isConnectionError } from './errors.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

type DrizzleTransaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
export type Transaction = DrizzleTransaction & { $client: pg.PoolClient };
export interface Database extends Omit<NodePgDatabase, 'transaction'> {
  $client: pg.Pool;
  transaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}
/** Accepted by queries that run either alone or inside the caller's transaction. */
export type Executor = Database | Transaction;

/** Without `queryTimeoutMs`, a query waits for an unresponsive database until TCP gives up. */
export function createDatabase(
  config: Config,
  logger: Logger,
  queryTimeoutMs?: number,
  poolOptions?: pg.PoolConfig,
): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    // The visibility subqueries inflate cost estimates past jit_above_cost, and compiling takes longer than the query.
    options: '-c jit=off',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // Releases the row locks of a process that can no longer reach the database.
    idle_in_transaction_session_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...poolOptions,
  });
  // Without these listeners a dropped connection is an uncaught exception. The pool replaces it.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), { transaction: createTransactionRunner(pool) });
}

/**
 * Drizzle's own pooled transaction never releases a connection that drops at BEGIN, and returns one that
 * timed out to the pool with its transaction open. This runs the transaction on a client that it manages.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const clientDatabases = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (operation) => {
    const client = await pool.connect();
    if (!clientDatabases.has(client)) clientDatabases.set(client, drizzle(client, DRIZZLE_OPTIONS));
    try {
      const result = await clientDatabases
        .get(client)!
        .transaction((transaction) => operation(Object.assign(transaction, { $client: client })));
      client.release();
      return result;
    } catch (error) {
      client.release(isConnectionError(error));
      throw error;
    }
  };
}

/** Runs `operation` on a dedicated connection and closes it afterwards. */
export async function withClient<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  try {
    await withClient(databaseUrl, (client) => client.query('select 1'));
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}); start it or correct DATABASE_URL.`,
      { cause: error },
    );
  }
}
