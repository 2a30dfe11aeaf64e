import type { Express } from 'express';
import { createContext, type AppContext } from '../src/context.ts';
import { createDevApp } from './devApp.ts';
import { prepareDevDatabase, withDevDatabaseLock } from './devDatabase.ts';
import type { DevOptions } from './devOptions.ts';
import { createFakeGoogleIssuer } from './fakeGoogleIssuer.ts';
import { seedAccounts } from './seed/accounts.ts';

export interface DevEnvironment {
  context: AppContext;
  app: Express;
}

/** Resolves when the database is seeded, so the app is complete from its first request. */
export async function createDevEnvironment(
  { config, clock }: DevOptions,
  log: (line: string) => void,
): Promise<DevEnvironment> {
  const googleIssuer = await createFakeGoogleIssuer(clock);
  const context = createContext({ config, clock, googleKeySet: googleIssuer.keySet, ticketSources: [] });
  await withDevDatabaseLock(config.DATABASE_URL, async () => {
    await prepareDevDatabase(config.DATABASE_URL, log);
    await seedAccounts(context);
  });
  return { context, app: createDevApp(context, googleIssuer) };
}
