import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { CITIES } from '../modules/places/cities.ts';
import { withClient } from './client.ts';
import { cities } from './schema/cities.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Safe to run from several processes at once: an advisory lock serialises them. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withClient(databaseUrl, async (client) => {
    await client.query(`select pg_advisory_lock(hashtext('fuaye:migrate'))`);
    const database = drizzle(client, { casing: 'snake_case' });
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await database
      .insert(cities)
      .values(CITIES.map(({ id, name }) => ({ id, name })))
      .onConflictDoNothing();
    await runMigrations({ connectionString: databaseUrl });
  });
}
