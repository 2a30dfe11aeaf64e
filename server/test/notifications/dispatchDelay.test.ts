import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { events } from '../../src/db/schema/events.ts';
import { postMessage } from '../chat/support.ts';
import { startTestServer } from '../support/testServer.ts';
import { createRoom } from './fixtures.ts';

const server = await startTestServer();
const { database } = server;

describe('room dispatch delay', () => {
  it.each([
    [3, 500],
    [500, 2500],
  ])('with %i attendees is %i ms', async (attendeeCount, expectedDelayMs) => {
    const { ece, eventId } = await createRoom(server);
    await database.update(events).set({ capacity: 500, attendeeCount }).where(eq(events.id, eventId));
    await postMessage(ece, eventId, 'Hi');
    const { rows } = await database.execute(
      sql`select (extract(epoch from run_at - created_at) * 1000)::int as "delayMs" from graphile_worker.jobs`,
    );
    expect(rows).toEqual([{ delayMs: expectedDelayMs }]);
  });
});
