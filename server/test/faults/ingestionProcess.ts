// Ingests an in-memory catalogue into DATABASE_URL, for the tests that kill the process.
import { createLocalJWKSet } from 'jose';
import { createDevConfig } from '../../dev/devConfig.ts';
import { createContext } from '../../src/context.ts';
import { runIngestion } from '../../src/ingestion/runIngestion.ts';
import { createCatalogueSources } from './catalogueSources.ts';

const { DATABASE_URL, NOW = '' } = process.env;
const context = createContext({
  config: createDevConfig({ DATABASE_URL, LOG_LEVEL: 'silent' }),
  clock: { getNow: () => new Date(NOW) },
  googleKeySet: createLocalJWKSet({ keys: [] }),
  ticketSources: createCatalogueSources(),
});
await runIngestion(context);
await context.database.$client.end();
