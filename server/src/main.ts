import { createApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { assertDatabaseReachable } from './db/client.ts';
import { createProductionContext } from './productionContext.ts';
import { serveUntilSignal } from './server.ts';

const REQUEST_QUERY_TIMEOUT_MS = 10_000;

await runCommand(async () => {
  const context = createProductionContext(REQUEST_QUERY_TIMEOUT_MS);
  await assertDatabaseReachable(context.config.DATABASE_URL);
  await serveUntilSignal(context, createApp(context));
});
