import { describe, expect, it } from 'vitest';
import { seedAccounts } from '../../dev/seed/accounts.ts';
import { seedMeetups } from '../../dev/seed/meetups/seedMeetups.ts';
import { events } from '../../src/db/schema/events.ts';
import { createListedEvent } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('seedMeetups', () => {
  it('adds only the missing meetup on a second run', { timeout: 120_000 }, async () => {
    await seedAccounts(server.context);
    await seedMeetups(server.context);
    expect(await server.database.$count(events)).toBe(24);

    const listedEvent = await createListedEvent(server);
    await seedMeetups(server.context);
    expect(await server.database.$count(events)).toBe(26);
    expect((await server.visitor.get(`/events/${listedEvent.id}/meetups`)).body.items).toHaveLength(1);
  });
});
