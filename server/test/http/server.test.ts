import { describe, expect, it } from 'vitest';
import { createDevConfig } from '../../dev/devConfig.ts';
import { loadConfig } from '../../src/config.ts';
import { assertDatabaseReachable } from '../../src/db/client.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('configuration', () => {
  it.each(['DATABASE_URL', 'PUBLIC_URL', 'JWT_SECRET', 'GOOGLE_CLIENT_IDS'])(
    'names %s when it is missing',
    (name) => {
      expect(() => loadConfig({})).toThrow(name);
    },
  );

  it('rejects an unknown source in DISABLED_SOURCES', () => {
    expect(() =>
      createDevConfig({ DATABASE_URL: 'postgres://localhost/fuaye', DISABLED_SOURCES: 'passo, paso' }),
    ).toThrow('DISABLED_SOURCES');
  });
});

describe('database', () => {
  it('reports a refused connection in one sentence without the password', async () => {
    const databaseUrl = new URL(server.context.config.DATABASE_URL);
    databaseUrl.pathname = 'fuaye_absent';
    await expect(assertDatabaseReachable(databaseUrl.href)).rejects.toThrow(
      `Cannot connect to PostgreSQL at ${databaseUrl.host} (database "fuaye_absent" does not exist); start it or correct DATABASE_URL.`,
    );
  });

  it('accepts concurrent migration runs', async () => {
    const results = await Promise.allSettled(
      [1, 2].map(() => migrateDatabase(server.context.config.DATABASE_URL)),
    );
    expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled']);
  });
});

describe('HTTP', () => {
  it('answers GET /health', async () => {
    expect((await server.visitor.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('answers an unknown path with a problem', async () => {
    const { body } = await server.visitor
      .get('/nowhere')
      .expect('Content-Type', /application\/problem\+json/);
    expect(body).toMatchObject({ status: 404, code: 'not_found', requestId: expect.any(String) });
  });
});
