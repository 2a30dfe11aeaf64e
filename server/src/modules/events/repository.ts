import { and, count, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor } from '../../db/client.ts';
import { prepareQuery, type Bindable } from '../../db/prepareQuery.ts';
import { events } from '../../db/schema/events.ts';
import type { UserSummary } from '../../http/schemas.ts';
import { isEventAccessible, selectHidingCause, type UserReference } from '../visibility/visibility.ts';
import { eventCardColumns, type EventCardRow } from './eventCard.ts';
import type { Artist, EventDetail, Offer } from './schemas.ts';

export type OfferRow = Omit<Offer, 'siteName' | 'isCheapest'>;

const eventDetailColumns = {
  ...eventCardColumns,
  description: events.description,
  imageUrls: events.imageUrls,
  address: events.address,
  district: events.district,
  isLocationApproximate: events.isLocationApproximate,
  hiddenBy: selectHidingCause('events'),
  offers: sql<OfferRow[]>`(
    select coalesce(json_agg(json_build_object(
      'siteId', site_id, 'url', url, 'priceMinKurus', price_min_kurus, 'priceMaxKurus', price_max_kurus,
      'tiers', tiers, 'feeStatus', fee_status, 'availability', availability, 'saleNotice', sale_notice,
      'fetchedAt', fetched_at)), '[]')
    from offers where offers.event_id = events.id)`,
  artists: sql<Artist[]>`(
    select coalesce(json_agg(json_build_object(
      'id', artists.id, 'name', name, 'imageUrl', image_url, 'followerCount', follower_count) order by name), '[]')
    from event_artists join artists on artists.id = artist_id where event_id = events.id)`,
  host: sql<UserSummary | null>`(
    select json_build_object('id', users.id, 'displayName', display_name, 'avatarUrl', avatar_url)
    from users where users.id = events.host_id)`,
};

export type EventDetailRow = SelectResultFields<typeof eventDetailColumns> &
  Pick<EventDetail, 'attendanceState'>;

/** The selection that `mapEventDetail` reads. */
export function createEventDetailColumns(
  viewerId: UserReference | null,
): typeof eventDetailColumns & { attendanceState: SQL<EventDetail['attendanceState']> } {
  return {
    ...eventDetailColumns,
    attendanceState: sql`(select state from attendances where event_id = events.id and user_id = ${viewerId})`,
  };
}

/** Events that meet `condition` in start order, after the `[startsAt, id]` sort key if one is given. */
export function selectEventCards(
  executor: Executor,
  condition: SQL | undefined,
  after: [string, string] | undefined,
  rowCount: number,
): Promise<EventCardRow[]> {
  return executor
    .select(eventCardColumns)
    .from(events)
    .where(and(condition, after && sql`(${events.startsAt}, ${events.id}) > (${after[0]}, ${after[1]})`))
    .orderBy(events.startsAt, events.id)
    .limit(rowCount);
}

export async function countEventRows(executor: Executor, condition: SQL | undefined): Promise<number> {
  const [row] = await executor.select({ eventCount: count() }).from(events).where(condition);
  return row?.eventCount ?? 0;
}

/** Resolves to one row, or to none when the viewer may not open the event. */
export const selectEventDetail = prepareQuery(
  createEventDetailColumns(sql.placeholder('viewerId')),
  ({ eventId, viewerId }: Bindable<{ eventId: string; viewerId: string | null }>) =>
    sql`from ${events} where ${events.id} = ${eventId} and ${isEventAccessible(viewerId)}`,
);
