import { sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { prepareQuery, type Bindable } from '../../db/prepareQuery.ts';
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

const isVisible = isMessageVisible(attendances.userId);

/** A message and its current recipients. */
export const selectDeliveryRows: (
  executor: Executor,
  values: { messageId: string },
) => Promise<DeliveryRow[]> = prepareQuery(
  {
    ...messageColumns,
    viewerIds: selectAttendeeIds(isVisible),
    formerViewerIds: selectAttendeeIds(
      sql`${messages.changeSequence} > ${messages.sequence} and not ${isVisible}`,
    ),
  },
  ({ messageId }: Bindable<{ messageId: string }>) =>
    sql`from ${messages} join ${events} on ${events.id} = ${messages.eventId} where ${messages.id} = ${messageId}`,
);
