import { createRemoteJWKSet } from 'jose';
import { loadConfig } from './config.ts';
import { createContext, systemClock, type AppContext } from './context.ts';
import { createTicketSources } from './ingestion/sources/createTicketSources.ts';

const GOOGLE_KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

export function createProductionContext(queryTimeoutMs?: number): AppContext {
  const config = loadConfig(process.env);
  return createContext(
    {
      config,
      clock: systemClock,
      googleKeySet: createRemoteJWKSet(GOOGLE_KEY_SET_URL),
      ticketSources: createTicketSources({
        disabledSiteIds: config.DISABLED_SOURCES,
        userAgent: `FuayeBot/1.0 (+${config.PUBLIC_URL}; ${config.OPERATOR_EMAIL})`,
      }),
    },
    queryTimeoutMs,
  );
}
