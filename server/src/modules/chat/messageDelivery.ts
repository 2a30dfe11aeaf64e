import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { attendances } from '../../db/schema/attendances.ts';
import { events } from '../../db/schema/events.ts';
import { messages } from '../../db/schema/messages.ts';
import type { FrameDelivery } from '../../realtime/signals.ts';
import { isEventAccessible } from '../visibility/visibility.ts';
import { mapMessage, mapRemovedMessage, messageColumns, type MessageRow } from './messageRow.ts';
import { isMessageVisible } from './messageVisibility.ts';

interface DeliveryRow extends MessageRow {
  viewerIds: string[];
  /** Attendees who may hold a copy of the message but may no longer see it. */
  formerViewerIds: string[];
}

function selectAttendeeIds(condition: SQL): SQL<string[]> {
  return sql`(select coalesce(json_agg(${attendances.userId}), '[]') from ${attendances}
    where ${attendances.eventId} = ${events.id} and ${attendances.state} = 'going'
      and ${condition} and ${isEventAccessible(attendances.userId)})`;
}

/** Returns a function that finds a message's frames and their current recipients in one query. */
export function prepareMessageDelivery(database: Database): (messageId: string) => Promise<FrameDelivery[]> {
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

  return async (messageId) => (await query.execute({ messageId })).flatMap(createDeliveries);
}

function createDeliveries(row: DeliveryRow): FrameDelivery[] {
  const { eventId, senderId, viewerIds: userIds } = row;
  const message = mapMessage(row);
  const deliveries: FrameDelivery[] = [
    { userIds, frame: { type: 'message', message } },
    { userIds: row.formerViewerIds, frame: { type: 'message_removed', message: mapRemovedMessage(row) } },
  ];
  if (row.isConfirmed && !row.isHidden)
    deliveries.push({ userIds, frame: { type: 'meeting_point', eventId, message } });
  if (row.systemCode === 'joined' && senderId)
    deliveries.push({ userIds, frame: { type: 'join', eventId, userId: senderId } });
  return deliveries;
}
