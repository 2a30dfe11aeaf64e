import type { JWTVerifyGetKey } from 'jose';
import { pino, type Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, type Database } from './db/client.ts';
import type { TicketSource } from './ingestion/ticketSource.ts';

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** The dependencies that differ between the production entry, the dev entry and tests. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  googleKeySet: JWTVerifyGetKey;
  ticketSources: TicketSource[];
}

export interface AppContext extends Dependencies {
  database: Database;
  logger: Logger;
}

export function createContext(dependencies: Dependencies, queryTimeoutMs?: number): AppContext {
  const logger = pino({ level: dependencies.config.LOG_LEVEL });
  return { ...dependencies, logger, database: createDatabase(dependencies.config, logger, queryTimeoutMs) };
}
