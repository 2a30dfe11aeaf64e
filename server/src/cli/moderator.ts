import { assertDatabaseReachable } from '../db/client.ts';
import { runModeratorCommand } from '../modules/moderation/moderatorCommand.ts';
import { createProductionContext } from '../productionContext.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { config, database } = createProductionContext();
  await assertDatabaseReachable(config.DATABASE_URL);
  console.log(await runModeratorCommand(database, process.argv.slice(2)));
  await database.$client.end();
});
