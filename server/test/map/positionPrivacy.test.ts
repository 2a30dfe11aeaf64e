import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function captureNearbyRequestLog(expectedStatus: number): Promise<string> {
  const lines: string[] = [];
  const logger = pino({ level: 'debug' }, { write: (line) => lines.push(line) });
  await supertest(createApp({ ...server.context, logger }))
    .get('/events/nearby?lat=40.98765&lng=29.03456')
    .expect(expectedStatus);
  return lines.join('');
}

describe("the user's position", () => {
  it('is absent from the request log', async () => {
    const log = await captureNearbyRequestLog(200);
    expect(log).toContain('/events/nearby');
    expect(log).not.toMatch(/40\.98765|29\.03456/);
  });

  it('is absent from the log of a failed query', async () => {
    await server.database.execute(sql`alter table events rename to renamed_events`);
    const log = await captureNearbyRequestLog(500);
    await server.database.execute(sql`alter table renamed_events rename to events`);
    expect(log).toContain('request failed');
    expect(log).not.toMatch(/40\.98765|29\.03456/);
  });
});
