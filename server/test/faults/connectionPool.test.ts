import { sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/db/client.ts';
import { isConnectionError } from '../../src/db/errors.ts';
import { startTestServer } from '../support/testServer.ts';
import { startDatabaseProxy } from './databaseProxy.ts';

const { context } = await startTestServer();
const proxy = await startDatabaseProxy(context.config.DATABASE_URL);
afterAll(() => proxy.stop());

async function connectThroughProxy(queryTimeoutMs?: number) {
  const config = { ...context.config, DATABASE_URL: proxy.databaseUrl };
  const database = createDatabase(config, context.logger, queryTimeoutMs);
  onTestFinished(() => proxy.restoreForwarding());
  await database.execute(sql`select`);
  return database;
}

it('releases a connection that drops at BEGIN', async () => {
  const database = await connectThroughProxy();

  proxy.dropConnections();
  await expect(database.transaction(() => Promise.resolve())).rejects.toSatisfy(isConnectionError);

  expect(database.$client.totalCount).toBe(0);
});

it('discards a connection whose transaction timed out, instead of reusing it', async () => {
  const database = await connectThroughProxy(1500);

  const result = database.transaction(async (transaction) => {
    proxy.startPacketLoss();
    await transaction.execute(sql`select`);
  });

  await expect(result).rejects.toSatisfy(isConnectionError);
  expect(database.$client.totalCount).toBe(0);
});
