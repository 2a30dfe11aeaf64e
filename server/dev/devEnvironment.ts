import type { Express } from 'express';
import { createContext, type AppContext } from '../src/context.ts';
import { runIngestion, type SiteRunSummary } from '../src/ingestion/runIngestion.ts';
import { SITE_NAMES } from '../src/vocabulary.ts';
import { createDevApp } from './devApp.ts';
import { prepareDevDatabase, withDevDatabaseLock } from './devDatabase.ts';
import type { DevOptions } from './devOptions.ts';
import { createFakeGoogleIssuer } from './fakeGoogleIssuer.ts';
import { seedAccounts } from './seed/accounts.ts';
import { seedMeetups } from './seed/meetups/seedMeetups.ts';
import { seedPriceHistory } from './seed/priceHistory.ts';
import { seedReports } from './seed/reports.ts';
import { startFakeSites } from './sites/fakeSites.ts';

interface DevEnvironment {
  context: AppContext;
  app: Express;
}

/** Resolves when the database is seeded, so the app is complete from its first request. */
export async function createDevEnvironment(
  options: DevOptions,
  log: (line: string) => void,
): Promise<DevEnvironment> {
  const { config, clock, capturesDirectory } = options;
  const googleIssuer = await createFakeGoogleIssuer(clock);
  const fakeSites = await startFakeSites(options);
  const { ticketSources } = fakeSites;
  const context = createContext({ config, clock, googleKeySet: googleIssuer.keySet, ticketSources });

  await withDevDatabaseLock(config.DATABASE_URL, async () => {
    await prepareDevDatabase(config.DATABASE_URL, log);
    await seedAccounts(context);
    log(
      capturesDirectory
        ? `Ingesting from ${capturesDirectory}; a request that its manifest lacks counts as failed`
        : 'Ingesting from the fake ticket sites',
    );
    for (const summary of await runIngestion(context)) log(formatSummary(summary));
    if (!capturesDirectory) await seedPriceHistory(context);
    await seedMeetups(context);
    await seedReports(context);
  });
  return { context, app: createDevApp(context, googleIssuer, fakeSites) };
}

function formatSummary(summary: SiteRunSummary): string {
  const details = [
    `${String(summary.listingCount).padStart(4)} listings`,
    summary.malformedItemCount > 0 && `${summary.malformedItemCount} malformed`,
    summary.failedRequestCount > 0 && `${summary.failedRequestCount} failed requests`,
    summary.state !== 'succeeded' && summary.state,
  ];
  return `  ${SITE_NAMES[summary.siteId].padEnd(10)} ${details.filter(Boolean).join(', ')}`;
}
