import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { listings } from '../../src/db/schema/ingestion.ts';
import { partitionDays } from '../../src/ingestion/storage/partitionDays.ts';
import { startTestServer } from '../support/testServer.ts';
import { createIngestionDriver, createListing, getStartAfter } from './support.ts';

const server = await startTestServer();
const { ingestListings } = createIngestionDriver(server);

const DAY_MINUTES = 24 * 60;
const WEEK_LATER = getStartAfter(7 * DAY_MINUTES);

describe('matching partitions', () => {
  const selectPartitionCount = async () => (await partitionDays(server.database, 34, 1)).length;

  it('separates days that nothing links', async () => {
    await ingestListings(createListing('biletix'), createListing('passo', { startsAt: WEEK_LATER }));

    expect(await selectPartitionCount()).toBe(2);
  });

  it('keeps two days together when a match window spans them', async () => {
    await ingestListings(
      createListing('biletix', { title: 'Son Perde', startsAt: new Date('2027-01-29T23:50:00Z') }),
      createListing('passo', { startsAt: new Date('2027-01-30T00:10:00Z') }),
    );

    expect(await selectPartitionCount()).toBe(1);
  });

  it('keeps two days together when one event has listings on both', async () => {
    await ingestListings(createListing('biletix'), createListing('passo'));
    await server.database.update(listings).set({ startsAt: WEEK_LATER }).where(eq(listings.siteId, 'passo'));

    expect(await selectPartitionCount()).toBe(1);
  });
});
