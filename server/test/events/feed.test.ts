import { describe, expect, it } from 'vitest';
import { createBlock, createListedEvent, createMeetup, createMember } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function fetchIds(queryString = '') {
  const response = await server.visitor.get(`/events?${queryString}`).expect(200);
  return response.body.items.map((item: { id: string }) => item.id);
}

describe('GET /events', () => {
  it('pages through events with equal start times once each', async () => {
    const created = await Promise.all([1, 2, 3].map(() => createListedEvent(server)));
    const firstPage = await server.visitor.get('/events?limit=2');
    const secondPage = await server.visitor.get(`/events?limit=2&cursor=${firstPage.body.nextCursor}`);

    expect([...firstPage.body.items, ...secondPage.body.items].map((item) => item.id)).toEqual(
      created.map((event) => event.id).sort(),
    );
    expect(secondPage.body.nextCursor).toBeNull();
  });

  it('filters by several categories', async () => {
    await createListedEvent(server, { category: 'concert' });
    const play = await createListedEvent(server, { category: 'theatre' });
    expect(await fetchIds('category=theatre&category=standup')).toEqual([play.id]);
  });

  it('merges several categories in start order', async () => {
    const created = [];
    for (const [index, category] of (['theatre', 'concert', 'theatre'] as const).entries())
      created.push(await createListedEvent(server, { category, startsAt: new Date(`2027-01-2${index}`) }));
    expect(await fetchIds('category=concert&category=theatre')).toEqual(created.map((event) => event.id));
  });

  it('lists an event once when its category is repeated', async () => {
    const play = await createListedEvent(server, { category: 'theatre' });
    expect(await fetchIds('category=theatre&category=theatre')).toEqual([play.id]);
  });

  it.each(['İzmir', 'IZMIR', ' izmir ', 'Измир'])('filters by the city name %s', async (name) => {
    await createListedEvent(server, { cityId: 34 });
    const event = await createListedEvent(server, { cityId: 35 });
    expect(await fetchIds(`city=${encodeURIComponent(name)}`)).toEqual([event.id]);
  });

  it('reads date filters as Istanbul days', async () => {
    const beforeMidnight = await createListedEvent(server, { startsAt: new Date('2027-01-15T20:59:00Z') });
    await createListedEvent(server, { startsAt: new Date('2027-01-15T21:00:00Z') });
    expect(await fetchIds('dateFrom=2027-01-15&dateTo=2027-01-15')).toEqual([beforeMidnight.id]);
  });

  it('matches a festival that is running within the date range', async () => {
    const festival = await createListedEvent(server, {
      startsAt: new Date('2027-01-14T12:00:00Z'),
      endsAt: new Date('2027-01-17T20:00:00Z'),
    });
    expect(await fetchIds('dateFrom=2027-01-16&dateTo=2027-01-16')).toEqual([festival.id]);
  });

  it('lists a festival that starts within the date range once', async () => {
    const festival = await createListedEvent(server, {
      startsAt: new Date('2027-01-16T12:00:00Z'),
      endsAt: new Date('2027-01-18T20:00:00Z'),
    });
    expect(await fetchIds('dateFrom=2027-01-16')).toEqual([festival.id]);
  });

  it('counts a meetup as 0 in the price filter', async () => {
    await createListedEvent(server, { minPriceKurus: 30_001 });
    await createListedEvent(server, { minPriceKurus: null });
    const meetup = await createMeetup(server, await createMember(server));
    expect(await fetchIds('priceMinKurus=0&priceMaxKurus=30000')).toEqual([meetup.id]);
  });

  it('omits an event without an end time from 4 hours after its start', async () => {
    await createListedEvent(server, { startsAt: new Date('2027-01-10T05:00:00Z') });
    const running = await createListedEvent(server, { startsAt: new Date('2027-01-10T05:01:00Z') });
    expect(await fetchIds()).toEqual([running.id]);
  });

  it.each([{ offerCount: 0 }, { isHidden: true }, { status: 'cancelled' as const }])(
    'omits an event with %o',
    async (values) => {
      await createListedEvent(server, values);
      expect(await fetchIds()).toEqual([]);
    },
  );

  it('omits the meetups of a host who blocked the viewer', async () => {
    const [host, viewer] = [await createMember(server), await createMember(server)];
    await createMeetup(server, host);
    await createBlock(server, host, viewer);
    expect((await viewer.api.get('/events')).body.items).toEqual([]);
  });

  it.each([
    'colour=red',
    'city=Atlantis',
    'limit=101',
    'cursor=abc',
    'dateFrom=2027-02-30',
    'priceMinKurus=5&priceMaxKurus=4',
  ])('rejects %s', async (queryString) => {
    const response = await server.visitor
      .get(`/events?${queryString}`)
      .expect(400)
      .expect('Content-Type', /problem\+json/);
    expect(response.body.code).toBe('invalid_input');
  });
});
