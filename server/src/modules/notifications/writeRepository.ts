import { and, eq, exists, gte, lt, not, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { prepareStatement } from '../../db/prepareQuery.ts';
import { messages } from '../../db/schema/messages.ts';
import { notifications, type EventChange } from '../../db/schema/notifications.ts';
import { formatIstanbulDate } from '../../time/istanbulTime.ts';
import { isBlockedBetween, isEventDiscoverable } from '../visibility/visibility.ts';
import { isRoomNotification } from './roomItems.ts';

export interface PriceAlert {
  eventId: string;
  /** Null when tickets are back on sale. */
  previousPriceKurus: number | null;
  priceKurus: number;
}

export interface RoomCause {
  type: 'message' | 'join';
  eventId: string;
  actorId: string;
  sequence: number;
  now: Date;
}

/** Writes only attendees without a row for the room. Resolves to one row, with the room's size. */
export const insertRoomNotifications = prepareStatement<
  RoomCause & { groupKey: string },
  { attendeeCount: number }
>(
  // EXCEPT, unlike an anti join, has no quadratic plan when the statistics are stale.
  ({ type, groupKey, eventId, actorId, sequence, now }) => sql`
    with inserted as (
      insert into notifications (user_id, type, group_key, event_id, first_sequence, read_sequence, created_at)
      select recipient.user_id, ${type}, ${groupKey}, ${eventId}, ${sequence}, ${sequence}::int - 1, ${now}
      from (select user_id from attendances where event_id = ${eventId} and state = 'going'
            except select user_id from notifications where group_key = ${groupKey}) recipient
      where recipient.user_id <> ${actorId} and not ${isBlockedBetween(actorId, sql`recipient.user_id`)}
      on conflict do nothing)
    select attendee_count as "attendeeCount" from events where id = ${eventId}`,
);

export async function insertChangeNotifications(
  executor: Executor,
  cause: {
    eventId: string;
    change: EventChange;
    groupKey: string;
    actorId: string | null;
    recipientIds?: string[];
    now: Date;
  },
): Promise<void> {
  const { eventId, change, groupKey, actorId, recipientIds, now } = cause;
  const recipients = recipientIds
    ? sql`select unnest(${sql.param(recipientIds)}::uuid[])`
    : selectInterestedUsers(eventId);
  await executor.execute(sql`
    insert into notifications (user_id, type, group_key, event_id, change, created_at)
    select id, 'event_changed', ${groupKey}, ${eventId}, ${change}, ${now}
    from users where id in (${recipients}) and id is distinct from ${actorId}`);
}

function selectInterestedUsers(eventId: string): SQL {
  return sql`
    select attendances.user_id from events join attendances on attendances.event_id = events.id
    where attendances.state = 'going'
      and (events.id = ${eventId} or (events.listed_event_id = ${eventId} and events.status = 'scheduled'))
    union
    select favourites.user_id from events join favourites on favourites.event_id = events.id
    where events.id = ${eventId} and events.source = 'listed'`;
}

/** Returns the group keys. A date with several followed artists counts for the one with most new dates. */
export function insertArtistNotifications(
  executor: Executor,
  eventIds: string[],
  now: Date,
): Promise<string[]> {
  return executeInsert(
    executor,
    sql`
    insert into notifications (user_id, type, group_key, event_id, artist_id, tour_event_ids, created_at)
    select user_id, 'artist_event', concat_ws(':', 'artist_event', artist_id, ${formatIstanbulDate(now)}::text),
           (array_agg(event_id order by starts_at))[1], artist_id, array_agg(event_id), ${now}
    from (
      select distinct on (user_id, event_id) * from (
        select follows.user_id, follows.artist_id, events.id as event_id, events.starts_at,
               count(*) over (partition by follows.user_id, follows.artist_id) as date_count
        from events
        join event_artists on event_artists.event_id = events.id
        join follows on follows.artist_id = event_artists.artist_id
        where events.id = any(${sql.param(eventIds)}::uuid[]) and ${isEventDiscoverable(null, now)}
      ) followed_dates order by user_id, event_id, date_count desc, artist_id
    ) new_dates
    group by user_id, artist_id
    on conflict (group_key, user_id) do update
      set tour_event_ids = array(select distinct unnest(notifications.tour_event_ids || excluded.tour_event_ids)),
          event_id = (select id from events where id in (notifications.event_id, excluded.event_id) order by starts_at limit 1),
          is_read = false, created_at = excluded.created_at
      where not notifications.tour_event_ids @> excluded.tour_event_ids`,
  );
}

/** Returns the group keys. */
export function insertPriceNotifications(
  executor: Executor,
  alerts: PriceAlert[],
  now: Date,
): Promise<string[]> {
  return executeInsert(
    executor,
    sql`
    insert into notifications (user_id, type, group_key, event_id, previous_price_kurus, price_kurus, created_at)
    select favourites.user_id, 'price_alert', concat_ws(':', 'price_alert', events.id, ${formatIstanbulDate(now)}::text),
           events.id, alert."previousPriceKurus", alert."priceKurus", ${now}
    from json_to_recordset(${JSON.stringify(alerts)}::json)
      as alert("eventId" uuid, "previousPriceKurus" integer, "priceKurus" integer)
    join events on events.id = alert."eventId"
    join favourites on favourites.event_id = events.id and favourites.has_price_alert
    where ${isEventDiscoverable(null, now)}
    on conflict do nothing`,
  );
}

async function executeInsert(executor: Executor, insert: SQL): Promise<string[]> {
  const { rows } = await executor.execute<{ group_key: string }>(
    sql`with written as (${insert} returning group_key) select distinct group_key from written`,
  );
  return rows.map((row) => row.group_key);
}

export const deleteRoomNotifications = prepareStatement<{ eventId: string; userId: string }>(
  ({ eventId, userId }) =>
    sql`delete from ${notifications} where user_id = ${userId} and event_id = ${eventId} and ${isRoomNotification}`,
);

/** Deletes the notifications created before `cutoff`, except those of a room with a later message. */
export async function deleteInactiveNotifications(executor: Executor, cutoff: Date): Promise<void> {
  const hasRecentMessage = exists(
    executor
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.eventId, notifications.eventId), gte(messages.createdAt, cutoff))),
  );
  await executor
    .delete(notifications)
    .where(and(lt(notifications.createdAt, cutoff), or(not(isRoomNotification), not(hasRecentMessage))));
}
