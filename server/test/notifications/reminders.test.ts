import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/db/schema/users.ts';
import type { Reminder } from '../../src/modules/notifications/schemas.ts';
import type { TestMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createRoom } from './fixtures.ts';

const server = await startTestServer();

async function fetchReminders(member: TestMember): Promise<Reminder[]> {
  return (await member.api.get('/reminders').expect(200)).body.items;
}

describe('GET /reminders', () => {
  it('lists reminders 24 hours and 2 hours before a joined meetup', async () => {
    const { ece } = await createRoom(server);
    expect(await fetchReminders(ece)).toMatchObject([
      { title: 'Sunday walk', body: 'Tomorrow at 21:00 · Maçka Parkı', firesAt: '2027-01-14T18:00:00.000Z' },
      {
        title: 'Sunday walk',
        body: 'In 2 hours, at 21:00 · Maçka Parkı',
        firesAt: '2027-01-15T16:00:00.000Z',
      },
    ]);
  });

  it('omits a reminder whose time has passed', async () => {
    const { ece } = await createRoom(server, { startsAt: new Date('2027-01-10T15:00:00Z') });
    expect(await fetchReminders(ece)).toMatchObject([{ firesAt: '2027-01-10T13:00:00.000Z' }]);
  });

  type Room = Awaited<ReturnType<typeof createRoom>>;
  it.each<[string, (room: Room) => PromiseLike<unknown>]>([
    ['leaving', ({ ece, eventId }) => ece.api.post(`/events/${eventId}/leave`)],
    ['cancellation', ({ host, eventId }) => host.api.post(`/events/${eventId}/cancel`)],
    [
      "the host's suspension",
      ({ host }) => server.database.update(users).set({ status: 'suspended' }).where(eq(users.id, host.id)),
    ],
  ])('is empty after %s', async (_, intervene) => {
    const room = await createRoom(server);
    await intervene(room);
    expect(await fetchReminders(room.ece)).toEqual([]);
  });
});
