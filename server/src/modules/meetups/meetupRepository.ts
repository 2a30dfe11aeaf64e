import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.ts';
import { prepareQuery, type Bindable } from '../../db/prepareQuery.ts';
import { events } from '../../db/schema/events.ts';
import { eventCardColumns, type EventCardRow } from '../events/eventCard.ts';
import { isEventAccessible } from '../visibility/visibility.ts';

export type EventRow = typeof events.$inferSelect;
type EventValues = typeof events.$inferInsert;

export function isHostedBy(userId: string): SQL {
  return eq(events.hostId, userId);
}

export function isLinkedTo(listedEventId: string): SQL {
  return eq(events.listedEventId, listedEventId);
}

const selectEventRows = prepareQuery(
  getTableColumns(events),
  ({ eventId, viewerId }: Bindable<{ eventId: string; viewerId: string | null }>) =>
    sql`from ${events} where ${events.id} = ${eventId} and ${isEventAccessible(viewerId)}`,
);

export async function selectAccessibleEvent(
  executor: Executor,
  eventId: string,
  viewerId: string | null,
): Promise<EventRow | undefined> {
  const [row] = await selectEventRows(executor, { eventId, viewerId });
  return row;
}

/** Returns false when an event with `values.id` already exists. */
export async function insertMeetup(transaction: Transaction, values: EventValues): Promise<boolean> {
  const rows = await transaction
    .insert(events)
    .values(values)
    .onConflictDoNothing()
    .returning({ id: events.id });
  return rows.length > 0;
}

export async function updateMeetup(
  transaction: Transaction,
  eventId: string,
  values: Partial<EventValues>,
): Promise<void> {
  await transaction.update(events).set(values).where(eq(events.id, eventId));
}

/** Returns false when the meetup was not scheduled. */
export async function markMeetupCancelled(
  transaction: Transaction,
  eventId: string,
  now: Date,
): Promise<boolean> {
  const rows = await transaction
    .update(events)
    .set({ status: 'cancelled', updatedAt: now })
    .where(and(eq(events.id, eventId), eq(events.status, 'scheduled')))
    .returning({ id: events.id });
  return rows.length > 0;
}

/** Events that meet `condition`, latest start first, before the `[startsAt, id]` sort key if one is given. */
export function selectLatestEventCards(
  executor: Executor,
  condition: SQL | undefined,
  before: [string, string] | undefined,
  rowCount: number,
): Promise<EventCardRow[]> {
  return executor
    .select(eventCardColumns)
    .from(events)
    .where(and(condition, before && sql`(${events.startsAt}, ${events.id}) < (${before[0]}, ${before[1]})`))
    .orderBy(desc(events.startsAt), desc(events.id))
    .limit(rowCount);
}
