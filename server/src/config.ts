import { z } from 'zod';
import { SITE_IDS } from './vocabulary.ts';

const commaSeparatedList = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);
const positiveInteger = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  /** Origin at which phones reach this server; the base of image and share URLs. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  JWT_SECRET: z.string().min(32),
  GOOGLE_CLIENT_IDS: commaSeparatedList.pipe(z.array(z.string()).min(1)),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_EMAIL: z.email(),
  DISABLED_SOURCES: commaSeparatedList.pipe(z.array(z.enum(SITE_IDS))).default([]),
  /** Number of reverse proxies whose X-Forwarded-For entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  READS_PER_MINUTE: positiveInteger.default(1200),
  WRITES_PER_MINUTE: positiveInteger.default(240),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
