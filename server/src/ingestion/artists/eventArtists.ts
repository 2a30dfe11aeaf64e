import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { eventArtists } from '../../db/schema/artists.ts';
import { isAnyOf } from '../storage/bulkSql.ts';

/** Makes `artists` the exact line-up of each event. Only `storedEventIds` can have rows to delete. */
export async function saveEventArtists(
  executor: Executor,
  lineUps: { eventId: string; artists: { id: string }[] }[],
  storedEventIds: string[],
): Promise<void> {
  const eventIds = lineUps.flatMap(({ eventId, artists }) => artists.map(() => eventId));
  const artistIds = lineUps.flatMap(({ artists }) => artists.map((artist) => artist.id));
  await executor.execute(sql`
    with line_up (event_id, artist_id) as (
      select * from unnest(${sql.param(eventIds)}::uuid[], ${sql.param(artistIds)}::uuid[])
    ), deleted as (
      delete from event_artists
      where ${isAnyOf(eventArtists.eventId, storedEventIds)} and (event_id, artist_id) not in (select * from line_up)
    )
    insert into event_artists (event_id, artist_id) select * from line_up on conflict do nothing`);
}
