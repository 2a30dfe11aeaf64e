import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Config } from '../src/config.ts';
import { systemClock, type Clock } from '../src/context.ts';
import { getDatabaseName, LOCAL_DATABASE_URL, replaceDatabaseName } from './databaseAdmin.ts';
import { createDevConfig } from './devConfig.ts';

export interface DevOptions {
  config: Config;
  clock: Clock;
  /** When set, the fake sites replay this directory's manifest.json instead of the generated catalogue. */
  capturesDirectory?: string;
}

export function parseDevOptions(args: string[], environment: NodeJS.ProcessEnv): DevOptions {
  const { values } = parseArgs({
    args,
    options: { 'captures-directory': { type: 'string' }, now: { type: 'string' } },
  });
  const capturesDirectory = values['captures-directory'];
  const port = environment.PORT ?? '4000';
  const config = createDevConfig({
    DATABASE_URL: environment.DATABASE_URL ?? LOCAL_DATABASE_URL,
    PORT: port,
    PUBLIC_URL: environment.PUBLIC_URL ?? `http://${findLanAddress() ?? 'localhost'}:${port}`,
    READS_PER_MINUTE: environment.READS_PER_MINUTE,
    WRITES_PER_MINUTE: environment.WRITES_PER_MINUTE,
    DISABLED_SOURCES: environment.DISABLED_SOURCES,
    LOG_LEVEL: environment.LOG_LEVEL ?? 'error',
  });
  const databaseUrl = capturesDirectory
    ? replaceDatabaseName(config.DATABASE_URL, `${getDatabaseName(config.DATABASE_URL)}_captures`)
    : config.DATABASE_URL;
  return {
    config: { ...config, DATABASE_URL: databaseUrl },
    clock: values.now === undefined ? systemClock : startClockAt(values.now),
    capturesDirectory,
  };
}

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function startClockAt(timestamp: string): Clock {
  if (!z.iso.datetime({ offset: true }).safeParse(timestamp).success)
    throw new Error(`--now (${timestamp}) must be an ISO 8601 timestamp, such as 2026-09-25T09:00:00Z`);
  const offsetMs = Date.parse(timestamp) - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMs) };
}
