import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import { isEventAccessible } from '../visibility/visibility.ts';
import { messageColumns, type MessageRow } from './messageRow.ts';
import { isMessageVisible } from './messageVisibility.ts';

export interface DeliveryRow extends MessageRow {
  viewerIds: string[];
  /** Attendees who may hold a copy of the message but may no longer see it. */
  formerViewerIds: string[];
}

function selectAttendeeIds(condition: SQL): SQL<string[]> {
  return sql`(select coalesce(json_agg(${attendances.userId}), '[]') from ${attendances}
    where ${attendances.eventId} = ${events.id} and ${attendances.state} = 'going'
      and ${condition} and ${isEventAccessible(attendances.userId)})`;
}

/** Returns a function that finds a message and its current recipients in one query. */
export function prepareDeliveryQuery(database: Database): (messageId: string) => Promise<DeliveryRow[]> {
  const isVisible = isMessageVisible(attendances.userId);
  const query = database
    .select({
      ...messageColumns,
      viewerIds: selectAttendeeIds(isVisible),
      formerViewerIds: selectAttendeeIds(
        sql`${messages.changeSequence} > ${messages.sequence} and not ${isVisible}`,
      ),
    })
    .from(messages)
    .innerJoin(events, eq(events.id, messages.eventId))
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('select_message_delivery');

  return (messageId) => query.execute({ messageId });
}
