import { loadConfig, type Config } from '../src/config.ts';
import { FAKE_GOOGLE_CLIENT_ID } from './fakeGoogleIssuer.ts';

/** A valid configuration that needs no key. `overrides` must include DATABASE_URL. */
export function createDevConfig(overrides: Partial<Record<keyof Config, string>>): Config {
  return loadConfig({
    PUBLIC_URL: 'http://localhost:4000',
    JWT_SECRET: 'development-only-secret-0123456789abcdef',
    GOOGLE_CLIENT_IDS: FAKE_GOOGLE_CLIENT_ID,
    OPERATOR_NAME: 'Fuaye',
    OPERATOR_EMAIL: 'destek@fuaye.example',
    ...overrides,
  });
}
