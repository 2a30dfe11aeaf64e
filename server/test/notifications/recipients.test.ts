import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { attendances } from '../../src/db/schema/attendances.ts';
import { favourites } from '../../src/db/schema/interests.ts';
import { notifications } from '../../src/db/schema/notifications.ts';
import {
  notifyArtistEvents,
  notifyEventChanged,
  notifyJoin,
  notifyMessage,
  notifyPriceAlerts,
} from '../../src/modules/notifications/notify.ts';
import { createBlock, createListedEvent } from '../support/factories.ts';
import { startTestServer, TEST_NOW as now } from '../support/testServer.ts';
import { createFollowedArtist, createRoom, createMemberWithFavourite } from './fixtures.ts';

const server = await startTestServer();
const { database } = server;

async function listRecipientIds() {
  const rows = await database.select().from(notifications);
  return rows.map((row) => row.userId).sort();
}

const sortIds = (...members: { id: string }[]) => members.map(({ id }) => id).sort();

describe('notifyMessage and notifyJoin', () => {
  it('writes one row for each attendee but the sender, however many messages follow', async () => {
    const { host, ece, selin, eventId } = await createRoom(server);
    for (const sequence of [1, 2, 3])
      await notifyMessage(database, { eventId, senderId: ece.id, sequence, now });
    expect(await listRecipientIds()).toEqual(sortIds(host, selin));
  });

  it('skips an attendee who left', async () => {
    const { host, ece, selin, eventId } = await createRoom(server);
    await database.update(attendances).set({ state: 'left' }).where(eq(attendances.userId, selin.id));
    await notifyMessage(database, { eventId, senderId: ece.id, sequence: 1, now });
    expect(await listRecipientIds()).toEqual([host.id]);
  });

  it('skips an attendee whom the joiner blocked', async () => {
    const { host, ece, selin, eventId } = await createRoom(server);
    await createBlock(server, ece, selin);
    await notifyJoin(database, { eventId, joinerId: ece.id, sequence: 1, now });
    expect(await listRecipientIds()).toEqual([host.id]);
  });

  it('writes nothing when the causing transaction rolls back', async () => {
    const { ece, eventId } = await createRoom(server);
    const sending = database.transaction(async (transaction) => {
      await notifyMessage(transaction, { eventId, senderId: ece.id, sequence: 1, now });
      transaction.rollback();
    });
    await expect(sending).rejects.toThrow('Rollback');
    expect(await listRecipientIds()).toEqual([]);
  });
});

describe('notifyEventChanged', () => {
  it('gives each attendee but the actor one row for an edit of time and place', async () => {
    const { host, ece, selin, eventId } = await createRoom(server);
    await notifyEventChanged(database, { eventId, changes: ['time', 'place'], actorId: host.id, now });
    expect(await listRecipientIds()).toEqual(sortIds(ece, selin));
  });

  it('notifies nobody without changes', async () => {
    const { host, eventId } = await createRoom(server);
    await notifyEventChanged(database, { eventId, changes: [], actorId: host.id, now });
    expect(await listRecipientIds()).toEqual([]);
  });

  it('notifies only the explicit recipients', async () => {
    const { host, ece, eventId } = await createRoom(server);
    const recipientIds = [ece.id];
    await notifyEventChanged(database, {
      eventId,
      changes: ['removed'],
      actorId: host.id,
      recipientIds,
      now,
    });
    expect(await listRecipientIds()).toEqual([ece.id]);
  });

  it('notifies savers of a listed event and attendees of its meetups once each', async () => {
    const { id: eventId } = await createListedEvent(server);
    const { host, ece, selin } = await createRoom(server, { listedEventId: eventId });
    const saver = await createMemberWithFavourite(server, eventId);
    await database.insert(favourites).values({ userId: ece.id, eventId, createdAt: now });
    await notifyEventChanged(database, { eventId, changes: ['cancelled'], actorId: null, now });
    expect(await listRecipientIds()).toEqual(sortIds(host, ece, selin, saver));
  });
});

describe('notifyArtistEvents', () => {
  it('keeps a tour in one row when its dates arrive in two calls', async () => {
    const { follower, eventIds } = await createFollowedArtist(server, 12);
    await notifyArtistEvents(database, { eventIds: eventIds.slice(0, 5), now });
    await notifyArtistEvents(database, { eventIds: eventIds.slice(5), now });
    const rows = await database.select().from(notifications);
    expect(rows.map((row) => [row.userId, row.tourEventIds?.length])).toEqual([[follower.id, 12]]);
  });

  it('writes one row for a date with two followed artists', async () => {
    const { follower, eventIds } = await createFollowedArtist(server, 1, ['Lodos Quartet', 'Poyraz']);
    await notifyArtistEvents(database, { eventIds, now });
    expect(await listRecipientIds()).toEqual([follower.id]);
  });
});

describe('notifyPriceAlerts', () => {
  it('alerts once per event per Istanbul day', async () => {
    const { id: eventId } = await createListedEvent(server);
    await createMemberWithFavourite(server, eventId);
    const priceByInstant = { '2027-01-10T09:00Z': 400, '2027-01-10T20:59Z': 300, '2027-01-10T21:00Z': 200 };
    for (const [instant, priceKurus] of Object.entries(priceByInstant)) {
      const alerts = [{ eventId, previousPriceKurus: 500, priceKurus }];
      await notifyPriceAlerts(database, { alerts, now: new Date(instant) });
    }
    const rows = await database.select().from(notifications).orderBy(notifications.createdAt);
    expect(rows.map((row) => row.priceKurus)).toEqual([400, 200]);
  });

  it('skips a favourite whose alert is off', async () => {
    const { id: eventId } = await createListedEvent(server);
    await createMemberWithFavourite(server, eventId, { hasPriceAlert: false });
    await notifyPriceAlerts(database, {
      alerts: [{ eventId, previousPriceKurus: null, priceKurus: 400 }],
      now,
    });
    expect(await listRecipientIds()).toEqual([]);
  });
});
