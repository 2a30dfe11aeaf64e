import { describe, expect, it } from 'vitest';
import { priceHistory } from '../../src/db/schema/offers.ts';
import { addMilliseconds, DAY_MS } from '../../src/time/istanbulTime.ts';
import { createListedEvent } from '../support/factories.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';

const server = await startTestServer();

/** `pricesByAge` maps an age in days to the lowest price recorded then. */
async function fetchHistory(pricesByAge: Record<number, number | null>, isHidden = false) {
  const { id } = await createListedEvent(server, { isHidden });
  await server.database.insert(priceHistory).values(
    Object.entries(pricesByAge).map(([dayCount, minPriceKurus]) => ({
      eventId: id,
      minPriceKurus,
      recordedAt: addMilliseconds(TEST_NOW, -Number(dayCount) * DAY_MS),
    })),
  );
  return (await server.visitor.get(`/events/${id}/price-history`).expect(200)).body;
}

describe('GET /events/:id/price-history', () => {
  it('starts with the price that was in force 30 days ago', async () => {
    expect((await fetchHistory({ 60: 700, 45: 500, 2: 400 })).points).toEqual([
      { recordedAt: '2026-12-11T09:00:00.000Z', minPriceKurus: 500 },
      { recordedAt: '2027-01-08T09:00:00.000Z', minPriceKurus: 400 },
    ]);
  });

  it.each([
    ['the whole history when the price was never lower', { 14: 480, 9: 500, 2: 400 }, 14],
    ['the days since a lower price ended', { 14: 300, 9: 500, 2: 400 }, 9],
    ['null after a rise', { 14: 300, 2: 400 }, null],
    ['null for a constant price', { 14: 400 }, null],
    ['null while nothing is on sale', { 14: 400, 2: null }, null],
  ])('reports as lowestInDays %s', async (_description, pricesByAge, expectedDayCount) => {
    expect((await fetchHistory(pricesByAge)).lowestInDays).toBe(expectedDayCount);
  });

  it('has no points for a hidden event', async () => {
    expect((await fetchHistory({ 2: 400 }, true)).points).toEqual([]);
  });
});
