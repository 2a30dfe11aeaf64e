import { or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { listings } from '../../db/schema/ingestion.ts';
import { groupBy } from '../collections.ts';
import type { ListingRow } from '../listings/listingRow.ts';
import { isAnyOf } from './bulkSql.ts';

/** The full rows of `liveListingIds`, and the expired rows of `eventIds` by event. */
export async function selectListingRows(
  executor: Executor,
  liveListingIds: string[],
  eventIds: string[],
): Promise<{ rowsById: Map<string, ListingRow>; rowsByEvent: Map<string | null, ListingRow[]> }> {
  const rows = await executor
    .select()
    .from(listings)
    .where(or(isAnyOf(listings.id, liveListingIds), isAnyOf(listings.eventId, eventIds)));
  return {
    rowsById: new Map(rows.map((row) => [row.id, row])),
    rowsByEvent: groupBy(rows, (row) => row.eventId),
  };
}

export async function linkListings(
  executor: Executor,
  links: { id: string; eventId: string }[],
): Promise<void> {
  if (links.length === 0) return;
  const ids = links.map((link) => link.id);
  await executor.execute(sql`
    update listings set event_id = link."eventId"
    from json_to_recordset(${JSON.stringify(links)}) as link (id uuid, "eventId" uuid)
    where listings.id = link.id and ${isAnyOf(listings.id, ids)}`);
}
