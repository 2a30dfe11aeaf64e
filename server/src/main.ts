import { createApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { assertDatabaseReachable } from './db/client.ts';
import { createProductionContext } from './productionContext.ts';
import { serveUntilSignal } from './server.ts';

await runCommand(async () => {
  const context = createProductionContext();
  await assertDatabaseReachable(context.config.DATABASE_URL);
  await serveUntilSignal(context, createApp(context));
});
