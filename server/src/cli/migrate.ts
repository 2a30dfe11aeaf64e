import { assertDatabaseReachable } from '../db/client.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { loadConfig } from '../config.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const { DATABASE_URL } = loadConfig(process.env);
  await assertDatabaseReachable(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  console.log('Database schema is current.');
});
