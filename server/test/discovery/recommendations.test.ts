import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { events } from '../../src/db/schema/events.ts';
import {
  createArtist,
  createBlock,
  createListedEvent,
  createMeetup,
  createMember,
} from '../support/factories.ts';
import { fetchIds, getIds } from '../support/lists.ts';
import { startTestServer } from '../support/testServer.ts';
import { getStartAfterDays } from './support.ts';

const server = await startTestServer();

function createEventAfterDays(dayCount: number, values: Parameters<typeof createListedEvent>[1] = {}) {
  return createListedEvent(server, { startsAt: getStartAfterDays(dayCount), ...values });
}

describe('GET /recommendations', () => {
  it('adds 3 for an artist, 2 for an interest and 1 for the home city, less 0.1 per day', async () => {
    const member = await createMember(server, { interests: ['theatre'], homeCityId: 6 });
    const followedEvent = await createEventAfterDays(5, { category: 'theatre', cityId: 6 });
    await createEventAfterDays(2, { category: 'theatre' });
    await createEventAfterDays(3, { cityId: 6 });
    await createEventAfterDays(1);
    for (const name of ['Lodos', 'Poyraz'])
      await member.api.put(`/follows/${(await createArtist(server, name, [followedEvent])).id}`);

    expect((await member.api.get('/recommendations')).body.items).toMatchObject([
      { score: 5.5, reason: 'artist' },
      { score: 1.8, reason: 'interest' },
      { score: 0.7, reason: 'city' },
      { score: -0.1, reason: 'soon' },
    ]);
  });

  it("scores a visitor's interests and home city", async () => {
    await createEventAfterDays(10, { category: 'standup', cityId: 35 });
    const response = await server.visitor.get(
      '/recommendations?interest=standup&interest=walk&homeCity=IZMIR',
    );
    expect(response.body.items).toMatchObject([{ score: 2, reason: 'interest' }]);
  });

  it('returns the best performance of a production, not its first', async () => {
    const productionId = randomUUID();
    await createEventAfterDays(1, { productionId });
    const homeEvent = await createEventAfterDays(8, { productionId, cityId: 6 });
    expect(await fetchIds(server.visitor.get('/recommendations?homeCity=Ankara'))).toEqual([homeEvent.id]);
  });

  it('looks past a production whose dates fill a batch', async () => {
    const productionId = randomUUID();
    await Promise.all(Array.from({ length: 45 }, () => createEventAfterDays(1, { productionId })));
    const laterEvent = await createEventAfterDays(60);
    expect(await fetchIds(server.visitor.get('/recommendations'))).toEqual([
      expect.any(String),
      laterEvent.id,
    ]);
  });

  it('leaves out started, cancelled, hidden and unlisted events, and meetups of a blocked host', async () => {
    const [member, host] = [await createMember(server), await createMember(server)];
    await createBlock(server, member, host);
    await createMeetup(server, host);
    await createEventAfterDays(-0.05);
    await createEventAfterDays(1, { status: 'cancelled' });
    await createEventAfterDays(1, { isHidden: true });
    await createEventAfterDays(1, { offerCount: 0 });
    expect(await fetchIds(member.api.get('/recommendations'))).toEqual([]);
  });

  it('equals scoring every event, on random catalogues', async () => {
    const member = await createMember(server, { interests: ['theatre'], homeCityId: 6 });
    const isRare = fc.nat(4).map((value) => value === 0);
    const catalogues = fc.array(
      fc.record({
        dayCount: fc.integer({ min: 1, max: 70 }),
        productionIndex: fc.nat(24),
        isFollowed: isRare,
        isInterest: isRare,
        isHome: isRare,
      }),
      { minLength: 90, maxLength: 120 },
    );
    const productionIds = Array.from({ length: 25 }, () => randomUUID());

    for (const catalogue of fc.sample(catalogues, { numRuns: 6, seed: 1 })) {
      await server.database.delete(events);
      const scored = await Promise.all(
        catalogue.map(async ({ dayCount, productionIndex, isFollowed, isInterest, isHome }) => ({
          ...(await createEventAfterDays(dayCount, {
            productionId: productionIds[productionIndex],
            category: isInterest ? 'theatre' : 'concert',
            cityId: isHome ? 6 : 34,
          })),
          isFollowed,
          dayCount,
          tenths: 30 * Number(isFollowed) + 20 * Number(isInterest) + 10 * Number(isHome) - dayCount,
        })),
      );
      const followedEvents = scored.filter((event) => event.isFollowed);
      await member.api.put(`/follows/${(await createArtist(server, randomUUID(), followedEvents)).id}`);
      const expected = scored
        .sort((a, b) => b.tenths - a.tenths || a.dayCount - b.dayCount || (a.id < b.id ? -1 : 1))
        .filter((event) => scored.find((other) => other.productionId === event.productionId) === event);

      expect(await fetchIds(member.api.get('/recommendations'))).toEqual(getIds(expected.slice(0, 10)));
    }
  });
});
