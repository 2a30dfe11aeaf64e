import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createIngestionDriver, createListingOnDay } from './support.ts';

const server = await startTestServer();
const { ingestListings, ingestNextDay, selectEvents, selectOnlyEvent } = createIngestionDriver(server);

describe('productions', () => {
  const artistNames = ['Duru Er'];
  const IN_ANKARA = { name: 'Kale Salonu', cityId: 6, coordinates: null };
  const countProductions = async () =>
    new Set((await selectEvents()).map((event) => event.productionId)).size;

  it.each([
    ['the same venue', [createListingOnDay(0), createListingOnDay(1, { title: 'GECE VAPURU Konseri' })], 1],
    [
      'the same artist',
      [createListingOnDay(0, { artistNames }), createListingOnDay(1, { artistNames }, IN_ANKARA)],
      1,
    ],
    ['neither in common', [createListingOnDay(0), createListingOnDay(1, {}, IN_ANKARA)], 2],
    ['another category', [createListingOnDay(0), createListingOnDay(1, { category: 'theatre' })], 2],
  ])('counts the productions of one title with %s', async (_name, listings, expectedCount) => {
    await ingestListings(...listings);

    expect(await countProductions()).toBe(expectedCount);
  });

  it('gives a later date the stored production id', async () => {
    await ingestListings(createListingOnDay(1));
    const { productionId } = await selectOnlyEvent();

    await ingestNextDay(createListingOnDay(0), createListingOnDay(1));

    expect(await selectEvents()).toMatchObject([{ productionId }, { productionId }]);
  });

  it('merges two productions that a new date links', async () => {
    const listings = [createListingOnDay(0), createListingOnDay(1, { artistNames }, IN_ANKARA)];
    await ingestListings(...listings);

    await ingestNextDay(...listings, createListingOnDay(2, { artistNames }));

    expect(await countProductions()).toBe(1);
  });
});
